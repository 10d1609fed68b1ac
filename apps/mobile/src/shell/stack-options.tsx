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
};

const modalOptions: NativeStackNavigationOptions = {
  ...cardOptions,
  presentation: 'modal',
  headerLeft: () => <CloseButton />,
};

/** A route inside a `(modals)` directory opens as a modal sheet. */
export function getStackOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  return route.name.startsWith('(modals)/') ? modalOptions : cardOptions;
}

interface NestedScreenProps {
  route: { key: string };
  navigation: { getState: () => { routes: readonly { key: string }[] } };
}

/** The first screen of a nested stack has no native back button, so it gets a close button. */
export function getNestedStackOptions({ route, navigation }: NestedScreenProps): NativeStackNavigationOptions {
  const isFirstScreen = navigation.getState().routes[0]?.key === route.key;
  return isFirstScreen ? { ...cardOptions, headerLeft: () => <CloseButton /> } : cardOptions;
}

function CloseButton(): ReactNode {
  const { t } = useLingui();
  return <IconButton icon={X} color="text" label={t`Close`} onPress={closeScreen} />;
}
