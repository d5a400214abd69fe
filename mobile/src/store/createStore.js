import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { addCacheListeners } from './listeners/cacheListeners';
import { LISTENERS, REDUCERS, RESOURCES } from './modules';
import { signedOut } from './slices/sessionSlice';

const combinedReducer = combineReducers(REDUCERS);

/** Sign-out resets every slice except those that describe the phone. */
function reduceRootState(state, action) {
  if (signedOut.match(action)) {
    const { connection, language, time } = state;
    return combinedReducer({ connection, language, time }, action);
  }
  return combinedReducer(state, action);
}

/** `extra` reaches thunks and listeners: the platform adapters, the API client and the token store. */
export function createStore(extra) {
  const { middleware, startListening } = createListenerMiddleware({
    extra,
    onError: error => extra.crashReporter.captureError(error),
  });
  addCacheListeners(startListening, RESOURCES);
  LISTENERS.forEach(listener => startListening(listener));

  return configureStore({
    reducer: reduceRootState,
    middleware: getDefaultMiddleware =>
      // The development checks walk all cached chart data on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
}
