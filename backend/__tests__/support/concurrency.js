import { setTimeout } from 'node:timers/promises';

export function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, (_value, index) => operation(index)));
}

/** Returns `{status: count}` for `responses`. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** Polls `getValue` until it is truthy and returns that value. */
export async function waitUntil(getValue, { timeoutMs = 20000 } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(10);
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${getValue}`);
}
