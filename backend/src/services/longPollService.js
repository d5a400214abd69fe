/**
 * Calls `findResult` now and after each publication of `topic` until it returns a non-null value.
 * Resolves to null after `timeoutMs`, when `signal` aborts, and on shutdown. No pooled connection
 * is held while waiting. `findResult` receives a promise of the next of these events.
 */
export async function waitForResult({ notifier }, { topic, timeoutMs, signal, findResult }) {
  let resumeLoop;
  let isFinished = signal?.aborted ?? false;

  function finishWaiting() {
    isFinished = true;
    resumeLoop();
  }

  const unsubscribe = notifier.subscribe(topic, () => resumeLoop());
  const timer = setTimeout(finishWaiting, timeoutMs);
  signal?.addEventListener('abort', finishWaiting);
  try {
    while (!isFinished && !notifier.isStopped()) {
      // Created before the query, so that a publication during the query is not missed.
      const nextEvent = new Promise(resolve => {
        resumeLoop = resolve;
      });
      const result = await findResult(nextEvent);
      if (result != null) {
        return result;
      }
      await nextEvent;
    }
    return null;
  } finally {
    unsubscribe();
    clearTimeout(timer);
    signal?.removeEventListener('abort', finishWaiting);
  }
}
