/** Resolves to the current app state if it is one of `states`, otherwise to the next such state. */
export function waitForAppState(appState, states) {
  if (states.includes(appState.getState())) {
    return Promise.resolve(appState.getState());
  }
  return new Promise(resolve => {
    const unsubscribe = appState.subscribe(state => {
      if (states.includes(state)) {
        unsubscribe();
        resolve(state);
      }
    });
  });
}
