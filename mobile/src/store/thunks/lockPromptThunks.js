import { MAX_UNLOCK_FAILURES } from '../../config/lockPolicy';
import { waitForAppState } from '../../utils/waitForAppState';
import { selectIsSignedIn } from '../selectors/sessionSelectors';
import {
  promptClosed,
  promptOpened,
  selectCanUsePasscode,
  unlocked,
  unlockRefused,
} from '../slices/lockSlice';
import { saveLockSettings } from './lockStateThunks';
import { signOut } from './sessionThunks';

// Every thunk here takes `labels`, the translated `{ title, cancelLabel, passcodeLabel }`.

/** Allows one prompt at a time, and turns a native error into the outcome 'unavailable'. */
function createPromptThunk(runPrompt) {
  return async (dispatch, getState, extra) => {
    if (getState().lock.isPrompting) {
      return 'interrupted';
    }
    dispatch(promptOpened());
    try {
      await waitForAppState(extra.appState, ['active']);
      return await dispatch(runPrompt);
    } catch (error) {
      extra.crashReporter.captureError(error);
      return 'unavailable';
    } finally {
      dispatch(promptClosed());
    }
  };
}

function removeLock(userId) {
  return async (dispatch, _getState, { biometrics }) => {
    await dispatch(
      saveLockSettings({ userId, isEnabled: false, wasOffered: true, failureCount: 0 }),
    );
    await biometrics.deleteKey();
  };
}

function handleEnrollmentChange() {
  return async (dispatch, getState) => {
    const { userId } = getState().session;
    // In this order, a process killed in between never leaves a session without its lock.
    await dispatch(signOut({ reason: 'biometricsChanged' }));
    await dispatch(removeLock(userId));
  };
}

function recordUnlockFailure() {
  return async (dispatch, getState) => {
    const failureCount = getState().lock.settings.failureCount + 1;
    const endSession = () => dispatch(signOut({ reason: 'tooManyFailures' }));
    if (failureCount >= MAX_UNLOCK_FAILURES) {
      await endSession();
    } else {
      // A count that cannot be stored would allow unlimited attempts.
      await dispatch(saveLockSettings({ failureCount })).catch(endSession);
    }
  };
}

function handleUnlockOutcome(outcome) {
  return async (dispatch, getState, { appState, haptics }) => {
    // The server can end the session while the prompt is open.
    if (!selectIsSignedIn(getState())) {
      return;
    }
    if (outcome === 'success') {
      dispatch(unlocked());
      await dispatch(saveLockSettings({ failureCount: 0 }));
      return;
    }
    if (outcome === 'enrollmentChanged') {
      await dispatch(handleEnrollmentChange());
      return;
    }
    // Both systems also reject a prompt when the app leaves the foreground.
    const settledState = await waitForAppState(appState, ['active', 'background']);
    if (outcome === 'interrupted' || settledState === 'background') {
      return;
    }
    if (outcome === 'failed') {
      haptics.trigger('error');
      await dispatch(recordUnlockFailure());
    }
    dispatch(unlockRefused(outcome));
  };
}

export function unlockWithBiometrics(labels) {
  return createPromptThunk(async (dispatch, _getState, { biometrics }) => {
    await dispatch(handleUnlockOutcome(await biometrics.verifyBiometrics(labels)));
  });
}

export function unlockWithPasscode(labels) {
  return createPromptThunk(async (dispatch, getState, { biometrics }) => {
    if (selectCanUsePasscode(getState())) {
      await dispatch(handleUnlockOutcome(await biometrics.verifyPasscode(labels)));
    }
  });
}

/** Resolves to the prompt's outcome; the lock is enabled only on 'success'. */
export function enableLock(labels) {
  return createPromptThunk(async (dispatch, _getState, { biometrics }) => {
    await biometrics.createKey();
    const outcome = await biometrics.verifyBiometrics(labels);
    if (outcome === 'success') {
      await dispatch(saveLockSettings({ isEnabled: true, wasOffered: true }));
    } else {
      await biometrics.deleteKey();
    }
    return outcome;
  });
}

/** Resolves to the prompt's outcome; the lock stays enabled after a failure or a cancel. */
export function disableLock(labels) {
  return createPromptThunk(async (dispatch, getState, { biometrics }) => {
    let outcome = await biometrics.verifyBiometrics(labels);
    if (outcome === 'unavailable') {
      outcome = await biometrics.verifyPasscode(labels);
    }
    if (outcome === 'success') {
      await dispatch(removeLock(getState().session.userId));
    } else if (outcome === 'enrollmentChanged') {
      await dispatch(handleEnrollmentChange());
    }
    return outcome;
  });
}
