/** An expected refusal. The API sends it as `{error}`; the admin command prints its message. */
export class RequestError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.name = 'RequestError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function createValidationError(field, problem) {
  return new RequestError(400, 'VALIDATION_FAILED', `${field} ${problem}`, { field });
}

export function createUnauthenticatedError() {
  return new RequestError(401, 'UNAUTHENTICATED', 'Bearer token is missing, expired or revoked');
}

/** Also the answer for a resource of another account, whose existence must not be revealed. */
export function createNotFoundError(resourceName) {
  return new RequestError(404, 'NOT_FOUND', `${resourceName} not found`);
}

export function createRateLimitError(retryAfterMs) {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const message = `Rate limit exceeded, retry after ${retryAfterSeconds} s`;
  return new RequestError(429, 'RATE_LIMITED', message, { retryAfterSeconds });
}

/** Throws the `{code, params}` result of a domain rule; does nothing for null. */
export function assertNoViolation(violation, status = 422, subject = 'Request') {
  if (violation) {
    const { code, params } = violation;
    const message = `${subject} violates rule ${code} ${JSON.stringify(params)}`;
    throw new RequestError(status, code, message, params);
  }
}
