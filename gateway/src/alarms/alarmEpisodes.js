import { randomUUID } from 'node:crypto';
import { toIsoString } from '@komora/domain/time';

const CLEAR_READING_COUNT = 10;

/** A warning that becomes critical is a new episode, so that it notifies again. */
function isSameAlarm(first, second) {
  return ['source', 'code', 'severity'].every(field => first[field] === second[field]);
}

function excludeAlarms(alarms, excludedAlarms) {
  return alarms.filter(alarm => !excludedAlarms.some(other => isSameAlarm(alarm, other)));
}

function openEpisode({ source, code, severity, params }, nowMs) {
  const ts = toIsoString(nowMs);
  return { id: randomUUID(), source, code, severity, ts, clearedAt: null, params };
}

function closeEpisode(episode, nowMs) {
  return { ...episode, clearedAt: toIsoString(Math.max(nowMs, Date.parse(episode.ts))) };
}

/** Returns an episode without duration, for something that happened once. */
export function createAlarmEvent(alarm, nowMs) {
  return closeEpisode(openEpisode(alarm, nowMs), nowMs);
}

/** Keeps an alarm listed until ten readings in a row lack it, so a flapping bit is one episode. */
export function debounceAlarms(debouncedAlarms, currentAlarms) {
  const absentAlarms = excludeAlarms(debouncedAlarms, currentAlarms)
    .map(alarm => ({ ...alarm, absentCount: (alarm.absentCount ?? 0) + 1 }))
    .filter(alarm => alarm.absentCount < CLEAR_READING_COUNT);
  return [...currentAlarms, ...absentAlarms];
}

/** Returns the episodes open for `activeAlarms`, and the `changes` (cleared or new) to upload. */
export function updateAlarmEpisodes(openEpisodes, activeAlarms, nowMs) {
  const endedEpisodes = excludeAlarms(openEpisodes, activeAlarms);
  const newEpisodes = excludeAlarms(activeAlarms, openEpisodes).map(alarm =>
    openEpisode(alarm, nowMs),
  );
  return {
    openEpisodes: [...excludeAlarms(openEpisodes, endedEpisodes), ...newEpisodes],
    changes: [...endedEpisodes.map(episode => closeEpisode(episode, nowMs)), ...newEpisodes],
  };
}
