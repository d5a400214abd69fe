import { appState } from './appState';
import { createBiometrics } from './biometrics/createBiometrics';
import { cacheStorage } from './cacheStorage';
import { createBackgroundFetch } from './createBackgroundFetch';
import { createConnectivity } from './createConnectivity';
import { createCrashReporter } from './createCrashReporter';
import { createLocalNotifications } from './createLocalNotifications';
import { createPhoneClock } from './createPhoneClock';
import { createPushGateway } from './createPushGateway';
import { createSecureStorage } from './createSecureStorage';
import { deviceLocale } from './deviceLocale';
import { getDeviceName } from './getDeviceName';
import { haptics } from './haptics';
import Skeleton from './Skeleton';

/** Builds the adapters of a phone. The entry point supplies the server and its pinning. */
export function createPhonePlatform({ apiUrl, sentryDsn, tlsPinning }) {
  // Created first, so that it also reports a failure of another adapter.
  const crashReporter = createCrashReporter({ sentryDsn });
  const clock = createPhoneClock();
  return {
    appState,
    backgroundFetch: createBackgroundFetch({ appState, cacheStorage, clock, crashReporter }),
    biometrics: createBiometrics(),
    cacheStorage,
    clock,
    config: { apiUrl, deviceName: getDeviceName() },
    connectivity: createConnectivity({ appState }),
    crashReporter,
    createPushGateway,
    deviceLocale,
    haptics,
    localNotifications: createLocalNotifications({ cacheStorage }),
    secureStorage: createSecureStorage(),
    Skeleton,
    tlsPinning,
  };
}
