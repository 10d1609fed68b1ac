import { Alert, type AlertButton } from 'react-native';
import type { DialogOptions } from '../dependencies';

export function showNativeDialog<Value extends string>({
  title,
  message,
  actions,
  cancelLabel,
}: DialogOptions<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const cancelButton: AlertButton = { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) };
    const actionButtons = actions.map(({ value, label, isDestructive }): AlertButton => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    Alert.alert(title, message, [cancelButton, ...actionButtons], { cancelable: true, onDismiss: () => resolve(null) });
  });
}
