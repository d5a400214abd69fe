import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // The reachability probe would call a third-party host without pinning.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown; the outcome of a request then decides.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
