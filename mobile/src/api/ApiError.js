/** A failed request. It holds no header or body, so it is safe to store and to report. */
export class ApiError extends Error {
  /** `kind` is 'unreachable', 'pinMismatch', 'http' or 'cancelled'. */
  constructor({ kind, status = null, code = null, details = null }) {
    super(`API request failed: kind=${kind}, status=${status}, code=${code}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Returns a plain object for the store. An error of another class gets the kind 'unexpected'. */
export function serializeApiError(error) {
  if (!(error instanceof ApiError)) {
    return { kind: 'unexpected', status: null, code: null, details: null };
  }
  const { kind, status, code, details } = error;
  return { kind, status, code, details };
}
