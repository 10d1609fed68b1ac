import { useLingui } from '@lingui/react/macro';
import { IconButton } from '@salon/ui/components/icon-button';
import type { NativeStackNavigationOptions } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { closeScreen } from '../components/close-screen';

const cardOptions: NativeStackNavigationOptions = {
  // Each screen sets its own title. Until it has rendered, the header would show the route's file name.
  title: '',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // Since iOS 26 a swipe to the right anywhere goes back, which would take the swipe from a date strip.
  fullScreenGestureEnabled: false,
};

const modalOptions: NativeStackNavigationOptions = {
  ...cardOptions,
  presentation: 'modal',
  headerLeft: () => <CloseButton />,
};

interface StackRoute {
  key?: string;
  name: string;
  /** Set for a route that contains another navigator. */
  state?: { routes: readonly StackRoute[] };
}

interface ScreenProps {
  route: StackRoute;
  navigation: { getState: () => { routes: readonly StackRoute[] } };
}

/**
 * A route inside a `(modals)` directory opens as a modal sheet, and so does each route above one.
 * There, iOS would show a card without a back button, or hide it behind the sheet.
 */
export function getStackOptions({ route, navigation }: ScreenProps): NativeStackNavigationOptions {
  const { routes } = navigation.getState();
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  const isAboveModal = routes.some((other, index) => index < routeIndex && containsModal(other));
  return isModal(route) || isAboveModal ? modalOptions : cardOptions;
}

/** The first screen of a stack, as in a nested one or after a link, gets a close button in place of a back button. */
export function getClosableCardOptions({ route, navigation }: ScreenProps): NativeStackNavigationOptions {
  const isFirstScreen = navigation.getState().routes[0]?.key === route.key;
  return isFirstScreen ? { ...cardOptions, headerLeft: () => <CloseButton /> } : cardOptions;
}

function isModal({ name }: StackRoute): boolean {
  return name.startsWith('(modals)/');
}

function containsModal(route: StackRoute): boolean {
  return isModal(route) || (route.state?.routes ?? []).some(containsModal);
}

function CloseButton(): ReactNode {
  const { t } = useLingui();
  return <IconButton icon={X} color="text" label={t`Close`} onPress={closeScreen} />;
}
