import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateSaving } from '@komora/domain/saving';
import { MINUTE_MS, getOverlapMs, toIsoString, toRange } from '@komora/domain/time';
import { listPrices, setTariffRate } from '../../src/services/priceService.js';
import { replanSite } from '../../src/services/suggestedPlanService.js';
import { startScheduleBackend, toInstant } from '../support/scheduleBackend.js';

const { context, clock, createSite, runQueuedJobs } = await startScheduleBackend();

async function getSuggestion({ sendAsOwner }) {
  return (await sendAsOwner('get', '/suggested-plan').expect(200)).body;
}

async function createPlannedSite(options) {
  const testSite = await createSite(options);
  await replanSite(context, { siteId: testSite.site.id });
  const { plan } = await getSuggestion(testSite);
  const acceptPlan = () =>
    testSite.sendAsOwner('post', '/suggested-plan/accept', { planId: plan.id });
  return { ...testSite, plan, acceptPlan };
}

function uploadLaterSample({ uploadSample }, minuteCount, overrides) {
  clock.advance(minuteCount * MINUTE_MS);
  return uploadSample(overrides);
}

const outageWindow = { start: toInstant('20:00'), end: toInstant('23:00') };

function markOutage({ sendAsOwner }, window = outageWindow) {
  return sendAsOwner('post', '/outage-windows', window).expect(201);
}

describe('getSuggestion', () => {
  it('is pending until the job has run', async () => {
    const testSite = await createSite();
    const statuses = [(await getSuggestion(testSite)).status];
    await runQueuedJobs();
    statuses.push((await getSuggestion(testSite)).status);
    assert.deepEqual(statuses, ['pending', 'ready']);
  });

  it('keeps a current plan when the job runs again', async () => {
    const testSite = await createPlannedSite();
    await replanSite(context, { siteId: testSite.site.id });
    assert.equal((await getSuggestion(testSite)).plan.id, testSite.plan.id);
  });

  it('changes no slot by itself', async () => {
    assert.deepEqual(await (await createPlannedSite()).listSlots(), []);
  });

  for (const [reason, options] of [
    ['PRICES_UNPUBLISHED', { fields: { priceZone: 'dayAhead' } }],
    ['SOC_UNKNOWN', { sample: { socPct: null } }],
    ['SITE_OFFLINE', { sample: { ts: toInstant('00:00') } }],
  ]) {
    it(`is unavailable with ${reason}`, async () => {
      const suggestion = await getSuggestion(await createSite(options));
      assert.deepEqual(suggestion, { status: 'unavailable', reason, plan: null });
    });
  }
});

describe('replanSite', () => {
  it('expects no energy from a slot that a new outage covers', async () => {
    const testSite = await createSite();
    await testSite.addSlot('21:00', '22:00');
    await markOutage(testSite);
    await runQueuedJobs();
    assert.deepEqual((await testSite.listSlots())[0].expectedFlows, []);
  });

  it('keeps the expected flows of a slot that has begun', async () => {
    const testSite = await createSite();
    const { body: slot } = await testSite.addSlot('00:15', '01:15');
    await uploadLaterSample(testSite, 35, { socPct: 60 });
    await runQueuedJobs();
    assert.deepEqual(await testSite.listSlots(), [slot]);
  });
});

