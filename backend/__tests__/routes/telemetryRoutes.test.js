import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from '@komora/domain/time';
import fc from 'fast-check';
import { createTestSite } from '../support/builders.js';
import { buildSample } from '../support/samples.js';
import { startTestBackend } from '../support/testBackend.js';

const { context, clock, requestAs, stop } = await startTestBackend();
after(stop);

async function createReportingSite() {
  const { site, owner, gateway } = await createTestSite(context);
  return {
    siteId: site.id,
    uploadSamples: samples => requestAs(gateway).post('/gateway/telemetry').send({ samples }),
    async readTelemetry() {
      const { body } = await requestAs(owner).get(`/sites/${site.id}/telemetry`).expect(200);
      return body;
    },
  };
}

describe('GET /sites/{siteId}/telemetry', () => {
  it('returns the uploaded sample', async () => {
    const { siteId, uploadSamples, readTelemetry } = await createReportingSite();
    const sample = buildSample(clock.now(), { tempC: -1.5, temperatureConditions: ['lowWarning'] });
    await uploadSamples([sample]).expect(204);

    assert.deepEqual(await readTelemetry(), { ...sample, siteId, online: true });
  });

  it('returns null readings for a site that has never reported', async () => {
    const { readTelemetry } = await createReportingSite();

    const { ts, socPct, online } = await readTelemetry();

    assert.deepEqual({ ts, socPct, online }, { ts: null, socPct: null, online: false });
  });

  it('reports a site as offline while its gateway repeats an old reading', async () => {
    const { uploadSamples, readTelemetry } = await createReportingSite();
    const sample = buildSample(clock.now());
    await uploadSamples([sample]);
    clock.advance(5 * MINUTE_MS + 1);
    await uploadSamples([sample]).expect(204);

    assert.equal((await readTelemetry()).online, false);
  });

  it('stays under 1 KB with unrounded readings and a running action', async () => {
    const { uploadSamples, readTelemetry } = await createReportingSite();
    const runningAction = {
      type: 'discharge',
      origin: 'outagePrecharge',
      powerKW: 10 / 3,
      startedAt: toIsoString(clock.now()),
      endsAt: toIsoString(clock.now() + HOUR_MS),
      priorMode: 'selfConsumption',
      suspendedReason: 'TEMPERATURE_TOO_HIGH',
    };
    await uploadSamples([buildSample(clock.now(), { runningAction, padding: 'x'.repeat(2000) })]);

    assert.ok(JSON.stringify(await readTelemetry()).length < 1024);
  });
});

describe('POST /gateway/telemetry', () => {
  it('takes the newest sample of an unsorted batch as the latest', async () => {
    const { uploadSamples, readTelemetry } = await createReportingSite();

    await uploadSamples([
      buildSample(clock.now(), { socPct: 60 }),
      buildSample(clock.now() - MINUTE_MS, { socPct: 59 }),
    ]);

    assert.equal((await readTelemetry()).socPct, 60);
  });

  for (const [kind, ageMs] of Object.entries({ late: HOUR_MS, repeated: 0 })) {
    it(`keeps the latest reading when a ${kind} sample arrives`, async () => {
      const { uploadSamples, readTelemetry } = await createReportingSite();
      await uploadSamples([buildSample(clock.now(), { socPct: 60 })]);

      await uploadSamples([buildSample(clock.now() - ageMs, { socPct: 30 })]).expect(204);

      assert.equal((await readTelemetry()).socPct, 60);
    });
  }

  const impossibleTimestamps = [
    toIsoString(clock.now() + DAY_MS),
    '1970-01-01T00:00:12.000Z',
    '2026-13-45T10:00:00.000Z',
    'yesterday',
    null,
  ];
  for (const ts of impossibleTimestamps) {
    it(`discards a sample with ts ${ts}`, async () => {
      const { uploadSamples, readTelemetry } = await createReportingSite();

      await uploadSamples([buildSample(0, { ts })]).expect(204);

      assert.equal((await readTelemetry()).ts, null);
    });
  }

  it('stores the rest of a batch that has a sample from the future', async () => {
    const { uploadSamples, readTelemetry } = await createReportingSite();

    await uploadSamples([
      buildSample(clock.now(), { socPct: 60 }),
      buildSample(clock.now() + HOUR_MS, { socPct: 99 }),
    ]);

    assert.equal((await readTelemetry()).socPct, 60);
  });

  const invalidFields = [
    ['tempC', -100],
    ['tempC', 6552.1],
    ['voltageV', 6553.5],
    ['socPct', '50'],
    ['mode', 'turbo'],
    ['gridChangedAt', '0000-01-01T00:00:00+01:00'],
    ['runningAction', { type: 'charge' }],
  ];
  for (const [field, value] of invalidFields) {
    it(`sets only ${field} to null when it is ${JSON.stringify(value)}`, async () => {
      const { siteId, uploadSamples, readTelemetry } = await createReportingSite();

      await uploadSamples([buildSample(clock.now(), { [field]: value })]).expect(204);

      const expectedTelemetry = buildSample(clock.now(), { [field]: null, siteId, online: true });
      assert.deepEqual(await readTelemetry(), expectedTelemetry);
    });
  }

  it('accepts a sample with any JSON value in its fields', async () => {
    const { uploadSamples, readTelemetry } = await createReportingSite();
    const fields = Object.keys(buildSample(0)).filter(field => field !== 'ts');
    const overrides = fc.dictionary(fc.constantFrom(...fields), fc.jsonValue({ maxDepth: 1 }));
    const property = fc.asyncProperty(overrides, async fieldValues => {
      clock.advance(1000);
      await uploadSamples([buildSample(clock.now(), fieldValues)]).expect(204);
      assert.equal((await readTelemetry()).ts, toIsoString(clock.now()));
    });
    await fc.assert(property, { seed: 4, numRuns: 40 });
  });

  it('refuses more than 500 samples and names the field', async () => {
    const { uploadSamples } = await createReportingSite();

    const { body } = await uploadSamples(Array(501).fill(buildSample(clock.now()))).expect(400);

    assert.deepEqual(body.error.details, { field: 'samples' });
  });
});
