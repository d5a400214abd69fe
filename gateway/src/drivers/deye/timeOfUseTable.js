import { DAY_MS, MINUTE_MS } from '@komora/domain/time';

export const SLOT_COUNT = 6;
/** Bit 0 enables the table, and bits 1 to 7 select Monday to Sunday. */
export const EVERY_DAY_MASK = 0x00ff;

const TABLE_ENABLED_FLAG = 1 << 0;
const SLOT_STEP_MS = 5 * MINUTE_MS;
const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;
// Covers the one-second resolution of the device clock and the latency of reading it.
const CLOCK_TOLERANCE_MS = MINUTE_MS;
// Unused slots stay at the edges of the day, so a new window usually changes only two start times.
const FILLER_START_MINUTES = [0, 1435, 5, 1430, 10, 1425];

/**
 * Returns the interval of the device clock that contains an action with `remainingMs` left. It is
 * measured from the device's own time, so a wrong device clock does not move the end.
 * `previousWindow` is kept while it still fits, because every change is an EEPROM write.
 */
export function selectActionWindow({ deviceNowMs, remainingMs, previousWindow }) {
  const deadlineMs = deviceNowMs + Math.max(remainingMs, 1);
  const isPreviousValid =
    previousWindow &&
    Math.abs(deadlineMs - previousWindow.deadlineMs) <= CLOCK_TOLERANCE_MS &&
    deviceNowMs >= previousWindow.startMs &&
    deviceNowMs <= previousWindow.endMs + CLOCK_TOLERANCE_MS;
  if (isPreviousValid) {
    return previousWindow;
  }
  const startMs = Math.floor(deviceNowMs / SLOT_STEP_MS) * SLOT_STEP_MS;
  const endMs = Math.ceil(deadlineMs / SLOT_STEP_MS) * SLOT_STEP_MS;
  return { startMs, endMs: Math.min(endMs, startMs + DAY_MS - SLOT_STEP_MS), deadlineMs };
}

/** Returns the mask that enables the table only on the one or two weekdays of a window. */
export function encodeWindowDays({ startMs, endMs }) {
  const getWeekdayFlag = deviceTimeMs => 1 << (new Date(deviceTimeMs).getUTCDay() || 7);
  return TABLE_ENABLED_FLAG | getWeekdayFlag(startMs) | getWeekdayFlag(endMs);
}

function getMinuteOfDay(deviceTimeMs) {
  return (deviceTimeMs % DAY_MS) / MINUTE_MS;
}

/** Returns six slots `{startHhmm, isInWindow}` with ascending start times, as the table requires. */
export function layOutSlots({ startMs, endMs }) {
  const windowStartMinute = getMinuteOfDay(startMs);
  const durationMin = (endMs - startMs) / MINUTE_MS;
  const startMinutes = new Set([windowStartMinute, getMinuteOfDay(endMs), ...FILLER_START_MINUTES]);
  return [...startMinutes]
    .slice(0, SLOT_COUNT)
    .sort((first, second) => first - second)
    .map(minute => ({
      startHhmm: Math.floor(minute / 60) * 100 + (minute % 60),
      isInWindow: (minute - windowStartMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY < durationMin,
    }));
}
