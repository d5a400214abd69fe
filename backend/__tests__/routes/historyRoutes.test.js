import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toIsoString } from '@komora/domain/time';
import { rollUpTelemetry } from '../../src/services/rollupService.js';
import { storeSamples } from '../../src/services/telemetryService.js';
import { createTestSite } from '../support/builders.js';
import { buildSample, buildSampleSeries } from '../support/samples.js';
import { startTestBackend } from '../support/testBackend.js';

// Noon in Kyiv, one day after the 25-hour day of the autumn clock change.
const NOW_MS = Date.parse('2026-10-26T10:00:00Z');

const { context, requestAs, stop } = await startTestBackend({ startTime: toIsoString(NOW_MS) });
after(stop);

let site;
let owner;
beforeEach(async () => {
  ({ site, owner } = await createTestSite(context));
});

function uploadSamples(samples) {
  return storeSamples(context, { siteId: site.id, samples });
}

async function uploadAndRollUp(samples) {
  await uploadSamples(samples);
  await rollUpTelemetry(context);
}

async function getBody(path, expectedStatus = 200) {
  const { body } = await requestAs(owner).get(`/sites/${site.id}/${path}`).expect(expectedStatus);
  return body;
}

async function getPoints(range) {
  return (await getBody(`history?range=${range}`)).points;
}

describe('GET /sites/{siteId}/history', () => {
  it('reports the mean pack temperature between the coldest and the hottest cell', async () => {
    await uploadAndRollUp([
      buildSample(NOW_MS - 20 * SECOND_MS, { tempC: -2, cellTempMinC: -3.5, cellTempMaxC: 0 }),
      buildSample(NOW_MS - 10 * SECOND_MS, { tempC: -1, cellTempMinC: -2, cellTempMaxC: 0.5 }),
    ]);

    const [{ tempC, tempMinC, tempMaxC }] = await getPoints('24h');

    assert.deepEqual([tempMinC, tempC, tempMaxC], [-3.5, -1.5, 0.5]);
  });

  it('leaves missing readings out of a mean', async () => {
    await uploadAndRollUp([
      buildSample(NOW_MS - 30 * MINUTE_MS, { tempC: 30 }),
      buildSample(NOW_MS - 10 * MINUTE_MS, { tempC: null }),
    ]);

    assert.equal((await getPoints('7d'))[0].tempC, 30);
  });

  it('reports null for a bucket in which the sensor gave no reading', async () => {
    await uploadAndRollUp([buildSample(NOW_MS, { tempC: null })]);

    assert.equal((await getPoints('24h'))[0].tempC, null);
  });

  it('omits the buckets of a gap', async () => {
    const timesMs = [NOW_MS - 5 * HOUR_MS, NOW_MS];
    await uploadAndRollUp(timesMs.map(timeMs => buildSample(timeMs)));

    const timestamps = (await getPoints('24h')).map(point => point.ts);

    assert.deepEqual(timestamps, timesMs.map(toIsoString));
  });

  it('keeps a 30 s spike at 30 days', async () => {
    const startMs = NOW_MS - 20 * DAY_MS;
    const samples = buildSampleSeries({ startMs, durationMs: 2 * HOUR_MS });
    samples[100].tempC = 47;
    await uploadAndRollUp(samples);

    assert.equal((await getPoints('30d'))[0].tempMaxC, 47);
  });

  it('reports the time without grid', async () => {
    const series = { startMs: NOW_MS - HOUR_MS, durationMs: 10.5 * MINUTE_MS };
    await uploadAndRollUp(buildSampleSeries(series, { gridOnline: false }));

    assert.equal((await getPoints('7d'))[0].outageSeconds, 600);
  });

  for (const range of ['1h', '24h', '7d', '30d']) {
    it(`returns the same ${range} points before and after the rollup job`, async () => {
      const samples = buildSampleSeries({ startMs: NOW_MS - 3 * HOUR_MS, durationMs: 3 * HOUR_MS });
      samples.forEach((sample, index) => Object.assign(sample, { tempC: 20 + (index % 7) }));
      await uploadAndRollUp(samples.slice(0, 203));
      await uploadSamples(samples.slice(203));
      const expectedPoints = await getPoints(range);

      await rollUpTelemetry(context);

      assert.deepEqual(await getPoints(range), expectedPoints);
    });
  }

  it('adds a late sample to its own bucket', async () => {
    const bucketStartMs = NOW_MS - 20 * HOUR_MS;
    await uploadAndRollUp([buildSample(bucketStartMs, { tempC: 20 }), buildSample(NOW_MS)]);

    await uploadAndRollUp([buildSample(bucketStartMs + MINUTE_MS, { tempC: 10 })]);

    const temperaturesC = (await getPoints('7d')).map(point => point.tempC);
    assert.deepEqual(temperaturesC, [15, 25]);
  });

  it('counts a repeated sample once', async () => {
    const repeatedSample = buildSample(NOW_MS - MINUTE_MS, { tempC: 10 });
    await uploadAndRollUp([repeatedSample, buildSample(NOW_MS - SECOND_MS, { tempC: 20 })]);

    await uploadAndRollUp([repeatedSample, repeatedSample]);

    assert.equal((await getPoints('7d'))[0].tempC, 15);
  });

  it('loses no sample that arrives while the rollup job runs', async () => {
    const samples = buildSampleSeries({
      startMs: NOW_MS - 20 * HOUR_MS,
      durationMs: 20 * HOUR_MS,
      intervalMs: HOUR_MS,
    });

    await Promise.all(samples.map(sample => uploadAndRollUp([sample])));

    assert.equal((await getPoints('7d')).length, samples.length);
  });

  it("excludes another site's samples", async () => {
    const other = await createTestSite(context);
    await storeSamples(context, { siteId: other.site.id, samples: [buildSample(NOW_MS)] });

    assert.deepEqual(await getPoints('1h'), []);
  });

  it('refuses an unknown range and names the field', async () => {
    const { error } = await getBody('history?range=5y', 400);

    assert.deepEqual(error.details, { field: 'range' });
  });
});

