import type { Type } from 'arktype';

export interface RouteDefinition {
  /** `user` needs an access token; `owner` also needs that user to have a business. */
  access: 'public' | 'user' | 'owner';
  params?: Type;
  query?: Type;
  body?: Type;
  /** A route without a response schema answers 204. */
  response?: Type;
}

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type RouteDefinitions = Record<`${HttpMethod} /api/${string}`, RouteDefinition>;

export function parseRouteKey(routeKey: string): { method: HttpMethod; path: string } {
  const [method, path] = routeKey.split(' ') as [HttpMethod, string];
  return { method, path };
}
