import { listRemainingWindows } from './outageWindows.js';
import { getLocalDate, KYIV_TIME_ZONE } from './time.js';

/** Describes only the part of `day` that lies ahead, since sources also rewrite past hours. */
function describeRemainingWindows(day, nowMs) {
  return listRemainingWindows(day?.windows ?? [], nowMs)
    .map(({ start, end, kind }) => [Math.max(nowMs, Date.parse(start)), Date.parse(end), kind])
    .join();
}

function isEmergencyAt(days, instantMs) {
  const date = getLocalDate(instantMs, KYIV_TIME_ZONE);
  return days.some(day => day.date === date && day.status === 'emergency');
}

function buildChangeAlarm({ date, status, windows }, nowMs) {
  if (status === 'unpublished') {
    return { code: 'OUTAGE_SCHEDULE_WITHDRAWN', severity: 'info', params: { date } };
  }
  const remainingWindows = listRemainingWindows(windows, nowMs).map(({ start, end }) => ({
    start,
    end,
  }));
  return {
    code: 'OUTAGE_SCHEDULE_CHANGED',
    severity: 'info',
    params: { date, windows: remainingWindows },
  };
}

/**
 * Lists the alarms `{code, severity, params}` for one group whose `previousDays`, fetched at
 * `previousFetchMs`, are replaced by `days` (`{date, status, windows}`).
 */
export function listOutageChangeAlarms(days, { previousDays, previousFetchMs, nowMs }) {
  const isEmergency = isEmergencyAt(days, nowMs);
  // The emergency's own alarm says that the schedule is suspended.
  const isSuspended = day =>
    day.status === 'emergency' || (isEmergency && day.status === 'unpublished');
  const alarms = days
    .filter(day => !isSuspended(day))
    .filter(day => {
      const previousDay = previousDays.find(({ date }) => date === day.date);
      return describeRemainingWindows(day, nowMs) !== describeRemainingWindows(previousDay, nowMs);
    })
    .map(day => buildChangeAlarm(day, nowMs));
  if (isEmergency && !isEmergencyAt(previousDays, previousFetchMs)) {
    alarms.push({ code: 'OUTAGE_EMERGENCY', severity: 'warning', params: {} });
  }
  return alarms;
}
