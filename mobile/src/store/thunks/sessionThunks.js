import { serializeApiError } from '../../api/ApiError';
import { fetchAccount } from '../../services/accountService';
import { hasInstallMarker, writeInstallMarker } from '../../services/installMarkerService';
import { eraseLockSettings, readLockSettings } from '../../services/lockSettingsService';
import { requestTokens, revokeRefreshToken } from '../../services/signInService';
import { waitForAppState } from '../../utils/waitForAppState';
import { lockRequested, lockSettingsChanged } from '../slices/lockSlice';
import { signedIn, signedOut } from '../slices/sessionSlice';
import { detectBiometrics, initializeLockSettings } from './lockStateThunks';

/** Revokes ended sessions on the server. A token stays stored until its request succeeds. */
export function sendPendingRevocations() {
  return async (_dispatch, _getState, { api, tokenStore }) => {
    const refreshTokens = await tokenStore.listPendingRevocations().catch(() => []);
    await Promise.allSettled(
      refreshTokens.map(async refreshToken => {
        await revokeRefreshToken(api, refreshToken);
        await tokenStore.removePendingRevocation(refreshToken);
      }),
    );
  };
}

/** `reason` is 'sessionExpired', 'tooManyFailures' or 'biometricsChanged'; omit it for a tap. */
export function signOut({ reason } = {}) {
  return async (dispatch, _getState, { crashReporter, tokenStore }) => {
    const tokenRemoval = tokenStore.endSession().catch(crashReporter.captureError);
    dispatch(signedOut({ reason }));
    await tokenRemoval;
    dispatch(sendPendingRevocations());
  };
}

/** Resolves to null on success, otherwise to the serialised error. */
export function signIn({ login, password }) {
  return async (dispatch, _getState, { api, config, crashReporter, tokenStore }) => {
    try {
      const { deviceName } = config;
      tokenStore.beginSession(await requestTokens(api, { login, password, deviceName }));
      const { id: userId } = await fetchAccount(api);
      await dispatch(initializeLockSettings(userId));
      await dispatch(detectBiometrics());
      await tokenStore.updateSession({ userId });
      dispatch(signedIn({ userId }));
      return null;
    } catch (cause) {
      const error = serializeApiError(cause);
      if (error.kind === 'unexpected') {
        crashReporter.captureError(cause);
      }
      if (tokenStore.getSession()) {
        dispatch(signOut());
      }
      return error;
    }
  };
}

/** Resolves to `{ userId, lockSettings }`, or to null when the user has to sign in. */
async function readStoredSession({ cacheStorage, secureStorage, tokenStore }) {
  const session = await tokenStore.loadSession();
  if (!(await hasInstallMarker(cacheStorage))) {
    await tokenStore.endSession();
    await eraseLockSettings(secureStorage);
    await writeInstallMarker(cacheStorage);
    return null;
  }
  // A session without lock settings is refused: losing that item must not remove the lock.
  const lockSettings = await readLockSettings(secureStorage);
  return session && lockSettings ? { userId: session.userId, lockSettings } : null;
}

/** Needs no network. The status stays 'restoring' when storage fails in the background. */
export function restoreSession() {
  return async (dispatch, _getState, extra) => {
    let storedSession = null;
    try {
      storedSession = await readStoredSession(extra);
    } catch (error) {
      // iOS can launch the app in the background before the first unlock opens the keychain.
      if (extra.appState.getState() !== 'active') {
        waitForAppState(extra.appState, ['active']).then(() => dispatch(restoreSession()));
        return;
      }
      extra.crashReporter.captureError(error);
    }

    if (!storedSession) {
      dispatch(signOut());
      return;
    }
    await dispatch(detectBiometrics());
    dispatch(lockSettingsChanged(storedSession.lockSettings));
    dispatch(lockRequested());
    dispatch(signedIn({ userId: storedSession.userId }));
  };
}
