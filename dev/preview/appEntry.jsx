import App from '@komora/mobile/src/App';
import { createRuntime } from '@komora/mobile/src/createRuntime';
import { createPushGateway } from '@komora/mobile/src/platform/createPushGateway';
import { createRoot } from 'react-dom/client';
import { createFakeCacheStorage } from '../fakes/createFakeCacheStorage';
import { createFakeConnectivity } from '../fakes/createFakeConnectivity';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { createFakeSecureStorage } from '../fakes/createFakeSecureStorage';
import { isAirplaneModeOn, storeAirplaneMode } from './airplaneMode';
import { emulateFontScale } from './emulateFontScale';
import './fonts.css';

const platform = createFakePlatform({
  cacheStorage: createFakeCacheStorage(localStorage),
  config: { apiUrl: `${location.origin}/api`, deviceName: 'Browser preview' },
  connectivity: createFakeConnectivity(!isAirplaneModeOn()),
  createPushGateway,
  deviceLocale: { getLanguageCode: () => new Intl.Locale(navigator.language).language },
  secureStorage: createFakeSecureStorage({ storage: sessionStorage }),
});

/** The phone's settings. The query string sets them before launch, the panel afterwards. */
const phoneSettings = {
  sensorType: value => platform.biometrics.setSensorType(value === 'none' ? null : value),
  biometricOutcome: platform.biometrics.setOutcome,
  notificationPermission: platform.localNotifications.setPermission,
  exactAlarms: value => platform.localNotifications.setExactAlarms(value === 'allowed'),
  fontScale: value => emulateFontScale(Number(value)),
  certificate: value => platform.tlsPinning.setMismatch(value === 'mismatch'),
};
new URLSearchParams(location.search).forEach((value, name) => phoneSettings[name]?.(value));

function setAirplaneMode(isOn) {
  storeAirplaneMode(isOn);
  platform.connectivity.setConnected(!isOn);
}

const runtime = createRuntime(platform);
window.phone = { platform, runtime, phoneSettings, setAirplaneMode };
createRoot(document.getElementById('root')).render(<App runtime={runtime} />);
