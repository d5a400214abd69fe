import { listRecentDates } from '@komora/domain/history';
import { QUARTER_HOUR_MS } from '@komora/domain/slots';
import { toInstantMs } from '@komora/domain/time';

const TICK_HOURS = [0, 6, 12, 18];
// Days before today that get a label, chosen to keep clear of the label at the end of the axis.
const TICK_DAY_OFFSETS = { '7d': [6, 4, 2], '30d': [28, 21, 14, 7] };

function listClockTimesMs({ range, startMs, endMs }, timezone) {
  if (range === '1h') {
    const firstMs = Math.ceil(startMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
    return [0, 1, 2, 3].map(index => firstMs + index * QUARTER_HOUR_MS);
  }
  return listRecentDates(2, endMs, timezone)
    .flatMap(date => TICK_HOURS.map(hour => toInstantMs(date, hour * 60, timezone)))
    .filter(timeMs => timeMs >= startMs && timeMs <= endMs);
}

/** Lists the `{timeMs, label}` ticks of a history period, at round times of the site's clock. */
export function listTimeTicks(history, { timezone, formatDayMonth, formatTime }) {
  const dayOffsets = TICK_DAY_OFFSETS[history.range];
  if (!dayOffsets) {
    return listClockTimesMs(history, timezone).map(timeMs => ({
      timeMs,
      label: formatTime(timeMs),
    }));
  }
  const dates = listRecentDates(dayOffsets[0] + 1, history.endMs, timezone).reverse();
  return dayOffsets.map(offset => ({
    timeMs: toInstantMs(dates[offset], 0, timezone),
    label: formatDayMonth(dates[offset]),
  }));
}
