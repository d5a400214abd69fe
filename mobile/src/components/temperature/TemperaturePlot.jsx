import { getTemperatureStatus, listTemperatureZones } from '@komora/domain/temperature';
import { Circle, Rect } from 'react-native-svg';
import { TONES } from '../../config/palette';
import { TEMPERATURE_APPEARANCE } from '../../config/temperatureAppearance';
import useColors from '../../hooks/useColors';
import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import { summarizeSeries, TEMPERATURE_FIELDS } from '../../utils/historySeries';
import { listTemperatureTicks } from '../../utils/temperatureScale';
import { formatAxisLevel } from '../../utils/temperatureText';
import SeriesPlot from '../charts/SeriesPlot';
import ValueAxis from '../charts/ValueAxis';

// Separates the two cold zones, which share a tone.
const COOL_ZONE_OPACITY = 0.45;

function ZoneArea({ zone, layout: { left, right, extent, scaleY } }) {
  const colors = useColors();
  const { tone } = TEMPERATURE_APPEARANCE[zone.status];
  const top = scaleY(Math.min(zone.maxC, extent.max));
  const bottom = scaleY(Math.max(zone.minC, extent.min));
  return (
    <Rect
      x={left}
      y={top}
      width={right - left}
      height={bottom - top}
      fill={colors[TONES[tone].background]}
      fillOpacity={zone.status === 'cool' ? COOL_ZONE_OPACITY : 1}
    />
  );
}

/** Lists the last reading, and each extreme, however short, in another abnormal zone. */
function listMarkers(points, thresholds) {
  if (points.length === 0) {
    return [];
  }
  const { min, minPoint, max, maxPoint } = summarizeSeries(points, TEMPERATURE_FIELDS);
  const lastPoint = points[points.length - 1];
  const lastReading = { cellTempMinC: lastPoint.tempMinC, cellTempMaxC: lastPoint.tempMaxC };
  const buildMarker = (point, tempC, reading = { tempC }) => ({
    point,
    tempC,
    status: getTemperatureStatus(reading, thresholds),
  });
  const lastMarker = buildMarker(lastPoint, lastPoint.tempC, lastReading);
  const extremeMarkers = [buildMarker(minPoint, min), buildMarker(maxPoint, max)].filter(
    ({ status }) => status !== 'normal' && status !== lastMarker.status,
  );
  return [...extremeMarkers, lastMarker];
}

/** The upper panel of the temperature chart: zones, axis, series and markers. */
export default function TemperaturePlot({ history, layout }) {
  const colors = useColors();
  const format = useFormat();
  const { temperatureThresholds: thresholds } = useSite();
  const { left, right, extent, scaleX, scaleY } = layout;
  const measuredPoints = history.points.filter(point => point.tempC !== null);
  const zones = listTemperatureZones(thresholds).filter(
    zone => zone.status !== 'normal' && zone.maxC > extent.min && zone.minC < extent.max,
  );
  const ticks = listTemperatureTicks(extent, thresholds).map(tempC => ({
    y: scaleY(tempC),
    label: formatAxisLevel(format, tempC),
  }));
  // The 30-day line shows daily means, so an ordinary last reading would float beside it.
  const markers = listMarkers(measuredPoints, thresholds).filter(
    ({ status }) => history.range !== '30d' || status !== 'normal',
  );

  return (
    <>
      {zones.map(zone => (
        <ZoneArea key={zone.status} zone={zone} layout={layout} />
      ))}
      <ValueAxis ticks={ticks} left={left} right={right} />
      <SeriesPlot history={history} fields={TEMPERATURE_FIELDS} layout={layout} />
      {markers.map(({ point, tempC, status }, index) => (
        <Circle
          key={index}
          cx={scaleX(point.middleMs)}
          cy={scaleY(tempC)}
          r={5}
          fill={colors[TEMPERATURE_APPEARANCE[status].color]}
          stroke={colors.card}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
}
