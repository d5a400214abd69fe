/** Collects cleanup functions. `run` calls each once, last first, even if some of them fail. */
export function createCleanupStack() {
  const cleanups = [];

  async function runCleanups() {
    if (cleanups.length === 0) {
      return;
    }
    try {
      await cleanups.pop()();
    } finally {
      await runCleanups();
    }
  }

  return { add: cleanup => void cleanups.push(cleanup), run: runCleanups };
}
