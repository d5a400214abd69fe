import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { sumField, summarizeSeries } from './historySeries';
import { capitalizeText, joinParts } from './text';

const MAX_INSTANT_BUCKET_MS = 5 * MINUTE_MS;

function listStatistics({ t, formatNumber }, { points, series }) {
  const summary = summarizeSeries(points, series.fields);
  return ['min', 'mean', 'max'].map(name => ({
    label: t(`history.statistics.${name}`),
    value: formatNumber(summary?.[name], series.digitCount),
    unit: t(`common.units.${series.unit}`),
  }));
}

function describeOutageTime({ t, formatDuration }, items) {
  const outageMs = sumField(items, 'outageSeconds') * SECOND_MS;
  return outageMs > 0 ? t('history.outageDuration', { duration: formatDuration(outageMs) }) : null;
}

/** Returns the ChartReadout props for the whole period of `history`. */
export function buildPeriodReadout(format, { history, series, isCurrent }) {
  const { t, formatTimestamp } = format;
  const period = isCurrent
    ? t(`history.periods.${history.range}`)
    : t('history.cachedAt', { time: formatTimestamp(history.endMs) });
  return {
    caption: joinParts(period, series.showsOutages && describeOutageTime(format, history.points)),
    statistics: listStatistics(format, { points: history.points, series }),
  };
}

function describeBucketTime({ formatDay, formatTime, formatTimeRange }, { startMs, endMs }) {
  const isInstant = endMs - startMs <= MAX_INSTANT_BUCKET_MS;
  const time = isInstant ? formatTime(startMs) : formatTimeRange(startMs, endMs);
  return capitalizeText(`${formatDay(startMs)}, ${time}`);
}

/** Returns the ChartReadout props for one selected bucket, which may lie in a gap. */
export function buildBucketReadout(format, { bucket, series }) {
  const { t, formatSignedNumber } = format;
  const { point } = bucket;
  const detail = point
    ? `${formatSignedNumber(point.powerKW, 1)} ${t('common.units.kW')}`
    : t('history.noData');
  const outageSymbol = { icon: 'transmission-tower-off', label: t('history.gridOff') };
  return {
    caption: joinParts(describeBucketTime(format, bucket), detail),
    symbol: point?.outageSeconds > 0 ? outageSymbol : null,
    statistics: listStatistics(format, { points: point ? [point] : [], series }),
  };
}

/** Returns the ChartReadout props for the totals of `days`, which `period` names. */
export function buildEnergyReadout(format, { period, days }) {
  const { t, formatNumber } = format;
  return {
    caption: joinParts(period, describeOutageTime(format, days)),
    statistics: ['charged', 'discharged'].map(name => ({
      label: t(`history.energy.${name}`),
      value: formatNumber(days.length > 0 ? sumField(days, `${name}KWh`) : null, 1),
      unit: t('common.units.kWh'),
    })),
  };
}

/** Returns the text of a readout as one sentence for screen readers. */
export function describeReadout({ caption, symbol, statistics }) {
  const parts = statistics.map(({ label, value, unit }) => `${label} ${value} ${unit}`);
  return `${joinParts(caption, symbol?.label)}: ${parts.join(', ')}`;
}
