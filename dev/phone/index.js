// The entry point of debug builds: the phone's real adapters, on a local server without pinning.
import { KOMORA_DEV_API_URL } from '@env';
import { registerApp } from '@komora/mobile/src/registerApp';
import { createFakeTlsPinning } from '../fakes/createFakeTlsPinning';

registerApp({
  apiUrl: KOMORA_DEV_API_URL ?? 'http://localhost:3000',
  sentryDsn: null,
  tlsPinning: createFakeTlsPinning(),
});
