import { LOCK_AFTER_BACKGROUND_MS } from '../../config/lockPolicy';
import {
  DEFAULT_LOCK_SETTINGS,
  readLockSettings,
  writeLockSettings,
} from '../../services/lockSettingsService';
import {
  appBackgrounded,
  appResumed,
  biometricsDetected,
  lockRequested,
  lockSettingsChanged,
} from '../slices/lockSlice';

export function detectBiometrics() {
  return async (dispatch, _getState, { biometrics }) => {
    dispatch(biometricsDetected(await biometrics.getSensorType()));
  };
}

/** Rejects and leaves the state unchanged when secure storage refuses the write. */
export function saveLockSettings(changes) {
  return async (dispatch, getState, { secureStorage }) => {
    const settings = { ...getState().lock.settings, ...changes };
    await writeLockSettings(secureStorage, settings);
    dispatch(lockSettingsChanged(settings));
  };
}

/** At sign-in, keeps the stored settings only if they belong to `userId`. */
export function initializeLockSettings(userId) {
  return async (dispatch, _getState, { secureStorage }) => {
    const storedSettings = await readLockSettings(secureStorage).catch(() => null);
    const settings = storedSettings?.userId === userId ? storedSettings : DEFAULT_LOCK_SETTINGS;
    await dispatch(saveLockSettings({ ...settings, userId, failureCount: 0 }));
  };
}

/** Times the background with the monotonic clock, which the phone's clock setting cannot move. */
export function trackBackgroundDuration(appState) {
  return (dispatch, getState, { clock }) => {
    const { backgroundedAtMs } = getState().lock;
    // 'inactive' is ignored: iOS reports it for the biometric prompt itself.
    if (appState === 'background') {
      dispatch(appBackgrounded(clock.monotonicNow()));
    } else if (appState === 'active' && backgroundedAtMs !== null) {
      if (clock.monotonicNow() - backgroundedAtMs >= LOCK_AFTER_BACKGROUND_MS) {
        dispatch(lockRequested());
      }
      dispatch(appResumed());
      dispatch(detectBiometrics());
    }
  };
}

/** Closes the offer at once. If the write fails, the next launch repeats the offer. */
export function declineLockOffer() {
  return async (dispatch, getState, { crashReporter, secureStorage }) => {
    const settings = { ...getState().lock.settings, wasOffered: true };
    dispatch(lockSettingsChanged(settings));
    await writeLockSettings(secureStorage, settings).catch(crashReporter.captureError);
  };
}
