import type { TouchableProps } from '@salon/ui/components/touchable';

/** Makes a control a checkbox or radio button. react-native-web activates those with Enter, but not with Space. */
export function createToggleProps(role: 'checkbox' | 'radio', isChecked: boolean, onPress: () => void): TouchableProps {
  return {
    role,
    'aria-checked': isChecked,
    onPress,
    onKeyDown(event) {
      if (event.nativeEvent.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
