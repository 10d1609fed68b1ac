import { APP_SCHEME } from '@salon/domain/product';
import { openAuthSessionAsync } from 'expo-web-browser';

export async function openNativeHostedPage(url: string): Promise<void> {
  // Unlike openBrowserAsync, this closes on a link to the app, and on Android it waits for the user's return.
  // Without preferEphemeralSession, iOS first asks for permission to "sign in" to the page.
  await openAuthSessionAsync(url, `${APP_SCHEME}://`, { preferEphemeralSession: true });
}
