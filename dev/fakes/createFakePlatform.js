import { createFakeAppState } from './createFakeAppState';
import { createFakeBackgroundFetch } from './createFakeBackgroundFetch';
import { createFakeBiometrics } from './createFakeBiometrics';
import { createFakeCacheStorage } from './createFakeCacheStorage';
import { createFakeClock } from './createFakeClock';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeCrashReporter } from './createFakeCrashReporter';
import { createFakeLocalNotifications } from './createFakeLocalNotifications';
import { createFakePushGateway } from './createFakePushGateway';
import { createFakeSecureStorage } from './createFakeSecureStorage';
import { createFakeTlsPinning } from './createFakeTlsPinning';
import FakeSkeleton from './FakeSkeleton';

function createFakeHaptics() {
  const triggeredKinds = [];
  return { triggeredKinds, trigger: kind => triggeredKinds.push(kind) };
}

/** Builds every adapter that `createRuntime` takes; `overrides` replaces single adapters. */
export function createFakePlatform({
  clock = createFakeClock(),
  localNotifications = createFakeLocalNotifications({ clock }),
  ...overrides
} = {}) {
  const pushGateway = createFakePushGateway({ localNotifications });
  return {
    appState: createFakeAppState(),
    backgroundFetch: createFakeBackgroundFetch(),
    biometrics: createFakeBiometrics({ sensorType: null }),
    cacheStorage: createFakeCacheStorage(),
    clock,
    config: { apiUrl: 'https://api.komora.test', deviceName: 'Test phone' },
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(),
    createPushGateway: () => pushGateway,
    deviceLocale: { getLanguageCode: () => 'en' },
    haptics: createFakeHaptics(),
    localNotifications,
    pushGateway,
    secureStorage: createFakeSecureStorage(),
    Skeleton: FakeSkeleton,
    tlsPinning: createFakeTlsPinning(),
    ...overrides,
  };
}
