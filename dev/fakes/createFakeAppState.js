import { createObservable } from './createObservable';

export function createFakeAppState(initialState = 'active') {
  const { getValue, setValue, subscribe } = createObservable(initialState);
  return { getState: getValue, setState: setValue, subscribe };
}
