import type { RouteSamples } from '../route-samples';

const SERVICE_FIELDS = {
  name: 'Kleuren',
  category: 'Kleur',
  description: 'Inclusief föhnen',
  durationMin: 90,
  processingOffsetMinutes: 30,
  processingDurationMinutes: 30,
  bufferMinutes: 10,
  priceCents: 6500,
  isFromPrice: true,
  depositType: 'percent',
  depositValue: 20,
} as const;

export const samples: RouteSamples = {
  'GET /api/services': () => ({}),
  'POST /api/services': () => ({ body: SERVICE_FIELDS }),
  'PATCH /api/services/:id': ({ service }) => ({ params: { id: service.id }, body: SERVICE_FIELDS }),
  'DELETE /api/services/:id': ({ service }) => ({ params: { id: service.id } }),
  'PUT /api/services/order': ({ service }) => ({ body: { serviceIds: [service.id] } }),
};
