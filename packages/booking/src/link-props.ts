import type { TouchableProps } from '@salon/ui/components/touchable';
import { router } from 'expo-router';
import type { GestureResponderEvent } from 'react-native';

type PressEvent = GestureResponderEvent & { ctrlKey?: boolean; metaKey?: boolean; shiftKey?: boolean };

/**
 * Makes a control a link. On the web it renders as `<a href>`, which works before the JavaScript has loaded.
 * Unlike expo-router's `Link`, it can change the params of the current screen, which keeps the focus and scroll position.
 */
export function createLinkProps(
  href: string,
  navigate: (href: string) => void = router.push,
): TouchableProps & { href: string } {
  return {
    href,
    role: 'link',
    onPress(event: PressEvent) {
      const opensNewTab = event.ctrlKey || event.metaKey || event.shiftKey;
      if (opensNewTab) return;
      event.preventDefault();
      navigate(href);
    },
  };
}
