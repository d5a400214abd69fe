/** `triggerFetch()` runs the registered task as the operating system would. */
export function createFakeBackgroundFetch() {
  let runTask = null;
  return {
    start(task) {
      runTask = task;
    },
    triggerFetch: () => runTask(),
  };
}
