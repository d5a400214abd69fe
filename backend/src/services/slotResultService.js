import { DAY_MS, MINUTE_MS } from '@komora/domain/time';
import { withTransaction } from '../db/transaction.js';
import * as slotRepository from '../repositories/slotRepository.js';
import { raiseAlarm, raiseAlarms } from './alarmService.js';

const REPORT_TIMEOUT_MS = 15 * MINUTE_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const SLOT_RETENTION_MS = 90 * DAY_MS;

const ALARM_BY_STATUS = {
  done: { code: 'SLOT_DONE', severity: 'info' },
  skipped: { code: 'SLOT_SKIPPED', severity: 'warning' },
  failed: { code: 'SLOT_FAILED', severity: 'warning' },
};

function buildSlotAlarm(slot, nowMs) {
  const { id: slotId, siteId, action, start, end, powerKW, energyKWh, message: reason } = slot;
  const params = { slotId, action, start, end, powerKW, energyKWh, reason };
  return { ...ALARM_BY_STATUS[slot.status], siteId, params, nowMs };
}

/** Stores a gateway's results and raises one alert for each slot that has ended. */
export function storeSlotResults({ pool, clock }, { siteId, results }) {
  const nowMs = clock.now();
  // An offline gateway can report the old time of a slot that has since moved into the future.
  const startsByMs = nowMs + MAX_CLOCK_SKEW_MS;
  return withTransaction(pool, async db => {
    for (const result of results) {
      const slot = await slotRepository.updateSlotResult(db, { siteId, startsByMs, result });
      if (slot && slot.status !== 'running') {
        await raiseAlarm(db, buildSlotAlarm(slot, nowMs));
      }
    }
  });
}

/** Fails the slots whose result is overdue. A result that arrives later still replaces this one. */
export function failUnreportedSlots({ pool, clock }) {
  const nowMs = clock.now();
  return withTransaction(pool, async db => {
    const endedBeforeMs = nowMs - REPORT_TIMEOUT_MS;
    const slots = await slotRepository.failUnreportedSlots(db, { endedBeforeMs });
    await raiseAlarms(
      db,
      slots.map(slot => buildSlotAlarm(slot, nowMs)),
    );
  });
}

export function deleteExpiredSlots({ pool, clock }) {
  return slotRepository.deleteEndedSlots(pool, { endedBeforeMs: clock.now() - SLOT_RETENTION_MS });
}
