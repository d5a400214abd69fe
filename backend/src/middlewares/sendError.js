import { isDatabaseUnavailable } from '../db/databaseErrors.js';
import { createValidationError, RequestError } from '../errors.js';

const CODE_BY_STATUS = {
  404: 'NOT_FOUND',
  405: 'METHOD_NOT_ALLOWED',
  415: 'UNSUPPORTED_MEDIA_TYPE',
};

// The validator's own messages for these describe the enclosing object, not the field.
const PROBLEM_BY_VALIDATOR_CODE = {
  'required.openapi.validation': 'is required',
  'additionalProperties.openapi.validation': 'is not a known field',
};

/** Converts a validator path such as `/body/samples/0/ts` to `samples.0.ts`. */
function toFieldName(path) {
  const [location, ...segments] = path.split('/').filter(Boolean);
  return segments.join('.') || location;
}

/** Translates the 4xx errors of body-parser and the OpenAPI validator. */
function translateClientError(error) {
  if (error.type === 'entity.too.large') {
    const message = `body must be at most ${error.limit} bytes`;
    return new RequestError(413, 'BODY_TOO_LARGE', message, { limitBytes: error.limit });
  }
  if (error.type === 'entity.parse.failed') {
    return createValidationError('body', 'must be a valid JSON object');
  }
  if (error.status === 400 && error.errors?.length > 0) {
    const [{ path, message, errorCode }] = error.errors;
    return createValidationError(
      toFieldName(path),
      PROBLEM_BY_VALIDATOR_CODE[errorCode] ?? message,
    );
  }
  return new RequestError(
    error.status,
    CODE_BY_STATUS[error.status] ?? 'BAD_REQUEST',
    error.message,
  );
}

function toRequestError(error) {
  if (error instanceof RequestError) {
    return error;
  }
  if (error.status >= 400 && error.status < 500) {
    return translateClientError(error);
  }
  if (isDatabaseUnavailable(error)) {
    return new RequestError(503, 'SERVICE_UNAVAILABLE', 'Database is unavailable');
  }
  return new RequestError(500, 'INTERNAL_ERROR', 'Internal server error');
}

export function sendError(error, req, res, _next) {
  const { status, code, message, details } = toRequestError(error);
  if (status >= 500) {
    req.context.logger.error({ error }, 'Request failed');
  }
  if (status === 401) {
    res.set('WWW-Authenticate', 'Bearer');
  }
  if (status === 429) {
    res.set('Retry-After', details.retryAfterSeconds);
  }
  res.locals.errorCode = code;
  res.status(status).json({ error: { code, message, details } });
}
