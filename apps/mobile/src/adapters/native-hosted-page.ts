import { APP_SCHEME } from '@salon/domain/product';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

export async function openNativeHostedPage(url: string): Promise<void> {
  // A bank app returns through the default browser. iOS leaves this page open when that browser links to the app.
  const linkSubscription = Platform.OS === 'ios' ? Linking.addEventListener('url', dismissAuthSession) : undefined;
  try {
    // Unlike openBrowserAsync, this closes on a link to the app, and on Android it waits for the user's return.
    // Without preferEphemeralSession, iOS first asks for permission to "sign in" to the page.
    await openAuthSessionAsync(url, `${APP_SCHEME}://`, { preferEphemeralSession: true });
  } finally {
    linkSubscription?.remove();
  }
}
