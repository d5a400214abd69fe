import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { insertSamples } from '../../src/repositories/sampleRepository.js';
import {
  detectOfflineSites,
  evaluateTelemetryAlarms,
} from '../../src/services/telemetryAlarmService.js';
import { storeSamples } from '../../src/services/telemetryService.js';
import { createAlarmClient, getCodes } from '../support/alarms.js';
import { createTestUser } from '../support/builders.js';
import { buildSample } from '../support/samples.js';
import { startTestBackend } from '../support/testBackend.js';

const backend = await startTestBackend();
const { context, clock, requestAs } = backend;
const { createNotifiedSite, listAlarms, listNotifications, savePrefs } = createAlarmClient(backend);
after(backend.stop);

async function reportSocValues(site, socValues) {
  for (const socPct of socValues) {
    clock.advance(5 * SECOND_MS);
    await storeSamples(context, {
      siteId: site.id,
      samples: [buildSample(clock.now(), { socPct })],
    });
  }
}

describe('low SOC', () => {
  for (const [title, socValues, expectedCount] of [
    ['raises nothing at the threshold', [21, 20], 0],
    ['raises one alarm while SOC stays below the threshold', [21, 19.9, 18, 12], 1],
    ['does not re-arm 4.9 points above the threshold', [21, 18, 24.9, 18], 1],
    ['re-arms 5 points above the threshold', [21, 18, 25, 18], 2],
    ['does not re-arm after a missing reading', [21, 18, null, 17], 1],
  ]) {
    it(title, async () => {
      const { site, owner } = await createNotifiedSite();

      await reportSocValues(site, socValues);

      assert.equal((await listNotifications(owner)).length, expectedCount);
    });
  }

  it("keeps an alarm from one user's threshold away from other members", async () => {
    const { site, owner } = await createNotifiedSite();
    const viewer = await createTestUser(context, { site, role: 'viewer' });
    await savePrefs(viewer, { lowSocThreshold: 40 });

    await reportSocValues(site, [41, 39]);

    const [{ id }] = await listAlarms(viewer);
    await requestAs(owner).get(`/alarms/${id}`).expect(404);
    assert.deepEqual(await listAlarms(owner), []);
    assert.deepEqual(await listNotifications(owner), []);
  });

  it('raises one alarm when two replicas evaluate the same sample', async () => {
    const { site, owner } = await createNotifiedSite();
    const change = {
      siteId: site.id,
      previous: null,
      latest: buildSample(clock.now(), { socPct: 18 }),
    };

    await Promise.all([
      evaluateTelemetryAlarms(context, change),
      evaluateTelemetryAlarms(context, change),
    ]);

    assert.deepEqual(getCodes(await listAlarms(owner)), ['LOW_SOC']);
  });

  it('raises nothing for a backlog of old samples', async () => {
    const { site, owner } = await createNotifiedSite();
    const samples = [buildSample(clock.now() - HOUR_MS, { socPct: 12 })];

    await storeSamples(context, { siteId: site.id, samples });

    assert.deepEqual(await listAlarms(owner), []);
  });

  it('uses no database connection for an ordinary sample', async () => {
    const previous = buildSample(clock.now() - 5 * SECOND_MS, { socPct: 30.6 });
    const latest = buildSample(clock.now(), { socPct: 30.5 });

    await assert.doesNotReject(
      evaluateTelemetryAlarms({ clock, pool: null }, { previous, latest }),
    );
  });
});

describe('system offline', () => {
  async function createSilentSite(silenceMs) {
    const fixture = await createNotifiedSite();
    await reportSocValues(fixture.site, [70]);
    clock.advance(silenceMs);
    await detectOfflineSites(context);
    return fixture;
  }

  it('raises nothing after exactly 5 minutes without a sample', async () => {
    const { owner } = await createSilentSite(5 * MINUTE_MS);

    assert.deepEqual(await listAlarms(owner), []);
  });

  it('raises one alarm however often the job runs', async () => {
    const { owner } = await createSilentSite(6 * MINUTE_MS);

    await detectOfflineSites(context);

    assert.deepEqual(getCodes(await listAlarms(owner)), ['SYSTEM_OFFLINE']);
  });

  it('ends the episode and reports its duration with the next sample', async () => {
    const { site, owner } = await createSilentSite(42 * MINUTE_MS);

    await reportSocValues(site, [70]);

    const [online, offline] = await listAlarms(owner);
    assert.deepEqual([online.code, online.params], ['SYSTEM_ONLINE', { durationMin: 42 }]);
    assert.equal(offline.clearedAt, online.ts);
  });

  it('ends an episode that the upload did not clear', async () => {
    const { site, owner } = await createSilentSite(6 * MINUTE_MS);
    clock.advance(MINUTE_MS);
    await insertSamples(context.pool, { siteId: site.id, samples: [buildSample(clock.now())] });

    await detectOfflineSites(context);

    assert.deepEqual(getCodes(await listAlarms(owner)), ['SYSTEM_ONLINE', 'SYSTEM_OFFLINE']);
  });
});
