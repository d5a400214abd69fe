import { createFormat } from './createFormat';

// The text is written when a notification is scheduled, and the system can deliver it late, so it
// states clock times and never "in 30 minutes" or "today".

export const REMINDER_ID_PREFIX = 'outageReminder:';
export const LOW_SOC_ESTIMATE_ID = 'lowSocEstimate';

export function buildReminderNotification({ site, window }, language) {
  const { t, formatTime, formatTimeRange } = createFormat({ language, timezone: site.timezone });
  return {
    id: `${REMINDER_ID_PREFIX}${site.id}:${Date.parse(window.start)}`,
    channelId: 'outageReminder',
    title: t('outages.notifications.reminder.title', { time: formatTime(window.start) }),
    body: t('outages.notifications.reminder.body', {
      site: site.name,
      range: formatTimeRange(window.start, window.end),
    }),
    data: { target: 'outages', siteId: site.id },
  };
}

export function buildLowSocNotification({ site, thresholdPct, lowAtMs }, language) {
  const { t, formatPercent, formatTime } = createFormat({ language, timezone: site.timezone });
  return {
    id: LOW_SOC_ESTIMATE_ID,
    channelId: 'lowSoc',
    title: t('outages.notifications.lowSoc.title'),
    body: t('outages.notifications.lowSoc.body', {
      site: site.name,
      threshold: formatPercent(thresholdPct),
      time: formatTime(lowAtMs),
    }),
  };
}
