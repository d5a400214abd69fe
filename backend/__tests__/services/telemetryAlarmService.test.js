import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { insertSamples } from '../../src/repositories/sampleRepository.js';
import { detectOfflineSites } from '../../src/services/telemetryAlarmService.js';
import { storeSamples } from '../../src/services/telemetryService.js';
import { createAlarmClient, getCodes } from '../support/alarms.js';
import { createTestUser } from '../support/builders.js';
import { runConcurrently } from '../support/concurrency.js';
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

/** Stores a sample as an API process does that is killed before it evaluates alarms. */
async function storeWithoutEvaluation(site, overrides) {
  clock.advance(5 * SECOND_MS);
  const upload = { siteId: site.id, samples: [buildSample(clock.now(), overrides)] };
  await insertSamples(context.pool, upload);
  return upload;
}

describe('low SOC', () => {
  for (const [title, socValues, expectedCount] of [
    ['raises nothing at the threshold', [21, 20], 0],
    ['raises an alarm for a first sample that is already low', [18], 1],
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

  it('raises one alarm when two replicas store the same sample', async () => {
    const { site, owner } = await createNotifiedSite();
    const samples = [buildSample(clock.now(), { socPct: 18 })];

    await runConcurrently(2, () => storeSamples(context, { siteId: site.id, samples }));

    assert.deepEqual(getCodes(await listAlarms(owner)), ['LOW_SOC']);
  });

  it('raises the alarm when an upload that failed after its commit is repeated', async () => {
    const { site, owner } = await createNotifiedSite();
    await reportSocValues(site, [21]);
    const upload = await storeWithoutEvaluation(site, { socPct: 18 });

    await storeSamples(context, upload);

    assert.deepEqual(getCodes(await listNotifications(owner)), ['LOW_SOC']);
  });

  for (const [title, socValues, expectedCodes] of [
    ['raises nothing while SOC holds or rises', [30, 31], []],
    ['raises the alarm once SOC falls', [31, 30], ['LOW_SOC']],
  ]) {
    it(`${title} under a threshold that was increased`, async () => {
      const { site, owner } = await createNotifiedSite();
      await reportSocValues(site, [30]);
      await savePrefs(owner, { lowSocThreshold: 40 });

      await reportSocValues(site, socValues);

      assert.deepEqual(getCodes(await listAlarms(owner)), expectedCodes);
    });
  }

  it('raises nothing for a backlog of old samples', async () => {
    const { site, owner } = await createNotifiedSite();
    const samples = [buildSample(clock.now() - HOUR_MS, { socPct: 12 })];

    await storeSamples(context, { siteId: site.id, samples });

    assert.deepEqual(await listAlarms(owner), []);
  });

  it('adds no query to the upload of an ordinary sample', async t => {
    const { site } = await createNotifiedSite();
    await reportSocValues(site, [30.6]);
    const connect = t.mock.method(context.pool, 'connect');

    await reportSocValues(site, [30.5]);

    assert.equal(connect.mock.callCount(), 1);
  });
});

describe('system offline', () => {
  async function createOfflineSite(offlineMs) {
    const fixture = await createNotifiedSite();
    await reportSocValues(fixture.site, [70]);
    clock.advance(offlineMs);
    await detectOfflineSites(context);
    return fixture;
  }

  it('raises nothing after exactly 5 minutes without a sample', async () => {
    const { owner } = await createOfflineSite(5 * MINUTE_MS);

    assert.deepEqual(await listAlarms(owner), []);
  });

  it('raises one alarm however often the job runs', async () => {
    const { owner } = await createOfflineSite(6 * MINUTE_MS);

    await detectOfflineSites(context);

    assert.deepEqual(getCodes(await listAlarms(owner)), ['SYSTEM_OFFLINE']);
  });

  it('ends the episode and reports its duration with the next sample', async () => {
    const { site, owner } = await createOfflineSite(42 * MINUTE_MS);

    await reportSocValues(site, [70]);

    const [online, offline] = await listAlarms(owner);
    assert.deepEqual([online.code, online.params], ['SYSTEM_ONLINE', { durationMin: 42 }]);
    assert.equal(offline.clearedAt, online.ts);
  });

  it('ends the episode when an upload that failed after its commit is repeated', async () => {
    const { site, owner } = await createOfflineSite(6 * MINUTE_MS);
    const upload = await storeWithoutEvaluation(site);

    await storeSamples(context, upload);

    assert.deepEqual(getCodes(await listAlarms(owner)), ['SYSTEM_ONLINE', 'SYSTEM_OFFLINE']);
  });

  it("notifies each owner of that owner's site when several go offline together", async () => {
    const homes = await runConcurrently(3, createNotifiedSite);
    await Promise.all(homes.map(({ site }) => reportSocValues(site, [70])));
    clock.advance(6 * MINUTE_MS);

    await detectOfflineSites(context);

    for (const { site, owner } of homes) {
      const notifications = await listNotifications(owner);
      assert.deepEqual(
        notifications.map(alarm => alarm.siteId),
        [site.id],
      );
    }
  });
});
