/** The WebSocket endpoint. A client's first message is `{ "accessToken": "…" }`. */
export const CHANGE_EVENTS_PATH = '/api/events';

/** The close code for a missing, invalid or expired access token. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

export interface ChangeEvent {
  resource: 'business' | 'services' | 'staff' | 'calendar' | 'clients' | 'payments' | 'subscription' | 'waitlist';
  /** The changed record. Without it, any record of `resource` may have changed. */
  id?: string;
}

/** After `ready`, the client receives every change until the socket closes. */
export type ServerMessage = { type: 'ready' } | ({ type: 'changed' } & ChangeEvent);
