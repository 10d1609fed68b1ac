import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';

export const healthRoutes = {
  'GET /api/health': { access: 'public', response: type({ status: "'ok'" }) },
} satisfies RouteDefinitions;