describe('acceptPlan', () => {
  it("schedules the plan's slots with their reasons", async () => {
    const { body: slots } = await (await createPlannedSite()).acceptPlan().expect(200);
    assert.deepEqual(
      slots.slice(0, 2).map(({ origin, planReason }) => [origin, planReason.code]),
      [
        ['optimiser', 'LOW_PRICE'],
        ['optimiser', 'HIGH_PRICE'],
      ],
    );
  });

  it('gives the schedule the saving that the plan stated', async () => {
    const testSite = await createPlannedSite({ fields: { exportAllowed: false } });
    await uploadLaterSample(testSite, 1, { socPct: 54 });
    const { body: slots } = await testSite.acceptPlan().expect(200);
    const prices = await listPrices(context, { zone: 'twoZone' });
    assert.equal(calculateSaving(slots, prices), testSite.plan.savingUah);
  });

  it('marks the plan as accepted', async () => {
    const testSite = await createPlannedSite();
    await testSite.acceptPlan();
    assert.deepEqual((await getSuggestion(testSite)).plan, { ...testSite.plan, isAccepted: true });
  });

  it('accepts an upper-case planId', async () => {
    const { sendAsOwner, plan } = await createPlannedSite();
    const body = { planId: plan.id.toUpperCase() };
    assert.equal((await sendAsOwner('post', '/suggested-plan/accept', body)).status, 200);
  });

  it('changes nothing when repeated', async () => {
    const { acceptPlan } = await createPlannedSite();
    const { body: expectedSlots } = await acceptPlan();
    assert.deepEqual((await acceptPlan().expect(200)).body, expectedSlots);
  });

  it('is refused outside Arbitrage mode', async () => {
    const { acceptPlan } = await createPlannedSite({ sample: { mode: 'backupReserve' } });
    assert.equal((await acceptPlan().expect(422)).body.error.code, 'ARBITRAGE_REQUIRED');
  });

  for (const [description, applyChange] of [
    ['a user slot is added', ({ addSlot }) => addSlot('12:00', '13:00')],
    ['an outage is announced', markOutage],
    ['the limits change', testSite => uploadLaterSample(testSite, 1, { socMax: 80 })],
    ['the SOC drifts by 6 points', testSite => uploadLaterSample(testSite, 1, { socPct: 56 })],
    ['its first slot has begun', testSite => uploadLaterSample(testSite, 5)],
  ]) {
    it(`refuses the plan as stale after ${description}`, async () => {
      const testSite = await createPlannedSite();
      await applyChange(testSite);
      assert.equal((await testSite.acceptPlan().expect(409)).body.error.code, 'PLAN_STALE');
    });
  }

  it('recalculates a plan that it refused', async () => {
    const testSite = await createPlannedSite();
    await uploadLaterSample(testSite, 1, { socPct: 70 });
    await testSite.acceptPlan();
    await runQueuedJobs();
    assert.equal((await getSuggestion(testSite)).plan.socCurve[0].socPct, 70);
  });
});

describe('automatic acceptance', () => {
  async function createAutomaticSite(options) {
    const testSite = await createSite(options);
    await testSite.sendAsOwner('patch', '/plan-settings', { autoAcceptPlan: true }).expect(200);
    await runQueuedJobs();
    return testSite;
  }

  it('sends the plan to the gateway once it is switched on', async () => {
    const { getGatewayConfig } = await createAutomaticSite();
    assert.equal((await getGatewayConfig()).slots[0].origin, 'optimiser');
  });

  it('schedules nothing outside Arbitrage mode', async () => {
    const { listSlots } = await createAutomaticSite({ sample: { mode: 'selfConsumption' } });
    assert.deepEqual(await listSlots(), []);
  });

  it('keeps the slots when a replan gives the same result', async () => {
    const testSite = await createAutomaticSite();
    const expectedSlots = await testSite.listSlots();
    await uploadLaterSample(testSite, 1, { temperatureConditions: ['spreadWarning'] });
    await replanSite(context, { siteId: testSite.site.id });
    assert.deepEqual(await testSite.listSlots(), expectedSlots);
  });

  it('moves slots out of a new outage', async () => {
    const testSite = await createAutomaticSite();
    const hasSlotInOutage = async () =>
      (await testSite.listSlots()).some(slot => getOverlapMs(toRange(slot), toRange(outageWindow)));
    const hadSlotInOutage = await hasSlotInOutage();
    await markOutage(testSite);
    await runQueuedJobs();
    assert.deepEqual([hadSlotInOutage, await hasSlotInOutage()], [true, false]);
  });

  it('ends a discharge underway when a new outage needs its energy', async () => {
    const testSite = await createAutomaticSite();
    const discharge = (await testSite.listSlots()).find(({ action }) => action === 'discharge');
    const getLaterInstant = minuteCount =>
      toIsoString(Date.parse(discharge.start) + minuteCount * MINUTE_MS);
    clock.setTime(getLaterInstant(5));
    await testSite.uploadSample({ socPct: 87 });
    await markOutage(testSite, { start: getLaterInstant(60), end: getLaterInstant(240) });
    await runQueuedJobs();
    const { end } = (await testSite.listSlots()).find(({ id }) => id === discharge.id);
    assert.equal(end, getLaterInstant(15));
  });

  it('keeps a user slot through a replan', async () => {
    const { addSlot, listSlots } = await createAutomaticSite();
    const { body: userSlot } = await addSlot('00:30', '02:00', { action: 'idle' });
    await runQueuedJobs();
    assert.deepEqual(
      (await listSlots()).filter(({ origin }) => origin === 'user'),
      [userSlot],
    );
  });

  it('removes the slots when a new rate makes them unprofitable', async test => {
    const setNightRate = rateUahPerKWh =>
      setTariffRate(context, { zone: 'twoZone', band: 'night', rateUahPerKWh });
    test.after(() => setNightRate(2.16));
    const { listSlots } = await createAutomaticSite();
    await setNightRate(4);
    await runQueuedJobs();
    assert.deepEqual(await listSlots(), []);
  });
});
