import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useConfirmation } from './use-confirmation';

/** Asks before a gesture, the back button or a navigation removes a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useLingui();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const question = {
      title: t`Discard your changes?`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      isDestructive: true,
    };
    void askConfirmation(question).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
