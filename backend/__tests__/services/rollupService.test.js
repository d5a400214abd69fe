import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { HOUR_MS } from '@komora/domain/time';
import { rollUpTelemetry } from '../../src/services/rollupService.js';
import { storeSamples } from '../../src/services/telemetryService.js';
import { createTestSite } from '../support/builders.js';
import { runConcurrently } from '../support/concurrency.js';
import { buildSampleSeries } from '../support/samples.js';
import { startTestBackend } from '../support/testBackend.js';

const { context, clock, stop } = await startTestBackend();
after(stop);

/** Returns the id of a new site that has 120 samples in each of the last `hourCount` hours. */
async function createPendingSite(hourCount) {
  const { site } = await createTestSite(context);
  const durationMs = hourCount * HOUR_MS;
  const samples = buildSampleSeries({ startMs: clock.now() - durationMs, durationMs });
  await storeSamples(context, { siteId: site.id, samples });
  return site.id;
}

async function countRolledUpSamples(siteId) {
  const { rows } = await context.pool.query(
    'SELECT sum(sample_count) FROM telemetry_rollups_1h WHERE site_id = $1',
    [siteId],
  );
  return rows[0].sum;
}

describe('rollUpTelemetry', () => {
  it('rolls up each site from its own oldest sample, across batches', async () => {
    const siteIds = await Promise.all([1, 2, 10, 3].map(createPendingSite));

    await rollUpTelemetry(context);

    assert.deepEqual(await Promise.all(siteIds.map(countRolledUpSamples)), [120, 240, 1200, 360]);
  });

  it('counts each sample once when runs overlap', async () => {
    const siteIds = await Promise.all([1, 2].map(createPendingSite));

    await runConcurrently(3, () => rollUpTelemetry(context));

    assert.deepEqual(await Promise.all(siteIds.map(countRolledUpSamples)), [120, 240]);
  });
});
