const PARENT_CHECK_INTERVAL_MS = 250;

/** Resolves on a stop signal, or once the parent process has ended. */
export function waitForStopRequest() {
  const parentPid = process.ppid;
  return new Promise(resolve => {
    // The listeners stay registered, because npm forwards a second copy of each terminal signal.
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, resolve));
    // A signal sent to npm alone ends npm's shell, and dash does not pass it on.
    setInterval(() => {
      if (process.ppid !== parentPid) {
        resolve();
      }
    }, PARENT_CHECK_INTERVAL_MS).unref();
  });
}
