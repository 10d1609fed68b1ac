import type { Type } from 'arktype';

export const FILE_CONTENT_TYPE = 'application/octet-stream';

export interface RouteDefinition {
  /** `user` needs an access token; `owner` also needs that user to have a business. */
  access: 'public' | 'user' | 'owner';
  params?: Type;
  query?: Type;
  body?: Type;
  /** An upload, which is sent in place of a JSON `body`. */
  file?: Type;
  /** A route without a response schema answers 204. */
  response?: Type;
}

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type RouteDefinitions = Record<`${HttpMethod} /api/${string}`, RouteDefinition>;

export function parseRouteKey(routeKey: string): { method: HttpMethod; path: string } {
  const [method, path] = routeKey.split(' ') as [HttpMethod, string];
  return { method, path };
}
