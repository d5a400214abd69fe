import { DAY_MS } from '@komora/domain/time';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import { splitAtGaps } from '../../utils/chartPath';
import { listOutagePeriods, mergePoints, SOC_FIELDS } from '../../utils/historySeries';
import SeriesPlot from '../charts/SeriesPlot';
import TimeSeriesChart from '../charts/TimeSeriesChart';
import { POWER_PANEL, VALUE_PANEL } from '../charts/timeSeriesLayout';
import ValueAxis from '../charts/ValueAxis';

const SOC_EXTENT = { min: 0, max: 100 };
const SOC_TICKS_PCT = [0, 25, 50, 75, 100];
const OUTAGE_OPACITY = 0.16;
const MIN_OUTAGE_WIDTH = 1.5;

/** A month of charge cycles is too dense to read, so it is drawn as daily ranges and means. */
function listSocRuns(history) {
  const maxGroupSize = history.range === '30d' ? DAY_MS / history.bucketMs : 1;
  return splitAtGaps(history, SOC_FIELDS.mean).map(run =>
    mergePoints(run, SOC_FIELDS, maxGroupSize),
  );
}

function SocPlot({ history, layout }) {
  const colors = useColors();
  const { left, right, scaleX, scaleY } = layout;
  const ticks = SOC_TICKS_PCT.map(socPct => ({ y: scaleY(socPct), label: `${socPct}%` }));
  return (
    <>
      {listOutagePeriods(history).map(({ startMs, endMs }) => (
        <Rect
          key={startMs}
          x={scaleX(startMs)}
          y={VALUE_PANEL.top}
          width={Math.max(MIN_OUTAGE_WIDTH, scaleX(endMs) - scaleX(startMs))}
          height={POWER_PANEL.bottom - VALUE_PANEL.top}
          fill={colors.chartOutage}
          fillOpacity={OUTAGE_OPACITY}
        />
      ))}
      <ValueAxis ticks={ticks} left={left} right={right} />
      <SeriesPlot runs={listSocRuns(history)} fields={SOC_FIELDS} layout={layout} />
    </>
  );
}

export default function SocChart({ history, isCurrent }) {
  const { t } = useTranslation();
  const series = {
    name: t('history.socChartLabel'),
    fields: SOC_FIELDS,
    unit: 'percent',
    digitCount: 0,
    showsOutages: true,
    legendEntry: { label: t('history.outage'), color: 'chartOutage', opacity: OUTAGE_OPACITY },
  };
  return (
    <TimeSeriesChart
      history={history}
      isCurrent={isCurrent}
      series={series}
      extent={SOC_EXTENT}
      ValuePlot={SocPlot}
    />
  );
}
