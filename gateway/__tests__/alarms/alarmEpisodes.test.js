import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { toIsoString } from '@komora/domain/time';
import { debounceAlarms, updateAlarmEpisodes } from '../../src/alarms/alarmEpisodes.js';

const WARNING = { source: 'bms', code: 'BMS_OVER_VOLTAGE', severity: 'warning', params: {} };

/** Each entry of `readings` lists the active alarms; its index is its time. */
function listChanges(readings) {
  let update = { openEpisodes: [] };
  return readings.flatMap((alarms, nowMs) => {
    update = updateAlarmEpisodes(update.openEpisodes, alarms, nowMs);
    return update.changes;
  });
}

describe('updateAlarmEpisodes', () => {
  it('reports a lasting alarm once, with its first params', () => {
    const changes = listChanges([[WARNING], [{ ...WARNING, params: { deviceCode: 'F01' } }]]);
    assert.deepEqual(
      changes.map(change => change.params),
      [{}],
    );
  });

  it('clears an episode under the id that opened it', () => {
    const [opened, cleared] = listChanges([[WARNING], []]);
    assert.deepEqual(cleared, { ...opened, clearedAt: toIsoString(1) });
  });

  it('gives a recurrence a new id', () => {
    const [first, , second] = listChanges([[WARNING], [], [WARNING]]);
    assert.notEqual(second.id, first.id);
  });

  it('opens a new episode when a warning becomes critical', () => {
    const { severity, clearedAt } = listChanges([
      [WARNING],
      [{ ...WARNING, severity: 'critical' }],
    ]).at(-1);
    assert.deepEqual([severity, clearedAt], ['critical', null]);
  });
});

describe('debounceAlarms', () => {
  const listEmptyReadings = count => Array(count).fill([]);
  const countAlarms = readings => readings.reduce(debounceAlarms, [WARNING]).length;

  it('drops an alarm at the tenth reading without it', () => {
    assert.deepEqual([9, 10].map(listEmptyReadings).map(countAlarms), [1, 0]);
  });

  it('restarts the count when the alarm reappears', () => {
    assert.equal(countAlarms([...listEmptyReadings(9), [WARNING], ...listEmptyReadings(9)]), 1);
  });
});
