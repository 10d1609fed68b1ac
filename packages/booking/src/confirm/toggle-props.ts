import type { TouchableProps } from '@salon/ui/components/touchable';
import type { KeyboardEvent } from 'react';

type ToggleProps = TouchableProps & { onKeyDown: (event: KeyboardEvent) => void };

/** Makes a control a checkbox or radio button. react-native-web activates those with Enter, but not with Space. */
export function createToggleProps(role: 'checkbox' | 'radio', isChecked: boolean, onPress: () => void): ToggleProps {
  return {
    role,
    'aria-checked': isChecked,
    onPress,
    onKeyDown(event) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
