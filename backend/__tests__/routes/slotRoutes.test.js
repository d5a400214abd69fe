import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getSlotEnergyKWh } from '@komora/domain/saving';
import { insertSlot } from '../../src/repositories/slotRepository.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { buildSlotBody, startScheduleBackend, toInstant } from '../support/scheduleBackend.js';

const { context, clock, createSite } = await startScheduleBackend();

function insertOptimiserSlot(site, startTime, endTime) {
  const fields = { siteId: site.id, origin: 'optimiser' };
  return insertSlot(context.pool, buildSlotBody(startTime, endTime, fields));
}

function describeFailure({ status, body }) {
  return `${status} ${body.error?.code}`;
}

describe('POST /sites/{siteId}/slots', () => {
  it('adds a planned user slot to the list', async () => {
    const { site, addSlot, listSlots } = await createSite();
    const { body } = await addSlot('02:00', '04:00').expect(201);
    assert.deepEqual(await listSlots(), [
      {
        ...buildSlotBody('02:00', '04:00'),
        id: body.id,
        siteId: site.id,
        origin: 'user',
        status: 'planned',
        energyKWh: null,
        message: null,
        planReason: null,
        expectedFlows: body.expectedFlows,
      },
    ]);
  });

  it('sends the slot to the gateway in a new configuration version', async () => {
    const { addSlot, getGatewayConfig } = await createSite();
    const previousConfig = await getGatewayConfig();
    const { body } = await addSlot('02:00', '04:00');
    assert.deepEqual(await getGatewayConfig(), {
      ...previousConfig,
      version: previousConfig.version + 1,
      slots: [buildSlotBody('02:00', '04:00', { id: body.id, origin: 'user' })],
    });
  });

  it('stores an idle slot without power', async () => {
    const { addSlot } = await createSite();
    const { body } = await addSlot('02:00', '04:00', { action: 'idle', powerKW: undefined });
    assert.equal(body.powerKW, 0);
  });

  for (const [description, slotArguments, expectedFailure] of [
    ['an overlap with a user slot', ['03:00', '05:00'], '409 SLOT_OVERLAP'],
    ['a start in the past', ['00:00', '01:00'], '422 SLOT_IN_PAST'],
    ['more than 240 minutes', ['05:00', '09:15'], '422 DURATION_RANGE'],
    ['a charge without powerKW', ['05:00', '06:00', { powerKW: undefined }], '422 POWER_RANGE'],
    ['a start without an offset', ['05:00', '06:00', { start: '05:00' }], '400 VALIDATION_FAILED'],
    ['a status from the client', ['05:00', '06:00', { status: 'done' }], '400 VALIDATION_FAILED'],
  ]) {
    it(`refuses ${description}`, async () => {
      const { addSlot } = await createSite();
      await addSlot('02:00', '04:00');
      assert.equal(describeFailure(await addSlot(...slotArguments)), expectedFailure);
    });
  }

  it('names the field that breaks a rule', async () => {
    const { addSlot } = await createSite();
    const { body } = await addSlot('02:00', '04:00', { powerKW: 50 });
    assert.match(body.error.message, /^powerKW /);
  });

  it('refuses a slot outside Arbitrage mode', async () => {
    const { addSlot } = await createSite({ sample: { mode: 'selfConsumption' } });
    assert.equal(describeFailure(await addSlot('02:00', '04:00')), '422 ARBITRAGE_REQUIRED');
  });

  it('accepts one of several concurrent overlapping slots', async () => {
    const { addSlot } = await createSite();
    const responses = await runConcurrently(8, () => addSlot('02:00', '04:00'));
    assert.deepEqual(countStatuses(responses), { 201: 1, 409: 7 });
  });

  it('splits an optimiser slot around the user slot', async () => {
    const { site, addSlot, listSlots } = await createSite();
    await insertOptimiserSlot(site, '01:00', '05:00');
    await addSlot('02:00', '04:00');
    assert.deepEqual(
      (await listSlots()).map(({ origin, start, end }) => [origin, start, end]),
      [
        ['optimiser', toInstant('01:00'), toInstant('02:00')],
        ['user', toInstant('02:00'), toInstant('04:00')],
        ['optimiser', toInstant('04:00'), toInstant('05:00')],
      ],
    );
  });

  it('replaces an optimiser slot that it covers', async () => {
    const { site, addSlot, listSlots } = await createSite();
    await insertOptimiserSlot(site, '02:30', '03:30');
    const { body } = await addSlot('02:00', '04:00');
    assert.deepEqual(await listSlots(), [body]);
  });
});

