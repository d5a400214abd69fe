import { listPlannedWindows, mergeOutageWindows } from './outageWindows.js';
import { MINUTE_MS } from './time.js';

export const OUTAGE_LEAD_OPTIONS_MIN = [15, 30, 45, 60, 90, 120];

/**
 * Lists `{window, remindAtMs}` for each planned outage that has not begun. `remindAtMs` is at or
 * before `nowMs` for an outage that is already inside its lead time.
 */
export function listOutageReminders(windows, { leadMin, nowMs }) {
  return mergeOutageWindows(listPlannedWindows(windows))
    .filter(window => Date.parse(window.start) > nowMs)
    .map(window => ({ window, remindAtMs: Date.parse(window.start) - leadMin * MINUTE_MS }));
}
