import { Notice } from '@salon/ui/components/notice';
import { BORDER_RADIUS, FLOATING_SHADOW, spacing } from '@salon/ui/theme/metrics';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';

const toastConfig: ToastConfig = {
  success: ({ text1 = '' }) => (
    <View style={styles.toast}>
      <Notice tone="primary" icon={CircleCheck} message={text1} />
    </View>
  ),
  error: ({ text1 = '' }) => (
    <View style={styles.toast}>
      <Notice tone="danger" message={text1} />
    </View>
  ),
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;

  // On iOS, a modal sheet covers the root view.
  if (Platform.OS !== 'ios') return toast;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
}

const styles = StyleSheet.create({
  toast: { width: '92%', borderRadius: BORDER_RADIUS, boxShadow: FLOATING_SHADOW },
});
