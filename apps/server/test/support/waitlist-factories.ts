import { createTestTimeBlock, createUniqueEmail, createUniquePhone } from './factories';

/** Leaves no free slot on 8 June, and returns the time block. */
export function fillDay(business) {
  return createTestTimeBlock(business, { start: '2027-06-08T09:00', end: '2027-06-08T17:00' });
}

export function createWaitlistFields(business, overrides = {}) {
  return {
    date: '2027-06-08',
    serviceIds: [business.service.id],
    name: 'Sanne de Vries',
    phone: createUniquePhone(),
    email: createUniqueEmail(),
    ...overrides,
  };
}

/** Joins as a guest, by default for 8 June. */
export function joinWaitlist(business, overrides = {}) {
  return business.guestApi.request('POST /api/public/businesses/:slug/waitlist', {
    params: { slug: business.slug },
    body: createWaitlistFields(business, overrides),
  });
}
