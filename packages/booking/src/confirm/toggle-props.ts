import type { TouchableProps } from '@salon/ui/components/touchable';
import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';

interface KeyboardProps {
  onKeyDown: (event: KeyboardEvent) => void;
}

type ToggleProps = TouchableProps & KeyboardProps;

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

/** Makes a view the group of two radio buttons. react-native-web does not switch between those on an arrow key. */
export const RADIO_PAIR_PROPS: ViewProps & KeyboardProps = {
  role: 'radiogroup',
  onKeyDown(event) {
    if (!event.key.startsWith('Arrow') || event.altKey || event.metaKey) return;
    event.preventDefault();
    const otherButton = event.currentTarget.querySelector<HTMLElement>('[aria-checked="false"]');
    otherButton?.focus();
    otherButton?.click();
  },
};
