import NetInfo from '@react-native-community/netinfo';

export function createConnectivity({ appState }) {
  // The reachability probe would call a third-party host without pinning.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change in the background, and a stale "offline" would stop every request.
  appState.subscribe(state => {
    if (state === 'active') {
      NetInfo.refresh();
    }
  });
  return {
    // `isConnected` is null while unknown; the outcome of a request then decides.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
