import { Path } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import useFormat from '../../hooks/useFormat';
import { buildBandPath, splitAtGaps } from '../../utils/chartPath';
import { createLinearScale } from '../../utils/chartScale';
import { POWER_FIELDS, summarizeSeries } from '../../utils/historySeries';
import { POWER_PANEL } from './timeSeriesLayout';
import ValueAxis from './ValueAxis';

const PEAK_OPACITY = 0.3;
const AREAS = [
  { field: POWER_FIELDS.max, limitValue: Math.max, color: 'chartCharge', opacity: PEAK_OPACITY },
  { field: POWER_FIELDS.min, limitValue: Math.min, color: 'chartDischarge', opacity: PEAK_OPACITY },
  { field: POWER_FIELDS.mean, limitValue: Math.max, color: 'chartCharge', opacity: 1 },
  { field: POWER_FIELDS.mean, limitValue: Math.min, color: 'chartDischarge', opacity: 1 },
];

/** Draws charging above the zero line and discharging below it, with each bucket's peak behind. */
export default function PowerPlot({ history, layout: { left, right, scaleX } }) {
  const colors = useColors();
  const { t, formatSignedNumber } = useFormat();
  const { min = 0, max = 0 } = summarizeSeries(history.points, POWER_FIELDS) ?? {};
  const limitKW = Math.ceil(Math.max(1, max, -min));
  const scaleY = createLinearScale(
    { min: -limitKW, max: limitKW },
    { start: POWER_PANEL.bottom, end: POWER_PANEL.top },
  );
  const ticks = [limitKW, 0, -limitKW].map(powerKW => ({
    y: scaleY(powerKW),
    label: powerKW === 0 ? t('common.units.kW') : formatSignedNumber(powerKW),
  }));
  const runs = splitAtGaps(history, POWER_FIELDS.mean);

  return (
    <>
      <ValueAxis ticks={ticks} left={left} right={right} />
      {AREAS.map(({ field, limitValue, color, opacity }) => (
        <Path
          key={`${field}:${color}`}
          d={buildBandPath(runs, {
            getX: point => scaleX(point.middleMs),
            getUpperY: point => scaleY(limitValue(0, point[field])),
            getLowerY: () => scaleY(0),
          })}
          fill={colors[color]}
          fillOpacity={opacity}
        />
      ))}
    </>
  );
}
