export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_code: 400,
  invalid_client_file: 400,
  invalid_calendar_file: 400,
  unsupported_calendar_encoding: 400,
  unauthenticated: 401,
  account_deleted: 401,
  business_required: 403,
  booking_unavailable: 403,
  not_found: 404,
  business_exists: 409,
  slug_taken: 409,
  slot_taken: 409,
  slots_available: 409,
  service_not_bookable: 409,
  invalid_transition: 409,
  appointment_not_started: 409,
  id_taken: 409,
  notes_conflict: 409,
  notes_too_long: 409,
  reward_not_ready: 409,
  no_contact_details: 409,
  last_staff_member: 409,
  deadline_passed: 409,
  nothing_to_refund: 409,
  refund_changed: 409,
  appointments_changed: 409,
  service_limit_reached: 409,
  already_subscribed: 409,
  not_subscribed: 409,
  payload_too_large: 413,
  file_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  too_many_bookings: 429,
  internal_error: 500,
  provider_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** Technical messages by field path, such as `openingHours.0.start`. */
export type FieldMessages = Record<string, string>;

export interface ErrorResponse {
  error: { code: ErrorCode; message: string; fields?: FieldMessages };
}

/** The server throws this to send an error response, and the client throws it on receiving one. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields: FieldMessages | undefined;

  constructor(code: ErrorCode, message: string, fields?: FieldMessages) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.fields = fields;
  }
}

/** No response from the API arrived. A write may or may not have been applied. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function createValidationError(fields: FieldMessages): ApiError {
  const messages = Object.entries(fields).map(([path, message]) => `${path} ${message}`);
  return new ApiError('validation_failed', messages.join('; '), fields);
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} does not exist`);
}

/** For a record whose `id` came from the request. */
export function createIdTakenError(resourceName: string, id: string | undefined): ApiError {
  return new ApiError('id_taken', `${resourceName} id ${id} is already in use`, { id: 'is already in use' });
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function convertNotFoundToNull(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}
