import { KOMORA_API_URL, KOMORA_SENTRY_DSN, KOMORA_TLS_PINS } from '@env';
import { parseReleaseSettings } from './src/config/parseReleaseSettings';
import { createTlsPinning } from './src/platform/createTlsPinning';
import { registerApp } from './src/registerApp';

const { apiUrl, apiHostname, publicKeyPins, sentryDsn } = parseReleaseSettings({
  KOMORA_API_URL,
  KOMORA_SENTRY_DSN,
  KOMORA_TLS_PINS,
});

registerApp({ apiUrl, sentryDsn, tlsPinning: createTlsPinning({ apiHostname, publicKeyPins }) });