describe('GET /sites/{siteId}/energy', () => {
  it('integrates charging and discharging separately', async () => {
    const durationMs = 30 * MINUTE_MS;
    await uploadAndRollUp([
      buildSample(NOW_MS - HOUR_MS - 30 * SECOND_MS),
      ...buildSampleSeries({ startMs: NOW_MS - HOUR_MS, durationMs }, { powerKW: 3 }),
      ...buildSampleSeries({ startMs: NOW_MS - durationMs, durationMs }, { powerKW: -1 }),
    ]);

    assert.deepEqual(await getBody('energy'), [
      { date: '2026-10-26', chargedKWh: 1.5, dischargedKWh: 0.5, outageSeconds: 0, sohPct: 98 },
    ]);
  });

  it('counts the measured direction during a forced discharge', async () => {
    const runningAction = { type: 'discharge', origin: 'manual', powerKW: 3 };
    const series = { startMs: NOW_MS - HOUR_MS, durationMs: 30.5 * MINUTE_MS };
    await uploadSamples(buildSampleSeries(series, { powerKW: 2, runningAction }));

    const [{ chargedKWh, dischargedKWh }] = await getBody('energy');

    assert.deepEqual({ chargedKWh, dischargedKWh }, { chargedKWh: 1, dischargedKWh: 0 });
  });

  it('attributes no energy to a gap', async () => {
    const timesMs = [NOW_MS - 5 * HOUR_MS, NOW_MS];
    await uploadAndRollUp(timesMs.map(timeMs => buildSample(timeMs, { powerKW: 5 })));

    assert.equal((await getBody('energy'))[0].chargedKWh, 0);
  });

  it("follows a 25-hour day in the site's time zone", async () => {
    const series = { startMs: NOW_MS - 2 * DAY_MS, durationMs: 2 * DAY_MS, intervalMs: MINUTE_MS };
    await uploadAndRollUp(buildSampleSeries(series, { powerKW: 1 }));

    const days = await getBody('energy?days=2');

    const chargedKWhByDate = Object.fromEntries(days.map(day => [day.date, day.chargedKWh]));
    assert.deepEqual(chargedKWhByDate, { '2026-10-25': 25, '2026-10-26': 12 });
  });

  it('refuses more days than are retained', async () => {
    const { error } = await getBody('energy?days=398', 400);

    assert.deepEqual(error.details, { field: 'days' });
  });
});

describe('GET /sites/{siteId}/load-profile', () => {
  const hourlySeries = { startMs: NOW_MS - DAY_MS, intervalMs: HOUR_MS };

  it('averages the load by local hour', async () => {
    await uploadAndRollUp([
      ...buildSampleSeries({ ...hourlySeries, durationMs: DAY_MS }, { loadPowerKW: 1 }),
      buildSample(NOW_MS, { loadPowerKW: 3 }),
    ]);

    const { loadProfileKW } = await getBody('load-profile');

    assert.deepEqual(loadProfileKW, Array(24).fill(1).with(12, 2));
  });

  it('returns null while an hour of the day has no reading', async () => {
    await uploadAndRollUp(buildSampleSeries({ ...hourlySeries, durationMs: 23 * HOUR_MS }));

    assert.deepEqual(await getBody('load-profile'), { loadProfileKW: null });
  });
});
