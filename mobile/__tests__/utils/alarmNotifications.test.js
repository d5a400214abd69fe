import { buildAlarmNotifications } from '../../src/utils/alarmNotifications';
import { buildAlarm, buildAlarmFormat, buildFanWarning } from '../support/alarmBuilders';

function convertAlarms(alarms) {
  return buildAlarmNotifications(alarms, timezone => buildAlarmFormat({ timezone }));
}

function listTitles(alarms) {
  return convertAlarms(alarms).map(notification => notification.title);
}

describe('buildAlarmNotifications', () => {
  it.each([
    ['bms', 'critical', 'critical'],
    ['bms', 'warning', 'alarms'],
    ['pcs', 'warning', 'alarms'],
    ['soc', 'warning', 'lowSoc'],
    ['outage', 'info', 'outage'],
    ['schedule', 'info', 'schedule'],
  ])('puts a %s %s alarm on the %s channel', (source, severity, expectedChannelId) => {
    expect(convertAlarms([buildAlarm({ source, severity })])[0].channelId).toBe(expectedChannelId);
  });

  it('shows three alarms separately', () => {
    expect(convertAlarms(Array.from({ length: 3 }, buildFanWarning))).toHaveLength(3);
  });

  it('turns a backlog into one summary plus the critical alarms', () => {
    const alarms = [buildAlarm(), ...Array.from({ length: 5 }, buildFanWarning)];

    expect(listTitles(alarms)).toEqual(['5 new alerts', 'Battery fault · Home']);
  });

  it('moves critical alarms beyond the newest 20 into the summary', () => {
    expect(listTitles(Array.from({ length: 50 }, buildAlarm))[0]).toBe('30 new alerts');
  });

  it("says in the site's time zone when a late alarm has already ended", () => {
    const alarm = buildAlarm({ clearedAt: '2027-01-12T11:15:00Z', siteTimezone: 'Europe/Warsaw' });

    expect(convertAlarms([alarm])[0].body).toMatch(/^Ended at 12:15\./);
  });
});
