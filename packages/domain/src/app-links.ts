// The links that open the phone app.
import { APP_SCHEME } from './product';

/** The web paths that open in the app. Other pages, such as account deletion, stay in the browser. */
export const APP_LINK_PATHS = ['/', '/time', '/appointment/*', '/waitlist/*'];

export const PAYMENTS_APP_URL = `${APP_SCHEME}://payments`;
export const SUBSCRIPTION_APP_URL = `${APP_SCHEME}://subscription`;

export function getBookingAppUrl(managementToken: string): string {
  return `${APP_SCHEME}://appointment/${managementToken}`;
}
