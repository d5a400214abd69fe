// CommonJS, because scripts/validateReleaseSettings.js runs it in Node before a release build.

// A DNS name with at least one dot: TrustKit refuses IP addresses and single labels.
const API_URL_PATTERN = /^https:\/\/((?:[a-z0-9-]+\.)+[a-z][a-z0-9-]+)(:\d{1,5})?\/?$/;
const SHA256_BASE64_PATTERN = /^[A-Za-z0-9+/]{43}=$/;
const SENTRY_DSN_PATTERN = /^https:\/\/\w+@[\w.:/-]+\/\d+$/;
const MIN_PIN_COUNT = 2;

function parseApiUrl(text = '') {
  const [, hostname, port = ''] = text.trim().toLowerCase().match(API_URL_PATTERN) ?? [];
  if (!hostname) {
    throw new Error(
      `KOMORA_API_URL must be an HTTPS origin with a domain name and no path, received "${text}"`,
    );
  }
  return { apiUrl: `https://${hostname}${port}`, apiHostname: hostname };
}

function parsePins(text = '') {
  const entries = text.split(/[\s,]+/).filter(Boolean);
  const pins = [...new Set(entries.map(entry => entry.replace(/^sha256\//, '')))];
  const invalidPin = pins.find(pin => !SHA256_BASE64_PATTERN.test(pin));
  if (invalidPin) {
    throw new Error(`KOMORA_TLS_PINS must hold base64 SHA-256 hashes, received "${invalidPin}"`);
  }
  if (pins.length < MIN_PIN_COUNT) {
    throw new Error(
      `KOMORA_TLS_PINS must hold at least ${MIN_PIN_COUNT} distinct pins, received ${pins.length}`,
    );
  }
  return pins;
}

function parseSentryDsn(text = '') {
  const dsn = text.trim();
  if (dsn && !SENTRY_DSN_PATTERN.test(dsn)) {
    throw new Error(`KOMORA_SENTRY_DSN must be empty or an HTTPS Sentry DSN, received "${text}"`);
  }
  return dsn || null;
}

/** Throws an error that names the first missing or invalid variable. */
function parseReleaseSettings(variables) {
  return {
    ...parseApiUrl(variables.KOMORA_API_URL),
    publicKeyPins: parsePins(variables.KOMORA_TLS_PINS),
    sentryDsn: parseSentryDsn(variables.KOMORA_SENTRY_DSN),
  };
}

module.exports = { parseReleaseSettings };
