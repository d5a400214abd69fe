/**
 * A source gave no usable data. `code` is UNREACHABLE, TIMEOUT, HTTP_ERROR, RESPONSE_TOO_LARGE,
 * BLOCKED or UNKNOWN_FORMAT.
 */
export class SourceError extends Error {
  constructor(code, message, options) {
    super(`${code}: ${message}`, options);
    this.name = 'SourceError';
    this.code = code;
  }
}
