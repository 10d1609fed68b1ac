import { createTestBooking } from '../../support/factories';
import type { RouteSamples } from '../route-samples';

async function bookWithOwnerEmail(business) {
  await business.api.request('PATCH /api/business', { body: { loyaltyEnabled: true, loyaltyReward: 'Free cut' } });
  await createTestBooking(business, { email: business.ownerEmail });
  return {};
}

export const samples: RouteSamples = {
  'GET /api/me/bookings': bookWithOwnerEmail,
  'GET /api/me/loyalty-cards': bookWithOwnerEmail,
  'GET /api/me/businesses': bookWithOwnerEmail,
  'GET /api/me/data': bookWithOwnerEmail,
  'DELETE /api/me': bookWithOwnerEmail,
};
