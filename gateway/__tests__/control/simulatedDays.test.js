import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getHouseholdLoadKW } from '@komora/dev/simulator/householdLoad.js';
import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { findCurrentSlot } from '../../src/control/actionRequest.js';
import { DRIVER_NAMES } from '../../src/drivers/createDriver.js';
import { buildSlot, buildWindow, getTimeMs } from '../support/controlBuilders.js';
import { startControlledSite } from '../support/controlledSite.js';

const DAY_MIN = 24 * 60;
const DEYE_STEP_MS = 5 * MINUTE_MS;
const IDLE_STEP_MS = 30 * MINUTE_MS;
// A Victron setpoint expires after 60 s.
const VICTRON_STEP_MS = 50 * SECOND_MS;

describe('an arbitrage day with two cycles', { concurrency: true }, () => {
  const slots = [
    ['charge', 2, 4],
    ['discharge', 8, 10],
    ['charge', 13, 15],
    ['discharge', 19, 21],
  ].map(([action, startHour, endHour]) =>
    buildSlot({
      action,
      powerKW: 4,
      origin: 'optimiser',
      startMinute: startHour * 60,
      endMinute: endHour * 60,
    }),
  );

  for (const driver of DRIVER_NAMES) {
    it(`completes with fewer than 100 persistent writes on ${driver}`, async t => {
      const site = await startControlledSite(t, {
        driver,
        battery: { socPct: 20, fixedLoadKW: null },
        config: { slots, site: { gridImportLimitKW: 5 } },
      });
      await site.sendCommand({ type: 'setMode', mode: 'arbitrage' });
      const initialWriteCount = site.simulator.countPersistentWrites();
      const slotStepMs = driver === 'victron-gx' ? VICTRON_STEP_MS : DEYE_STEP_MS;
      for (let hour = 0; hour < 24; hour += 1) {
        const isInSlot = findCurrentSlot(slots, site.clock.now()) !== null;
        await site.runMinutes(60, isInSlot ? slotStepMs : IDLE_STEP_MS);
      }

      const doneResults = site.listOutbox('slotResults').filter(({ status }) => status === 'done');
      const writeCount = site.simulator.countPersistentWrites() - initialWriteCount;
      t.diagnostic(`${writeCount} persistent writes`);
      assert.equal(doneResults.length, slots.length);
      assert.ok(writeCount < 100, `writeCount is ${writeCount}`);
    });
  }
});

describe('a day without internet', { concurrency: true }, () => {
  const OUTAGE_MINUTES = [
    [8 * 60, 12 * 60],
    [18 * 60, 21 * 60],
  ];
  const plannedOutages = {
    windows: OUTAGE_MINUTES.map(minutes => buildWindow(...minutes)),
    loadProfileKW: Array.from({ length: 24 }, (_, hour) =>
      getHouseholdLoadKW(getTimeMs(hour * 60)),
    ),
  };

  /** Resolves to the lowest SOC during the day's two outages. socMin is 20. */
  async function measureLowestOutageSocPct(t, outages) {
    const site = await startControlledSite(t, {
      battery: { fixedLoadKW: null },
      config: { outages },
    });
    const outageSamples = [];
    let minute = 0;
    for (const [startMinute, endMinute] of OUTAGE_MINUTES) {
      await site.runMinutes(startMinute - minute, DEYE_STEP_MS);
      site.simulator.setState({ gridOnline: false });
      outageSamples.push(...(await site.runMinutes(endMinute - startMinute, DEYE_STEP_MS)));
      site.simulator.setState({ gridOnline: true });
      minute = endMinute;
    }
    const lowestSocPct = Math.min(...outageSamples.map(sample => sample.socPct));
    t.diagnostic(`lowest SOC ${lowestSocPct} %`);
    return lowestSocPct;
  }

  it('stays above socMin through two outages with charging before outages', async t => {
    assert.ok((await measureLowestOutageSocPct(t, plannedOutages)) > 20);
  });

  it('falls below socMin with self-consumption alone', async t => {
    const outages = { ...plannedOutages, chargeBeforeOutages: false };
    assert.ok((await measureLowestOutageSocPct(t, outages)) < 20);
  });

  it('stays above socMin through two unannounced outages in an emergency', async t => {
    const outages = { emergencyUntil: buildWindow(0, DAY_MIN).end };
    assert.ok((await measureLowestOutageSocPct(t, outages)) > 20);
  });
});
