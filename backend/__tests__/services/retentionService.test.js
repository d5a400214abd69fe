import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@komora/domain/time';
import { getHistory, listDailyEnergy } from '../../src/services/historyService.js';
import { maintainTelemetryTables } from '../../src/services/retentionService.js';
import { storeSamples } from '../../src/services/telemetryService.js';
import { createTestSite } from '../support/builders.js';
import { buildSample } from '../support/samples.js';
import { startTestBackend } from '../support/testBackend.js';

describe('maintainTelemetryTables', () => {
  let context;
  let clock;
  let stop;
  let siteId;

  beforeEach(async () => {
    ({ context, clock, stop } = await startTestBackend({ startTime: '2026-01-15T10:00:00Z' }));
    siteId = (await createTestSite(context)).site.id;
  });
  afterEach(() => stop());

  function uploadSamples(samples = [buildSample(clock.now())]) {
    return storeSamples(context, { siteId, samples });
  }

  function maintainAfter(durationMs) {
    clock.advance(durationMs);
    return maintainTelemetryTables(context);
  }

  async function listRowPartitions(tableName) {
    const { rows } = await context.pool.query(`SELECT tableoid::regclass FROM ${tableName}`);
    return rows.map(row => row.tableoid);
  }

  it("prepares a partition for tomorrow's samples", async () => {
    await maintainAfter(0);
    clock.advance(DAY_MS);

    await uploadSamples();

    assert.deepEqual(await listRowPartitions('telemetry_samples'), [
      'telemetry_samples_2026_01_16',
    ]);
  });

  it('keeps a sample for 48 hours', async () => {
    await uploadSamples();

    await maintainAfter(48 * HOUR_MS);

    assert.equal((await listRowPartitions('telemetry_samples')).length, 1);
  });

  it('removes expired samples from dated and default partitions', async () => {
    await uploadSamples();
    await maintainAfter(0);
    clock.advance(DAY_MS);
    await uploadSamples();

    await maintainAfter(3 * DAY_MS);

    assert.deepEqual(await listRowPartitions('telemetry_samples'), []);
  });

  it('keeps daily totals for 13 months', async () => {
    await uploadSamples();

    await maintainAfter(396 * DAY_MS);

    const [day] = await listDailyEnergy(context, { siteId, dayCount: 397 });
    assert.equal(day.date, '2026-01-15');
  });

  it('removes rollups after 13 months', async () => {
    await uploadSamples();

    await maintainAfter(398 * DAY_MS);

    assert.deepEqual(await listRowPartitions('telemetry_rollups_1h'), []);
  });

  it('keeps a bucket when one of its expired samples is repeated', async () => {
    const repeatedSample = buildSample(clock.now() - MINUTE_MS, { tempC: 10 });
    await uploadSamples([repeatedSample, buildSample(clock.now() - 2 * MINUTE_MS, { tempC: 20 })]);
    await maintainAfter(5 * DAY_MS);

    await uploadSamples([repeatedSample]);
    await maintainAfter(0);

    const { points } = await getHistory(context, { siteId, range: '7d' });
    assert.equal(points[0].tempC, 15);
  });
});
