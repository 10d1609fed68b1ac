import { createBusinessFields, signInUser } from '../../support/factories';
import type { RouteSamples } from '../route-samples';

const OPTIONAL_FIELDS = {
  description: 'Kapsalon aan de gracht',
  contactEmail: 'info@example.com',
  kvkNumber: '12345678',
  loyaltyEnabled: true,
  loyaltyVisitsNeeded: 5,
  loyaltyReward: 'Gratis knipbeurt',
  minNoticeMinutes: 120,
  cancelCutoffHours: 48,
  bookingHorizonDays: 90,
  slotStepMinutes: 30,
};

export const samples: RouteSamples = {
  'GET /api/business': () => ({}),
  'POST /api/business': async (_business, server) => {
    const { session } = await signInUser(server);
    return { accessToken: session.accessToken, body: createBusinessFields(OPTIONAL_FIELDS) };
  },
  'PATCH /api/business': () => ({ body: createBusinessFields(OPTIONAL_FIELDS) }),
  'GET /api/slugs/:slug': ({ slug }) => ({ params: { slug } }),
};
