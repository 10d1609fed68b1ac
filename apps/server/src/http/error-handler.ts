import { ApiError, createValidationError, type ErrorResponse } from '@salon/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ProviderError } from '../providers/provider-error';

export function sendErrorResponse(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fields } = toApiError(error, request);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');

  const response: ErrorResponse = { error: { code, message, fields } };
  reply.code(status).send(response);
}

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ProviderError) {
    return new ApiError('provider_unavailable', `The payment provider failed in request ${request.id}`);
  }

  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new ApiError('payload_too_large', `body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`);
  }
  if (statusCode === 415) return new ApiError('unsupported_media_type', error.message);
  // Only Fastify's own 4xx errors describe the request. A provider's SDK also sets `statusCode`.
  if (statusCode < 500 && error.code?.startsWith('FST_')) {
    const fieldName = error.code.startsWith('FST_ERR_CTP') ? 'body' : 'url';
    return createValidationError({ [fieldName]: `is malformed: ${error.message}` });
  }
  // @fastify/static sets `expose` on its 4xx errors, such as the one for an unsatisfiable Range header.
  if ('expose' in error && error.expose) return createValidationError({ request: `is invalid: ${error.message}` });
  return new ApiError('internal_error', `Unexpected error in request ${request.id}`);
}