describe('expectedFlows', () => {
  const sample = { socPct: 71, socMin: 20, socMax: 90, sohPct: 100, loadPowerKW: 0.5 };

  it('end where a charge reaches socMax', async () => {
    const { addSlot } = await createSite({ sample });
    const { body } = await addSlot('02:00', '06:00', { powerKW: 4 });
    assert.deepEqual(body.expectedFlows, [
      { start: toInstant('02:00'), end: toInstant('02:30'), energyKWh: 2 },
    ]);
  });

  it('hold only the load of a discharge without export permission', async () => {
    const { addSlot } = await createSite({ sample, fields: { exportAllowed: false } });
    const { body } = await addSlot('02:00', '04:00', { action: 'discharge' });
    assert.equal(getSlotEnergyKWh(body), 1);
  });

  it('are empty once an earlier slot fills the battery', async () => {
    const { addSlot, listSlots } = await createSite({ sample });
    await addSlot('05:00', '06:00');
    await addSlot('02:00', '04:00');
    assert.deepEqual((await listSlots())[1].expectedFlows, []);
  });

  it('are null while socPct is unknown', async () => {
    const { addSlot } = await createSite({ sample: { socPct: null } });
    assert.equal((await addSlot('02:00', '04:00')).body.expectedFlows, null);
  });
});

describe('POST /gateway/slot-results', () => {
  it('refuses an energyKWh that would overflow the saving', async () => {
    const { addSlot, reportResult } = await createSite();
    const { body: slot } = await addSlot('02:00', '04:00');
    const result = { slotId: slot.id, status: 'done', energyKWh: 1e308 };
    await assert.rejects(async () => reportResult(result), /got 400/);
  });
});

describe('slots table', () => {
  it('refuses an overlap that bypasses the service', async () => {
    const { site } = await createSite();
    await insertOptimiserSlot(site, '02:00', '04:00');
    await assert.rejects(insertOptimiserSlot(site, '03:00', '05:00'), {
      constraint: 'slots_do_not_overlap',
    });
  });
});

describe('PATCH and DELETE /sites/{siteId}/slots/{slotId}', () => {
  it('turns an edited optimiser slot into a user slot with the same id', async () => {
    const { site, sendAsOwner } = await createSite();
    const slot = await insertOptimiserSlot(site, '02:00', '04:00');
    const { body } = await sendAsOwner('patch', `/slots/${slot.id}`, { powerKW: 3 });
    assert.deepEqual(body, {
      ...slot,
      powerKW: 3,
      origin: 'user',
      expectedFlows: body.expectedFlows,
    });
  });

  it('keeps the slot when its edit is refused', async () => {
    const { addSlot, sendAsOwner, listSlots } = await createSite();
    const { body: slot } = await addSlot('02:00', '04:00');
    await sendAsOwner('patch', `/slots/${slot.id}`, { powerKW: 50 }).expect(422);
    assert.deepEqual(await listSlots(), [slot]);
  });

  it('deletes a planned slot', async () => {
    const { addSlot, sendAsOwner, listSlots } = await createSite();
    const { body: slot } = await addSlot('02:00', '04:00');
    await sendAsOwner('delete', `/slots/${slot.id}`).expect(204);
    assert.deepEqual(await listSlots(), []);
  });

  it('refuses to delete a slot that has started', async () => {
    const { addSlot, sendAsOwner } = await createSite();
    const { body: slot } = await addSlot('02:00', '04:00');
    clock.setTime(slot.start);
    const response = await sendAsOwner('delete', `/slots/${slot.id}`);
    assert.equal(describeFailure(response), '409 SLOT_STARTED');
  });

  it("answers 404 for another site's slot", async () => {
    const { body: foreignSlot } = await (await createSite()).addSlot('02:00', '04:00');
    const { sendAsOwner } = await createSite();
    const response = await sendAsOwner('delete', `/slots/${foreignSlot.id}`);
    assert.equal(describeFailure(response), '404 NOT_FOUND');
  });
});
