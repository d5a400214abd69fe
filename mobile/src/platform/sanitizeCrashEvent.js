const EVENT_FIELDS = [
  'debug_meta',
  'dist',
  'environment',
  'event_id',
  'fingerprint',
  'level',
  'platform',
  'release',
  'sdk',
  'timestamp',
];
const TAG_FIELDS = ['commandType', 'commandStatus', 'commandReason'];
const FRAME_FIELDS = ['colno', 'filename', 'function', 'in_app', 'lineno', 'module', 'platform'];

// A reading has a digit, an email address has an @, and a token is longer than 32 characters.
const REPORTABLE_WORD_PATTERN = /^[A-Za-z_'".,:;!?()[\]-]{1,32}$/;

function pickFields(source = {}, fields) {
  return Object.fromEntries(Object.entries(source).filter(([field]) => fields.includes(field)));
}

/** Libraries quote the offending value in their error messages, so only plain words are kept. */
export function redactText(text) {
  return text?.replace(/\S+/g, word => (REPORTABLE_WORD_PATTERN.test(word) ? word : '[redacted]'));
}

function sanitizeException({ type, value, mechanism, stacktrace }) {
  return {
    type,
    value: redactText(value),
    mechanism: mechanism && pickFields(mechanism, ['handled', 'type']),
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.map(frame => pickFields(frame, FRAME_FIELDS)),
    },
  };
}

/** Rebuilds a Sentry event from an allowlist, so that a field added by the SDK is never sent. */
export function sanitizeCrashEvent(event) {
  const { contexts = {}, exception, message, tags } = event;
  return {
    ...pickFields(event, EVENT_FIELDS),
    ...(message && { message: redactText(message) }),
    ...(exception?.values && { exception: { values: exception.values.map(sanitizeException) } }),
    tags: pickFields(tags, TAG_FIELDS),
    contexts: {
      device: pickFields(contexts.device, ['manufacturer', 'model']),
      os: pickFields(contexts.os, ['name', 'version']),
    },
  };
}
