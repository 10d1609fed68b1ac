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

export function getWaitlistUrl({ publicUrl }: ServerConfig, token: string): string {
  return `${publicUrl}/waitlist/${token}`;
}

export function getPickTimeUrl(
  config: ServerConfig,
  slug: string,
  { serviceIds, date, staffId }: { serviceIds: string[]; date: string; staffId: string | null },
): string {
  const staffParameter = staffId ? `&staffId=${staffId}` : '';
  return `${getBookingPageUrl(config, slug)}/time?serviceIds=${serviceIds.join(',')}&date=${date}${staffParameter}`;
}
