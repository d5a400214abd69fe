import { MINUTE_MS } from '@komora/domain/time';
import { array, object, string } from 'yup';
import {
  ALARM_GUIDES,
  CRITICAL_ICON,
  SEVERITY_TONES,
  UNKNOWN_ALARM_GUIDE,
} from '../config/alarmGuides';

const instant = string().datetime({ allowOffset: true });

// The server stores a gateway's params unchecked, and the time formatters throw on a non-instant.
const timeParamsSchema = object({
  start: instant,
  end: instant,
  lastSeenAt: instant,
  windows: array(object({ start: instant.required(), end: instant.required() })),
});

/** Returns the suffix of the text variant that fits `params`, for i18next's `context`. */
function getTextContext(params) {
  if (params.windows?.length === 0) {
    return 'cancelled';
  }
  if (params.gridOnline === false) {
    return 'outage';
  }
  return params.socPct === null ? 'unknownCharge' : params.action;
}

function formatParams(params, format) {
  const { t, formatPercent, formatPower, formatTemperature, formatTimeRange } = format;
  return {
    context: getTextContext(params),
    // Rounding 19.6 up would read "fell to 20 %, below 20 %".
    charge: formatPercent(Math.floor(params.socPct)),
    threshold: formatPercent(params.thresholdPct),
    temperature: formatTemperature(params.tempC),
    spread: formatTemperature(params.spreadC),
    rise: formatTemperature(params.rateCPerMin),
    power: formatPower(Math.abs(params.powerKW)),
    limit: formatPower(params.limitKW),
    energy: format.formatEnergy(params.energyKWh),
    duration: format.formatDuration(Math.max(1, params.durationMin) * MINUTE_MS),
    lastSeen: params.lastSeenAt && format.formatTimestamp(params.lastSeenAt),
    date: params.date && format.formatDate(params.date),
    period: params.start && params.end && formatTimeRange(params.start, params.end),
    windows: params.windows?.map(({ start, end }) => formatTimeRange(start, end)).join(', '),
    reason:
      params.action && t([`schedule.slotReasons.${params.reason}`, 'schedule.slotReasons.UNKNOWN']),
  };
}

/** Returns 'active', 'ended', or 'event' for an alarm without duration. */
export function getAlarmPhase({ ts, clearedAt }) {
  if (!clearedAt) {
    return 'active';
  }
  return clearedAt === ts ? 'event' : 'ended';
}

/** Returns the alarm's texts and appearance. An unknown code gets those of its source. */
export function describeAlarm({ code, source, severity, params }, format) {
  const { t } = format;
  const { icon, steps } = ALARM_GUIDES[code] ?? UNKNOWN_ALARM_GUIDE;
  const keyPrefix = ALARM_GUIDES[code] ? `alarmCodes.${code}` : `alarmCodes.unknown.${source}`;
  const values = formatParams(
    timeParamsSchema.isValidSync(params, { strict: true }) ? params : {},
    format,
  );
  return {
    icon: severity === 'critical' ? CRITICAL_ICON : icon,
    tone: SEVERITY_TONES[severity],
    title: t(`${keyPrefix}.title`, values),
    description: t(`${keyPrefix}.description`, values),
    summary: t(`${keyPrefix}.summary`, { ...values, defaultValue: '' }),
    steps: steps.map(step => t(`alarmCodes.steps.${step}`)),
  };
}
