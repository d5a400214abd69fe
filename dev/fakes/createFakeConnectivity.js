import { createObservable } from './createObservable';

export function createFakeConnectivity(isInitiallyConnected = true) {
  const { getValue, setValue, subscribe } = createObservable(isInitiallyConnected);
  return {
    setConnected: setValue,
    // Like NetInfo, it reports the current state to each new listener.
    subscribe(listener) {
      listener(getValue());
      return subscribe(listener);
    },
  };
}
