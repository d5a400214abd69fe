import { getTemperatureStatus, listTemperatureZones } from '@komora/domain/temperature';
import { Circle, Rect } from 'react-native-svg';
import { TONES } from '../../config/palette';
import { TEMPERATURE_APPEARANCE } from '../../config/temperatureAppearance';
import useColors from '../../hooks/useColors';
import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import { summarizeSeries, TEMPERATURE_FIELDS } from '../../utils/historySeries';
import { listTemperatureTicks } from '../../utils/temperatureScale';
import SeriesPlot from '../charts/SeriesPlot';
import ValueAxis from '../charts/ValueAxis';

function ZoneArea({ zone, layout: { left, right, extent, scaleY } }) {
  const colors = useColors();
  const { tone, opacity } = TEMPERATURE_APPEARANCE[zone.status];
  const top = scaleY(Math.min(zone.maxC, extent.max));
  const bottom = scaleY(Math.max(zone.minC, extent.min));
  return (
    <Rect
      x={left}
      y={top}
      width={right - left}
      height={bottom - top}
      fill={colors[TONES[tone].background]}
      fillOpacity={Math.sqrt(opacity)}
    />
  );
}

/** Marks an extreme that lies outside the normal zone, however short it was. */
function ExtremeMarker({ point, tempC, thresholds, layout: { scaleX, scaleY } }) {
  const colors = useColors();
  const status = getTemperatureStatus({ tempC }, thresholds);
  if (status === 'normal') {
    return null;
  }
  return (
    <Circle
      cx={scaleX(point.middleMs)}
      cy={scaleY(tempC)}
      r={4.5}
      fill={colors[TEMPERATURE_APPEARANCE[status].color]}
      stroke={colors.card}
      strokeWidth={1.5}
    />
  );
}

/** The upper panel of the temperature chart: zones, axis, series and extremes. */
export default function TemperaturePlot({ history, layout }) {
  const { formatNumber } = useFormat();
  const { temperatureThresholds: thresholds } = useSite();
  const { left, right, extent, scaleY } = layout;
  const summary = summarizeSeries(history.points, TEMPERATURE_FIELDS);
  const zones = listTemperatureZones(thresholds).filter(
    zone => zone.status !== 'normal' && zone.maxC > extent.min && zone.minC < extent.max,
  );
  const ticks = listTemperatureTicks(extent, thresholds).map(tempC => ({
    y: scaleY(tempC),
    label: `${formatNumber(tempC)}°`,
  }));
  const markerProps = { thresholds, layout };

  return (
    <>
      {zones.map(zone => (
        <ZoneArea key={zone.status} zone={zone} layout={layout} />
      ))}
      <ValueAxis ticks={ticks} left={left} right={right} />
      <SeriesPlot history={history} fields={TEMPERATURE_FIELDS} layout={layout} />
      {summary && <ExtremeMarker point={summary.minPoint} tempC={summary.min} {...markerProps} />}
      {summary && <ExtremeMarker point={summary.maxPoint} tempC={summary.max} {...markerProps} />}
    </>
  );
}
