import { TOGGLE_BY_SOURCE } from '@komora/domain/preferences';
import { describeAlarm, getAlarmPhase } from './alarmText';
import { joinParts } from './text';

const MAX_UNGROUPED_COUNT = 3;
// Android drops an app's notifications beyond about 25 in the tray.
const MAX_CRITICAL_COUNT = 20;
const SUMMARY_TITLE_COUNT = 3;

function getChannelId({ severity, source }) {
  return severity === 'critical' ? 'critical' : TOGGLE_BY_SOURCE[source];
}

function buildNotification(alarm, getFormat) {
  const format = getFormat(alarm.siteTimezone);
  const { title, description } = describeAlarm(alarm, format);
  const endNote =
    getAlarmPhase(alarm) === 'ended' &&
    format.t('alerts.push.ended', { time: format.formatTimestamp(alarm.clearedAt) });
  return {
    id: alarm.id,
    channelId: getChannelId(alarm),
    title: joinParts(title, alarm.siteName),
    body: endNote ? `${endNote} ${description}` : description,
    timestampMs: Date.parse(alarm.ts),
    data: { target: 'alarm', alarmId: alarm.id, siteId: alarm.siteId },
  };
}

function buildSummary(alarms, getFormat) {
  const newestAlarms = [...alarms].reverse();
  const leadingAlarm = newestAlarms.find(alarm => alarm.severity !== 'info') ?? newestAlarms[0];
  const format = getFormat(leadingAlarm.siteTimezone);
  const titles = new Set(newestAlarms.map(alarm => describeAlarm(alarm, format).title));
  return {
    id: `summary-${newestAlarms[0].id}`,
    channelId: getChannelId(leadingAlarm),
    title: format.t('alerts.push.summary', { count: alarms.length }),
    body: joinParts(...[...titles].slice(0, SUMMARY_TITLE_COUNT)),
    data: { target: 'alerts' },
  };
}

/**
 * Converts `alarms`, oldest first, to local notifications. A backlog becomes one summary plus the
 * critical alarms. `getFormat` returns the formatters for a time zone.
 */
export function buildAlarmNotifications(alarms, getFormat) {
  const separateAlarms =
    alarms.length <= MAX_UNGROUPED_COUNT
      ? alarms
      : alarms.filter(alarm => alarm.severity === 'critical').slice(-MAX_CRITICAL_COUNT);
  const groupedAlarms = alarms.filter(alarm => !separateAlarms.includes(alarm));
  const notifications = separateAlarms.map(alarm => buildNotification(alarm, getFormat));
  return groupedAlarms.length > 0
    ? [buildSummary(groupedAlarms, getFormat), ...notifications]
    : notifications;
}
