import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { runOnce } from 'graphile-worker';
import { enqueueBackgroundReplans, enqueueReplan } from '../../src/repositories/jobRepository.js';
import { createRunnerOptions } from '../../src/startWorker.js';
import { startTestBackend } from '../support/testBackend.js';

const { context, stop } = await startTestBackend();
after(stop);

/** Runs the queue and returns the `siteId` of each replanSite job, in order. */
async function runReplanJobs() {
  const siteIds = [];
  const taskList = { replanSite: ({ siteId }) => void siteIds.push(siteId) };
  await runOnce({ ...createRunnerOptions(context), taskList });
  return siteIds;
}

describe('enqueueBackgroundReplans', () => {
  it('lets a job that is enqueued later run first', async () => {
    const [backgroundSiteId, requestedSiteId] = [randomUUID(), randomUUID()];

    await enqueueBackgroundReplans(context.pool, [backgroundSiteId]);
    await enqueueReplan(context.pool, requestedSiteId);

    assert.deepEqual(await runReplanJobs(), [requestedSiteId, backgroundSiteId]);
  });

  it("merges with the site's waiting job", async () => {
    const siteId = randomUUID();

    await enqueueReplan(context.pool, siteId);
    await enqueueBackgroundReplans(context.pool, [siteId]);

    assert.deepEqual(await runReplanJobs(), [siteId]);
  });
});
