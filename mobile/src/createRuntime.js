import { createApi } from './api/createApi';
import { createTokenStore } from './api/createTokenStore';
import { createStore } from './store/createStore';
import { BACKGROUND_TASKS } from './store/modules';
import { selectIsSignedIn } from './store/selectors/sessionSelectors';
import {
  appStateChanged,
  networkChanged,
  serverReplied,
  serverRequestFailed,
} from './store/slices/connectionSlice';
import { restoreLanguage } from './store/slices/languageSlice';
import { selectIsCacheRestored } from './store/slices/resourcesSlice';
import { readClock, serverTimeReceived, tickClock } from './store/slices/timeSlice';
import { restoreSession, signOut } from './store/thunks/sessionThunks';

function waitForState(store, predicate) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}

/**
 * Builds the API client and the store on `platform` and starts restoring the session. It runs
 * outside React, so a headless background task shares the foreground's tokens and refresh.
 */
export function createRuntime(platform) {
  const { appState, backgroundFetch, clock, connectivity, crashReporter } = platform;
  const tokenStore = createTokenStore(platform);
  const api = createApi({
    platform,
    tokenStore,
    onServerReply: handleServerReply,
    onConnectionFailure: failureKind => store.dispatch(serverRequestFailed(failureKind)),
    onSessionExpired: () => store.dispatch(signOut({ reason: 'sessionExpired' })),
  });
  const pushGateway = platform.createPushGateway({ ...platform, api });
  const store = createStore({ ...platform, api, pushGateway, tokenStore });

  function handleServerReply({ serverTimeMs }) {
    store.dispatch(serverReplied());
    if (serverTimeMs !== null) {
      store.dispatch(serverTimeReceived({ ...readClock(clock), serverTimeMs }));
    }
  }

  function handleAppState(state) {
    store.dispatch(tickClock());
    store.dispatch(appStateChanged(state));
  }

  async function restoreState() {
    await store.dispatch(restoreLanguage());
    await store.dispatch(restoreSession());
    await waitForState(store, state => !selectIsSignedIn(state) || selectIsCacheRestored(state));
  }

  async function runBackgroundTasks() {
    await restoration;
    if (selectIsSignedIn(store.getState())) {
      store.dispatch(tickClock());
      await Promise.all(
        BACKGROUND_TASKS.map(createTask =>
          store.dispatch(createTask()).catch(crashReporter.captureError),
        ),
      );
    }
  }

  handleAppState(appState.getState());
  appState.subscribe(handleAppState);
  connectivity.subscribe(isConnected => store.dispatch(networkChanged(isConnected)));
  const restoration = restoreState();
  backgroundFetch.start(runBackgroundTasks);

  return { platform, store, restoration };
}
