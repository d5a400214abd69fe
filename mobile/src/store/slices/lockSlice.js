import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_LOCK_SETTINGS } from '../../services/lockSettingsService';

const lockSlice = createSlice({
  name: 'lock',
  initialState: {
    settings: DEFAULT_LOCK_SETTINGS,
    sensorType: null,
    isLocked: false,
    // A reading of the monotonic clock; null in the foreground.
    backgroundedAtMs: null,
    isPrompting: false,
    // The outcome of the last unsuccessful prompt since the app came to the foreground.
    lastOutcome: null,
  },
  reducers: {
    lockSettingsChanged(state, { payload }) {
      state.settings = payload;
    },
    biometricsDetected(state, { payload: sensorType }) {
      state.sensorType = sensorType;
    },
    lockRequested(state) {
      state.isLocked = state.settings.isEnabled;
    },
    appBackgrounded(state, { payload: monotonicMs }) {
      state.backgroundedAtMs ??= monotonicMs;
      state.lastOutcome = null;
    },
    appResumed(state) {
      state.backgroundedAtMs = null;
    },
    promptOpened(state) {
      state.isPrompting = true;
    },
    promptClosed(state) {
      state.isPrompting = false;
    },
    unlockRefused(state, { payload }) {
      state.lastOutcome = state.isLocked ? payload : null;
    },
    unlocked(state) {
      state.isLocked = false;
      state.lastOutcome = null;
    },
  },
  selectors: {
    // The passcode prompt also accepts a newly enrolled biometric, so a biometric prompt must
    // first have shown that the enrollment is unchanged.
    selectCanUsePasscode: state => state.lastOutcome !== null,
    selectIsLocked: state => state.isLocked,
    // Keeps the first frame after a resume blank until the lock has been decided.
    selectIsCovered: state => state.settings.isEnabled && state.backgroundedAtMs !== null,
    selectIsLockOfferDue: state => state.sensorType !== null && !state.settings.wasOffered,
  },
});

export const {
  appBackgrounded,
  appResumed,
  biometricsDetected,
  lockRequested,
  lockSettingsChanged,
  promptClosed,
  promptOpened,
  unlocked,
  unlockRefused,
} = lockSlice.actions;
export const { selectCanUsePasscode, selectIsCovered, selectIsLocked, selectIsLockOfferDue } =
  lockSlice.selectors;
export default lockSlice.reducer;
