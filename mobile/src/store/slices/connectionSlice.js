import { createSlice } from '@reduxjs/toolkit';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isForeground: false, hasNetwork: true, serverFailure: null },
  reducers: {
    appStateChanged(state, { payload: appState }) {
      state.isForeground = appState !== 'background';
    },
    networkChanged(state, { payload: hasNetwork }) {
      state.hasNetwork = hasNetwork;
    },
    serverReplied(state) {
      state.serverFailure = null;
    },
    serverRequestFailed(state, { payload: failureKind }) {
      state.serverFailure = failureKind;
    },
  },
});

/** Returns 'connected', 'offline' (the phone), 'unreachable' (our server) or 'pinMismatch'. */
export function selectConnectionStatus({ connection }) {
  return connection.hasNetwork ? (connection.serverFailure ?? 'connected') : 'offline';
}

export const selectIsForeground = state => state.connection.isForeground;
export const selectHasNetwork = state => state.connection.hasNetwork;

export const { appStateChanged, networkChanged, serverReplied, serverRequestFailed } =
  connectionSlice.actions;

export const isAppActivation = action =>
  appStateChanged.match(action) && action.payload === 'active';

export default connectionSlice.reducer;
