import type { RouteSamples } from '../route-samples';

export const samples: RouteSamples = {
  'GET /api/me': () => ({}),
  'PATCH /api/me': () => ({ body: { role: 'client', name: 'Sanne de Vries', phone: '06 12345678', locale: 'en' } }),
};
