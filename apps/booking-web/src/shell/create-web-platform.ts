import { createApiClient } from '@salon/api/client';
import type { BookingPlatform } from '@salon/booking/booking-provider';
import { getAppointmentHref } from '@salon/booking/hrefs';
import { router } from 'expo-router';
import { PageContainer } from './page-container';

export function createWebPlatform(hostSlug: string | null): BookingPlatform {
  return {
    api: createApiClient({ baseUrl: '/', fetch, createIdempotencyKey }),
    isPhoneApp: false,
    contactDetails: {},
    ScreenContainer: PageContainer,
    getBusinessHref: ({ slug, bookingPageUrl }) => (slug === hostSlug ? '/' : bookingPageUrl),
    leaveForm: (href) => router.replace(href),
    openUrl: (url) => window.location.assign(url),
    openCheckout,
    createIdempotencyKey,
    getCurrentTime: () => new Date(),
  };
}

// `crypto.randomUUID` needs HTTPS, which a phone that opens the development server does not have.
function createIdempotencyKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

/** Redirects the whole page, because browsers block popups. Going back then shows the hold instead of the form. */
function openCheckout(checkoutUrl: string, managementToken: string): Promise<void> {
  window.history.replaceState(window.history.state, '', getAppointmentHref(managementToken));
  window.location.assign(checkoutUrl);
  // This fires only if the browser restores the page from its back/forward cache.
  return new Promise((resolve) => window.addEventListener('pageshow', () => resolve(), { once: true }));
}
