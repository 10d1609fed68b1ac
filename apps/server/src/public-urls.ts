import type { ServerConfig } from './config';

export function getBookingPageUrl({ publicUrl }: ServerConfig, slug: string): string {
  return publicUrl.replace('://', `://${slug}.`);
}

/** The link is on the base host, so it survives a slug change. */
export function getManagementUrl({ publicUrl }: ServerConfig, managementToken: string): string {
  return `${publicUrl}/appointment/${managementToken}`;
}

export function getCalendarFileUrl({ publicUrl }: ServerConfig, managementToken: string): string {
  return `${publicUrl}/api/public/bookings/${managementToken}/calendar.ics`;
}
