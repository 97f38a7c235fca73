import { ERROR_STATUS_CODES, type ErrorCode } from '@sayline/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ApiError } from './api-error';

const MAX_REPORTED_ISSUE_COUNT = 5;

const ERROR_CODE_BY_FASTIFY_STATUS: Record<number, ErrorCode> = {
  413: 'request_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(issue => `${error.validationContext}${issue.instancePath}: ${issue.message}`);
    return new ApiError('invalid_request', issues.join('; '));
  }
  const { statusCode = 500, message } = error;
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(ERROR_CODE_BY_FASTIFY_STATUS[statusCode] ?? 'invalid_request', message);
  }
  return new ApiError('internal_error', 'The request failed on the server; retry it');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = convertToApiError(error);
  const statusCode = ERROR_STATUS_CODES[code];
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  reply
    .code(statusCode)
    .type('application/json')
    .send(JSON.stringify({ code, message, ...details }));
}
