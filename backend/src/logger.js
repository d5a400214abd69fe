import pino from 'pino';

// An allowlist, because pg errors carry the failing row and body-parser errors the request body.
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

/** Creates a JSON logger. Log errors as `logger.error({ error }, message)`. */
export function createLogger(level, destination) {
  const options = {
    level,
    errorKey: 'error',
    serializers: { error: serializeError, err: serializeError },
    formatters: { level: label => ({ level: label }) },
    timestamp: pino.stdTimeFunctions.isoTime,
  };
  return pino(options, destination);
}
