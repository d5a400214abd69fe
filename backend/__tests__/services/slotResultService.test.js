import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { failUnreportedSlots } from '../../src/services/slotResultService.js';
import { buildSlotBody, startScheduleBackend, toInstant } from '../support/scheduleBackend.js';

const { context, clock, createSite } = await startScheduleBackend();

/** Creates a site with a 02:00–04:00 charge and sets the clock to `time`. */
async function createSlotAndAdvanceTo(time) {
  const site = await createSite();
  const { body } = await site.addSlot('02:00', '04:00');
  clock.setTime(toInstant(time));
  async function getResult() {
    const [{ status, energyKWh, message }] = await site.listSlots();
    return { status, energyKWh, message };
  }
  return { ...site, slotId: body.id, getResult };
}

describe('storeSlotResults', () => {
  it('stores the status, the measured energy and the reason', async () => {
    const { slotId, reportResult, getResult } = await createSlotAndAdvanceTo('03:30');
    await reportResult({ slotId, status: 'done', energyKWh: 3, reason: 'SOC_AT_MAXIMUM' });
    assert.deepEqual(await getResult(), {
      status: 'done',
      energyKWh: 3,
      message: 'SOC_AT_MAXIMUM',
    });
  });

  it('raises no alert when a slot starts', async () => {
    const { slotId, reportResult, listScheduleAlarms } = await createSlotAndAdvanceTo('02:00');
    await reportResult({ slotId, status: 'running' });
    assert.deepEqual(await listScheduleAlarms(), []);
  });

  it('raises one alert for a result that is sent twice', async () => {
    const { slotId, reportResult, listScheduleAlarms } = await createSlotAndAdvanceTo('04:00');
    const result = { slotId, energyKWh: 0, reason: 'GRID_OFFLINE' };
    await reportResult({ ...result, status: 'skipped' });
    await reportResult({ ...result, status: 'skipped' });
    assert.deepEqual(
      (await listScheduleAlarms()).map(({ code, params }) => ({ code, params })),
      [{ code: 'SLOT_SKIPPED', params: buildSlotBody('02:00', '04:00', result) }],
    );
  });

  it('keeps a final result when an earlier report is repeated', async () => {
    const { slotId, reportResult, getResult } = await createSlotAndAdvanceTo('04:00');
    await reportResult({ slotId, status: 'done', energyKWh: 4 });
    await reportResult({ slotId, status: 'running' });
    assert.equal((await getResult()).status, 'done');
  });

  it("ignores a result from another site's gateway", async () => {
    const { slotId, getResult } = await createSlotAndAdvanceTo('04:00');
    await (await createSite()).reportResult({ slotId, status: 'done' });
    assert.equal((await getResult()).status, 'planned');
  });

  it('ignores a result for a slot that is still in the future', async () => {
    const { slotId, reportResult, getResult } = await createSlotAndAdvanceTo('01:00');
    await reportResult({ slotId, status: 'done' });
    assert.equal((await getResult()).status, 'planned');
  });
});

describe('failUnreportedSlots', () => {
  it('leaves a slot alone for 15 minutes after its end', async () => {
    const { getResult } = await createSlotAndAdvanceTo('04:15');
    await failUnreportedSlots(context);
    assert.equal((await getResult()).status, 'planned');
  });

  it('fails the slot after that', async () => {
    const { getResult } = await createSlotAndAdvanceTo('04:16');
    await failUnreportedSlots(context);
    assert.deepEqual(await getResult(), {
      status: 'failed',
      energyKWh: null,
      message: 'NOT_REPORTED',
    });
  });

  it('raises its alert once', async () => {
    const { listScheduleAlarms } = await createSlotAndAdvanceTo('04:16');
    await failUnreportedSlots(context);
    await failUnreportedSlots(context);
    assert.deepEqual(
      (await listScheduleAlarms()).map(({ code }) => code),
      ['SLOT_FAILED'],
    );
  });

  it('lets a late result replace the failure', async () => {
    const { slotId, reportResult, getResult } = await createSlotAndAdvanceTo('06:00');
    await failUnreportedSlots(context);
    await reportResult({ slotId, status: 'done', energyKWh: 4 });
    assert.deepEqual(await getResult(), { status: 'done', energyKWh: 4, message: null });
  });
});
