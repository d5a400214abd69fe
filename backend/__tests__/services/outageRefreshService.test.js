import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@komora/domain/time';
import { findRegionSnapshot, listDays } from '../../src/repositories/outageScheduleRepository.js';
import { deleteExpiredOutages } from '../../src/services/outageRefreshService.js';
import { listSourceStatuses } from '../../src/services/sourceStatusService.js';
import { startOutageBackend } from '../support/outageBackend.js';

const { context, clock, createSite, refreshSources, runScenario } = await startOutageBackend();

async function getKyivStatus() {
  return (await listSourceStatuses(context)).find(({ sourceId }) => sourceId === 'yasno:kyiv');
}

async function listAlarmCodes(site) {
  return (await site.listAlarms()).map(alarm => alarm.code);
}

describe('refreshOutageSources', () => {
  for (const regionId of ['kyiv', 'kyivOblast', 'kharkiv', 'lviv', 'mykolaiv']) {
    it(`stores the schedule of ${regionId}`, async () => {
      const site = await createSite({ regionId, outageGroup: '3.1' });

      const [, { start, end }] = (await site.getOutages()).windows;

      assert.deepEqual([start, end], ['2026-01-15T14:00:00.000Z', '2026-01-15T17:30:00.000Z']);
    });
  }

  it('keeps the last data and its age when a source answers with a challenge', async () => {
    const site = await createSite();
    const expectedOutages = await site.getOutages();
    clock.advance(HOUR_MS);

    await runScenario('outage-sources-blocked');

    assert.deepEqual(await site.getOutages(), expectedOutages);
  });

  it('records the cause of a failure', async () => {
    await runScenario('outage-sources-blocked');

    assert.match((await getKyivStatus()).lastError, /^BLOCKED/);
  });

  it('skips one run after two failures in a row', async () => {
    for (let runIndex = 0; runIndex < 3; runIndex += 1) {
      clock.advance(5 * MINUTE_MS);
      await runScenario('outage-sources-blocked');
    }

    assert.equal((await getKyivStatus()).failureCount, 2);
  });

  it('resets the failure count when a source recovers', async () => {
    await runScenario('outage-sources-blocked');
    clock.advance(5 * MINUTE_MS);

    await runScenario('outage-usual');

    assert.equal((await getKyivStatus()).failureCount, 0);
  });

  it('replaces revised windows', async () => {
    const site = await createSite({ regionId: 'lviv', outageGroup: '3.1' });

    await runScenario('outage-soon', { startsInMin: 270 });

    const { windows } = await site.getOutages();
    assert.deepEqual(
      windows.map(window => window.start),
      ['2026-01-15T14:30:00.000Z'],
    );
  });

  it("keeps tomorrow's windows on their date after midnight", async () => {
    const site = await createSite();
    const expectedWindows = (await site.getOutages()).windows.slice(-2);

    clock.advance(12 * HOUR_MS);

    assert.deepEqual((await site.getOutages()).windows, expectedWindows);
  });

  it('reports a Kharkiv group that was removed as unpublished', async () => {
    const site = await createSite({ regionId: 'kharkiv', outageGroup: '2.2' });

    await runScenario('outage-renumbering');

    assert.equal((await site.getOutages()).days[0].status, 'unpublished');
  });

  it("stores the Kharkiv parser's groups for its next run", async () => {
    await runScenario('outage-renumbering');

    const { parserState } = await findRegionSnapshot(context.pool, { regionId: 'kharkiv' });
    assert.equal(Object.keys(parserState.omittedDatesByGroup).length, 24);
  });

  it('sends a revision to the gateway', async () => {
    const site = await createSite();
    const { version } = await site.getGatewayConfig();

    await runScenario('outage-soon');

    assert.ok((await site.getGatewayConfig()).version > version);
  });
});

describe('outage alerts', () => {
  it("raises an alert for each day on which the group's windows change", async () => {
    const site = await createSite();

    await runScenario('outage-soon');

    const dates = (await site.listAlarms()).map(alarm => alarm.params.date);
    assert.deepEqual(dates.sort(), ['2026-01-15', '2026-01-16']);
  });

  it('raises no alert when a later fetch brings the same windows', async () => {
    const site = await createSite();
    clock.advance(6 * HOUR_MS);

    await refreshSources();

    assert.deepEqual(await listAlarmCodes(site), []);
  });

  it('raises one alert when an emergency begins', async () => {
    const site = await createSite();

    await runScenario('outage-emergency');
    await refreshSources();

    assert.deepEqual(await listAlarmCodes(site), ['OUTAGE_EMERGENCY']);
  });

  it('raises an alert when a source first connects for a site without a group', async () => {
    await context.pool.query("DELETE FROM outage_regions WHERE region_id = 'lviv'");
    const site = await createSite({ regionId: 'lviv', outageGroup: null });

    await refreshSources();

    assert.deepEqual(await listAlarmCodes(site), ['OUTAGE_GROUPS_CHANGED']);
  });

  it('raises an alert when the operator renumbers its groups', async () => {
    const site = await createSite();

    await runScenario('outage-renumbering');

    assert.deepEqual(await listAlarmCodes(site), ['OUTAGE_GROUPS_CHANGED']);
  });
});

describe('deleteExpiredOutages', () => {
  it('deletes days that are more than a week old', async () => {
    clock.advance(8 * DAY_MS);

    await deleteExpiredOutages(context);

    const days = await listDays(context.pool, {
      regionId: 'kyiv',
      group: '3.1',
      fromDate: '2026-01-01',
    });
    assert.deepEqual(
      days.map(day => day.date),
      ['2026-01-16'],
    );
  });
});
