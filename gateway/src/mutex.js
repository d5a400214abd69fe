/** Returns `runExclusive(task)`, which runs asynchronous tasks one at a time, in call order. */
export function createMutex() {
  let previousTaskSettled = Promise.resolve();
  return function runExclusive(task) {
    const result = previousTaskSettled.then(() => task());
    previousTaskSettled = Promise.allSettled([result]);
    return result;
  };
}
