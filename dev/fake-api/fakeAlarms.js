import { randomUUID } from 'node:crypto';

import { ALARM_CODES, canAcknowledgeAlarm, getAlarmMessage } from '@komora/domain/alarmCodes';
import { getLowSocTransition } from '@komora/domain/lowSoc';
import { isPushEnabled, resolvePrefs } from '@komora/domain/preferences';
import { MINUTE_MS, toIsoString } from '@komora/domain/time';

import { getRole } from './guards.js';

export function getPrefs(state, userId) {
  const isOperator = state.sites.some(site => getRole(site, userId) === 'operator');
  return resolvePrefs(state.prefOverrides[userId], { isOperator });
}

/** `fields` needs `siteId`, `code` and `severity`. */
export function buildAlarm(fields, nowMs) {
  const { source = 'pcs', isEvent } = ALARM_CODES[fields.code] ?? {};
  return {
    id: randomUUID(),
    userId: null,
    source,
    message: getAlarmMessage(fields.code),
    params: {},
    ts: toIsoString(nowMs),
    clearedAt: isEvent ? toIsoString(nowMs) : null,
    acknowledged: false,
    acknowledgedAt: null,
    acknowledgedBy: null,
    ...fields,
  };
}

/** Returns the API's Alarm for each alarm that `userId` sees, newest first. */
export function listUserAlarms(state, userId) {
  const alarms = state.alarms.flatMap(({ userId: privateUserId, ...alarm }) => {
    const site = state.sites.find(({ id }) => id === alarm.siteId);
    const role = site && getRole(site, userId);
    if (!role || (privateUserId ?? userId) !== userId) {
      return [];
    }
    const canAcknowledge = canAcknowledgeAlarm(alarm, role);
    return { ...alarm, siteName: site.name, siteTimezone: site.timezone, canAcknowledge };
  });
  return alarms.reverse();
}

export function raiseAlarm({ state, clock }, site, fields) {
  const alarm = buildAlarm({ ...fields, siteId: site.id }, clock.now());
  state.alarms.push(alarm);
  for (const { userId, installation } of state.sessions) {
    if (installation && isPushEnabled(getPrefs(state, userId), alarm)) {
      installation.pendingAlarmIds.add(alarm.id);
      installation.notifyPoll?.();
    }
  }
}

function findActiveAlarm(state, { siteId, code, userId = null }) {
  return state.alarms.find(
    alarm =>
      alarm.siteId === siteId && alarm.code === code && alarm.userId === userId && !alarm.clearedAt,
  );
}

function detectLowSoc(context, site, previous) {
  const { state, clock } = context;
  const { socPct, gridOnline } = state.batteries[site.id];
  for (const { userId } of site.members) {
    const thresholdPct = getPrefs(state, userId).lowSocThreshold;
    const activeAlarm = findActiveAlarm(state, { siteId: site.id, code: 'LOW_SOC', userId });
    const transition = getLowSocTransition({
      previousSocPct: previous.socPct,
      socPct,
      thresholdPct,
      isActive: Boolean(activeAlarm),
    });
    if (transition === 'raise') {
      const params = { socPct, thresholdPct, gridOnline };
      raiseAlarm(context, site, { userId, code: 'LOW_SOC', severity: 'warning', params });
    } else if (transition === 'clear') {
      activeAlarm.clearedAt = toIsoString(clock.now());
    }
  }
}

function detectGridChange(context, site) {
  const { state, clock } = context;
  const { socPct, gridOnline } = state.batteries[site.id];
  const activeAlarm = findActiveAlarm(state, { siteId: site.id, code: 'GRID_LOST' });
  if (!gridOnline && !activeAlarm) {
    raiseAlarm(context, site, { code: 'GRID_LOST', severity: 'warning', params: { socPct } });
  } else if (gridOnline && activeAlarm) {
    activeAlarm.clearedAt = toIsoString(clock.now());
    const durationMin = Math.round((clock.now() - Date.parse(activeAlarm.ts)) / MINUTE_MS);
    raiseAlarm(context, site, { code: 'GRID_RESTORED', severity: 'info', params: { durationMin } });
  }
}

/** Raises and clears the alarms that follow from the batteries' changes since the last call. */
export function detectAlarms(context) {
  const { state } = context;
  for (const site of state.sites) {
    detectGridChange(context, site);
    detectLowSoc(context, site, state.observedBatteries[site.id] ?? {});
    state.observedBatteries[site.id] = { ...state.batteries[site.id] };
  }
}
