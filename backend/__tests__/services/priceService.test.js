import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startFakePriceSource } from '@komora/dev/fake-sources/startFakePriceSource.js';
import { refreshDayAheadPrices } from '../../src/services/priceService.js';
import { listSourceStatuses } from '../../src/services/sourceStatusService.js';
import { createTestUser } from '../support/builders.js';
import { startScheduleBackend } from '../support/scheduleBackend.js';
import { startSourceServer } from '../support/sourceServer.js';

const { context, clock, requestAs, createSite, runQueuedJobs } = await startScheduleBackend();

async function listPrices(zone) {
  const user = await createTestUser(context);
  return (await requestAs(user).get('/prices').query({ zone }).expect(200)).body;
}

/**
 * Empties the price tables, sets the clock to `time`, and returns a function that refreshes from a
 * source that answers `replyText`, or from the fake price source if that is undefined.
 */
async function prepareRefresh(test, time) {
  await context.pool.query('TRUNCATE day_ahead_prices, source_statuses');
  clock.setTime(time);
  const fakeSource = await startFakePriceSource();
  test.after(fakeSource.close);
  return async replyText => {
    const priceSourceUrl =
      replyText === undefined
        ? fakeSource.env.PRICE_SOURCE_URL
        : await startSourceServer(test, (_request, response) => response.end(replyText));
    await refreshDayAheadPrices({ ...context, config: { priceSourceUrl } });
  };
}

async function getFailureCount() {
  const [{ failureCount }] = await listSourceStatuses(context);
  return failureCount;
}

describe('refreshDayAheadPrices', () => {
  for (const [description, time, expectedCount] of [
    ['only today in the morning', '2026-01-15T09:00+02:00', 24],
    ['today and tomorrow in the afternoon', '2026-01-15T14:00+02:00', 48],
    ['a 23-hour tomorrow', '2026-03-28T14:00+02:00', 47],
    ['a 25-hour tomorrow', '2026-10-24T14:00+03:00', 49],
  ]) {
    it(`stores ${description}`, async test => {
      const refreshPrices = await prepareRefresh(test, time);
      await refreshPrices();
      assert.equal((await listPrices('dayAhead')).length, expectedCount);
    });
  }

  it('leaves an unpublished tomorrow absent without recording a failure', async test => {
    const refreshPrices = await prepareRefresh(test, '2026-01-15T09:00+02:00');
    await refreshPrices();
    clock.setTime('2026-01-15T12:30+02:00');
    await refreshPrices(JSON.stringify({ pricesData: Array(24).fill(0) }));
    assert.deepEqual([(await listPrices('dayAhead')).length, await getFailureCount()], [24, 0]);
  });

  it('does not fetch stored days again', async test => {
    const refreshPrices = await prepareRefresh(test, '2026-01-15T14:00+02:00');
    await refreshPrices();
    await refreshPrices('<html>Maintenance</html>');
    assert.equal(await getFailureCount(), 0);
  });

  for (const [description, replyText] of [
    ['an error page', '<html>Maintenance</html>'],
    ['a reply without prices for today', '[]'],
  ]) {
    it(`records ${description} as a source failure`, async test => {
      const refreshPrices = await prepareRefresh(test, '2026-01-15T09:00+02:00');
      await refreshPrices(replyText);
      assert.equal(await getFailureCount(), 1);
    });
  }

  it('replans automatic sites when prices arrive', async test => {
    const refreshPrices = await prepareRefresh(test, '2026-01-15T00:10+02:00');
    const { listSlots } = await createSite({
      fields: { priceZone: 'dayAhead', autoAcceptPlan: true },
    });
    await refreshPrices();
    await runQueuedJobs();
    assert.notDeepEqual(await listSlots(), []);
  });
});

describe('listPrices', () => {
  it('serves a household tariff as hourly points', async () => {
    const prices = await listPrices('threeZone');
    assert.deepEqual(prices.slice(6, 9), [
      { zone: 'threeZone', start: '2026-01-15T04:00:00.000Z', priceUahPerMWh: 1728 },
      { zone: 'threeZone', start: '2026-01-15T05:00:00.000Z', priceUahPerMWh: 4320 },
      { zone: 'threeZone', start: '2026-01-15T06:00:00.000Z', priceUahPerMWh: 6480 },
    ]);
  });
});
