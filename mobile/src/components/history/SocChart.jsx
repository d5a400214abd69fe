import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import { listOutagePeriods, SOC_FIELDS } from '../../utils/historySeries';
import SeriesPlot from '../charts/SeriesPlot';
import TimeSeriesChart from '../charts/TimeSeriesChart';
import { POWER_PANEL, VALUE_PANEL } from '../charts/timeSeriesLayout';
import ValueAxis from '../charts/ValueAxis';

const SOC_EXTENT = { min: 0, max: 100 };
const SOC_TICKS_PCT = [0, 25, 50, 75, 100];
const MIN_OUTAGE_WIDTH = 1.5;
const OUTAGE_MARK = { y: VALUE_PANEL.bottom + 6, height: 6, rx: 2 };

/** A band behind both panels, with a mark between them in the colour of the outage timeline. */
function OutagePeriod({ startMs, endMs, scaleX }) {
  const colors = useColors();
  const x = scaleX(startMs);
  const width = Math.max(MIN_OUTAGE_WIDTH, scaleX(endMs) - x);
  const bandHeight = POWER_PANEL.bottom - VALUE_PANEL.top;
  return (
    <>
      <Rect x={x} y={VALUE_PANEL.top} width={width} height={bandHeight} fill={colors.tint} />
      <Rect x={x} width={width} {...OUTAGE_MARK} fill={colors.chartOutage} />
    </>
  );
}

function SocPlot({ history, layout }) {
  const { left, right, scaleX, scaleY } = layout;
  const ticks = SOC_TICKS_PCT.map(socPct => ({ y: scaleY(socPct), label: `${socPct}%` }));
  return (
    <>
      {listOutagePeriods(history).map(period => (
        <OutagePeriod key={period.startMs} {...period} scaleX={scaleX} />
      ))}
      <ValueAxis ticks={ticks} left={left} right={right} />
      <SeriesPlot history={history} fields={SOC_FIELDS} layout={layout} />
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
    legendEntry: { label: t('history.outage'), color: 'chartOutage' },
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
