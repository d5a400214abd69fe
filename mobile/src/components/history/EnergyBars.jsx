import Svg, { G, Rect } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import useFormat from '../../hooks/useFormat';
import { createLinearScale, listRoundTicks } from '../../utils/chartScale';
import ChartLabel from '../charts/ChartLabel';
import ValueAxis from '../charts/ValueAxis';

export const ENERGY_CHART = { left: 28, top: 8, bottom: 132, labelY: 146, height: 154 };

const MIN_EXTENT_KWH = 4;
const BAR_WIDTH_SHARE = 0.34;
const UNSELECTED_OPACITY = 0.3;
const BARS = [
  { field: 'chargedKWh', color: 'chartCharge', offsetShare: 0.13 },
  { field: 'dischargedKWh', color: 'chartDischarge', offsetShare: 0.53 },
];

/** Draws energy in and out for each of `dates`. A date that `days` lacks stays empty. */
export default function EnergyBars({ dates, days, selectedDate, width }) {
  const colors = useColors();
  const { formatDayMonth, formatNumber } = useFormat();
  const { left, top, bottom, labelY, height } = ENERGY_CHART;
  const energiesKWh = days.flatMap(day => [day.chargedKWh, day.dischargedKWh]);
  const extent = { min: 0, max: Math.max(MIN_EXTENT_KWH, ...energiesKWh) };
  const scaleY = createLinearScale(extent, { start: bottom, end: top });
  const ticks = listRoundTicks(extent, 4).map(energyKWh => ({
    y: scaleY(energyKWh),
    label: formatNumber(energyKWh),
  }));
  const columnWidth = (width - left) / dates.length;
  const getX = (date, share) => left + (dates.indexOf(date) + share) * columnWidth;
  const labelStep = dates.length > 7 ? 7 : 2;
  const labelledDates = dates.filter((_, index) => index % labelStep === Math.floor(labelStep / 2));

  return (
    <Svg width={width} height={height}>
      <ValueAxis ticks={ticks} left={left} right={width} />
      {days.map(day => (
        <G
          key={day.date}
          fillOpacity={(selectedDate ?? day.date) === day.date ? 1 : UNSELECTED_OPACITY}
        >
          {BARS.map(({ field, color, offsetShare }) => (
            <Rect
              key={field}
              x={getX(day.date, offsetShare)}
              y={scaleY(day[field])}
              width={BAR_WIDTH_SHARE * columnWidth}
              height={bottom - scaleY(day[field])}
              rx={columnWidth / 10}
              fill={colors[color]}
            />
          ))}
        </G>
      ))}
      {labelledDates.map(date => (
        <ChartLabel key={date} x={getX(date, 0.5)} y={labelY}>
          {formatDayMonth(date)}
        </ChartLabel>
      ))}
    </Svg>
  );
}
