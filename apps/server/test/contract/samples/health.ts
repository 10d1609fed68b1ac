import type { RouteSamples } from '../route-samples';

export const samples: RouteSamples = {
  'GET /api/health': () => ({}),
};
