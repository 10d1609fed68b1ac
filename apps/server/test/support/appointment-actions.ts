import { createTestAppointment } from './factories';

/** Sends `move`, `cancel`, `complete`, `no-show`, `reopen` or another of the owner's actions. */
export function applyAction(business, action, { id }, body = {}) {
  return business.api.request(`POST /api/appointments/:id/${action}`, { params: { id }, body });
}

export function getAppointment(business, { id }) {
  return business.api.request('GET /api/appointments/:id', { params: { id } });
}

/** Creates a confirmed appointment on the day before `DEFAULT_TEST_TIME`. */
export function createPastAppointment(business, overrides = {}) {
  return createTestAppointment(business, { start: '2027-05-31T10:00', ...overrides });
}

export async function createCompletedAppointment(business, overrides = {}) {
  return applyAction(business, 'complete', await createPastAppointment(business, overrides));
}
