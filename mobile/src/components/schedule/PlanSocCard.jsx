import { ceilToQuarterHour, QUARTER_HOUR_MS } from '@komora/domain/slots';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import useFormat from '../../hooks/useFormat';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import { createLinearScale } from '../../utils/chartScale';
import HourAxis from '../charts/HourAxis';
import ScrubArea from '../charts/ScrubArea';
import ValueAxis from '../charts/ValueAxis';
import Card from '../common/Card';
import ChartFigures from './ChartFigures';
import OutageBands from './OutageBands';

const HEIGHT = 164;
const PLOT = { left: 28, rightInset: 7, top: 20, bottom: 142 };
const scaleY = createLinearScale({ min: 0, max: 100 }, { start: PLOT.bottom, end: PLOT.top });
const TICKS = [0, 50, 100].map(socPct => ({ y: scaleY(socPct), label: String(socPct) }));

function interpolatePoint(points, timeMs) {
  const nextIndex = points.findIndex((point, index) => index > 0 && point.timeMs >= timeMs);
  const [previous, next] = points.slice(nextIndex - 1);
  const scaleSoc = createLinearScale(
    { min: previous.timeMs, max: next.timeMs },
    { start: previous.socPct, end: next.socPct },
  );
  return { timeMs, socPct: scaleSoc(timeMs) };
}

function SocPlot({ width, range, points, cursor }) {
  const colors = useColors();
  const right = width - PLOT.rightInset;
  const timeExtent = { min: range.startMs, max: range.endMs };
  const scaleX = createLinearScale(timeExtent, { start: PLOT.left, end: right });
  const line = points.map(({ timeMs, socPct }) => `${scaleX(timeMs)},${scaleY(socPct)}`).join(' ');
  return (
    <>
      <OutageBands range={range} scaleX={scaleX} top={0} bottom={PLOT.bottom} />
      <View>
        <Svg width={width} height={HEIGHT}>
          <ValueAxis ticks={TICKS} left={PLOT.left} right={right} />
          <Polygon
            points={`${PLOT.left},${PLOT.bottom} ${line} ${right},${PLOT.bottom}`}
            fill={colors.accent}
            fillOpacity={0.14}
          />
          <Polyline
            points={line}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle
            cx={scaleX(cursor.timeMs)}
            cy={scaleY(cursor.socPct)}
            r={5}
            fill={colors.accent}
            stroke={colors.card}
            strokeWidth={2}
          />
          <HourAxis range={range} scaleX={scaleX} y={HEIGHT - 8} />
        </Svg>
      </View>
    </>
  );
}

/** The plan's saving and its SOC curve, which can be scrubbed in quarter hours. */
export default function PlanSocCard({ plan }) {
  const { t, formatDateTime, formatNumber, formatPercent } = useFormat();
  const [width, handleLayout] = useLayoutWidth();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const points = plan.socCurve.map(({ ts, socPct }) => ({ timeMs: Date.parse(ts), socPct }));
  const range = { startMs: points[0].timeMs, endMs: points[points.length - 1].timeMs };
  const firstQuarterMs = ceilToQuarterHour(range.startMs);
  const lowestPoint = points.reduce((lowest, point) =>
    point.socPct < lowest.socPct ? point : lowest,
  );
  const hasSelection = selectedIndex !== null;
  const cursor = hasSelection
    ? interpolatePoint(points, firstQuarterMs + selectedIndex * QUARTER_HOUR_MS)
    : lowestPoint;
  const label = hasSelection ? formatDateTime(cursor.timeMs) : t('schedule.plan.lowestSoc');

  return (
    <Card>
      <ChartFigures
        savingUah={plan.savingUah}
        label={label}
        value={formatNumber(cursor.socPct)}
        unit={t('common.units.percent')}
      />
      <ScrubArea
        left={PLOT.left}
        right={width - PLOT.rightInset}
        itemCount={(range.endMs - firstQuarterMs) / QUARTER_HOUR_MS + 1}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        label={t('schedule.plan.socChart')}
        valueText={`${label}: ${formatPercent(cursor.socPct)}`}
        onLayout={handleLayout}
        style={styles.chart}
      >
        {width > 0 && <SocPlot width={width} range={range} points={points} cursor={cursor} />}
      </ScrubArea>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
