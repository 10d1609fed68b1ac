import { createUniquePushToken } from '../../support/notification-factories';
import type { RouteSamples } from '../route-samples';

const TOGGLES = { notifyNewBookings: false, notifyBookingChanges: false, notifyReminders: false };

export const samples: RouteSamples = {
  'GET /api/me': () => ({}),
  'PATCH /api/me': () => ({
    body: { role: 'client', name: 'Sanne de Vries', phone: '06 12345678', locale: 'en', ...TOGGLES },
  }),
  'PUT /api/me/push-token': () => ({ body: { pushToken: createUniquePushToken() } }),
  'DELETE /api/me/push-token': () => ({}),
};
