import {
  listRemainingWindows,
  listScheduleDates,
  omitSwitchoverWindows,
} from '@komora/domain/outageWindows';
import { getLocalDate } from '@komora/domain/time';
import {
  COVERAGE_APPEARANCE,
  DAY_APPEARANCE,
  getDayStatus,
  isUnscheduledOutage,
  WINDOW_ICONS,
} from './outageText';

function describeWindow(format, window, { findCoverage, gridOnline, nowMs, timezone }) {
  const { t, formatDuration, formatTime, formatTimeRange } = format;
  const startMs = Date.parse(window.start);
  const isUnderway = startMs <= nowMs || gridOnline === false;
  const isToday = getLocalDate(startMs, timezone) === getLocalDate(nowMs, timezone);
  const upcomingKey = isToday ? 'today' : 'tomorrow';
  // The grid can stay on into a planned window.
  const kind = isUnderway && gridOnline ? 'possible' : window.kind;
  const coverage = findCoverage(window);

  const timeDetail = {
    icon: 'clock-outline',
    label: t(isUnderway ? 'outages.next.endsIn' : 'outages.next.startsIn', {
      duration: formatDuration((isUnderway ? Date.parse(window.end) : startMs) - nowMs),
    }),
  };
  const coverageDetail = coverage && {
    icon: COVERAGE_APPEARANCE[coverage.status].icon,
    color: COVERAGE_APPEARANCE[coverage.status].tone,
    label: t(`outages.verdict.${coverage.status}`, {
      duration: formatDuration(coverage.shortfallMs),
    }),
  };
  return {
    icon: WINDOW_ICONS[kind],
    tone: isUnderway ? 'warning' : 'primary',
    title: t(`outages.next.${kind}.${isUnderway ? 'underway' : upcomingKey}`, {
      range: formatTimeRange(window.start, window.end),
      end: formatTime(window.end),
    }),
    detail: coverageDetail ?? timeDetail,
  };
}

function describeState({ t }, stateKey, appearance) {
  return {
    ...appearance,
    title: t(`outages.${stateKey}.title`),
    detail: { label: t(`outages.${stateKey}.message`) },
  };
}

/** Describes a schedule that has no windows left. */
function describeEmptySchedule(format, { outages, nowMs, timezone }) {
  const [todayStatus, tomorrowStatus] = listScheduleDates(nowMs, timezone).map(date =>
    getDayStatus(outages, { date, nowMs }),
  );
  if (todayStatus !== 'scheduled' && todayStatus !== 'noOutages') {
    return describeState(format, `day.${todayStatus}`, DAY_APPEARANCE[todayStatus]);
  }
  const tomorrowKey = tomorrowStatus === 'noOutages' ? 'noneTomorrow' : 'tomorrowUnpublished';
  return {
    ...DAY_APPEARANCE.noOutages,
    title: format.t(`outages.next.${todayStatus === 'scheduled' ? 'noMoreToday' : 'noneToday'}`),
    detail: { label: format.t(`outages.next.${tomorrowKey}`) },
  };
}

/** Returns `{icon, tone, title, detail}`. `gridOnline` is null unless telemetry is live. */
export function describeNextOutage(format, situation) {
  const { outages, nowMs } = situation;
  if (!outages) {
    return describeState(format, 'day.unknown', DAY_APPEARANCE.unknown);
  }
  if (!outages.region) {
    return describeState(format, 'next.noRegion', { icon: 'map-marker' });
  }
  if (outages.groupNeedsConfirmation) {
    return describeState(format, 'next.unconfirmed', { icon: 'map-marker-alert', tone: 'warning' });
  }
  if (Date.parse(outages.emergencyUntil) > nowMs) {
    return describeState(format, 'day.emergency', DAY_APPEARANCE.emergency);
  }
  const windows = listRemainingWindows(omitSwitchoverWindows(outages.windows), nowMs);
  if (isUnscheduledOutage(situation)) {
    return describeState(format, 'next.unscheduled', {
      icon: WINDOW_ICONS.planned,
      tone: 'warning',
    });
  }
  return windows.length > 0
    ? describeWindow(format, windows[0], situation)
    : describeEmptySchedule(format, situation);
}
