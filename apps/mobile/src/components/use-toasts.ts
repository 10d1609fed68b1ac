import { useLingui } from '@lingui/react/macro';
import { getErrorMessage } from '@salon/ui/i18n/error-messages';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useDependencies } from '../dependencies';

interface Toasts {
  showSuccess: (message: string) => void;
  showError: (error: unknown) => void;
}

export function useToasts(): Toasts {
  const { t } = useLingui();
  const { haptics } = useDependencies();

  return {
    showSuccess(message) {
      haptics.signalSuccess();
      showToast('success', message);
    },
    showError: (error) => showToast('error', t(getErrorMessage(error))),
  };
}

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
