// The links with which a web page returns to the phone app.
import { APP_SCHEME } from './product';

export const PAYMENTS_APP_URL = `${APP_SCHEME}://payments`;
export const SUBSCRIPTION_APP_URL = `${APP_SCHEME}://subscription`;

export function getBookingAppUrl(managementToken: string): string {
  return `${APP_SCHEME}://appointment/${managementToken}`;
}
