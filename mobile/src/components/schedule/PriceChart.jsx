import { getPriceRange, toUahPerKWh } from '@komora/domain/prices';
import { isSlotActive } from '@komora/domain/slots';
import { getOverlapMs, HOUR_MS, toRange } from '@komora/domain/time';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { ACTION_APPEARANCE, ACTION_CHART_COLORS } from '../../config/appearance';
import useColors from '../../hooks/useColors';
import useFormat from '../../hooks/useFormat';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import { createLinearScale, listRoundTicks } from '../../utils/chartScale';
import ChartSpan from '../charts/ChartSpan';
import HourAxis from '../charts/HourAxis';
import ScrubArea from '../charts/ScrubArea';
import ValueAxis from '../charts/ValueAxis';
import OutageBands from './OutageBands';

const HEIGHT = 164;
const PLOT = { left: 22, rightInset: 7, bandTop: 20, cursorTop: 38, top: 47, bottom: 142 };
const BAR_GAP = 2;
// Keeps the axis labels whole numbers on a day of very low prices.
const MIN_SCALE_UAH_PER_KWH = 4;

function movesEnergy(slot) {
  return slot.action !== 'idle' && (isSlotActive(slot) || slot.energyKWh > 0);
}

function PriceBar({ price, slots, scaleX, scaleY, isSelected }) {
  const colors = useColors();
  const range = getPriceRange(price);
  const getSharedMs = slot => getOverlapMs(toRange(slot), range);
  const [mainSlot] = slots
    .filter(slot => getSharedMs(slot) > 0 && movesEnergy(slot))
    .sort((first, second) => getSharedMs(second) - getSharedMs(first));
  const height = Math.max(2, PLOT.bottom - scaleY(toUahPerKWh(price)));
  return (
    <Rect
      x={scaleX(range.startMs) + BAR_GAP / 2}
      y={PLOT.bottom - height}
      width={scaleX(range.endMs) - scaleX(range.startMs) - BAR_GAP}
      height={height}
      rx={3}
      fill={colors[ACTION_CHART_COLORS[mainSlot?.action] ?? 'chartNeutral']}
      stroke={colors.text}
      strokeWidth={isSelected ? 1.5 : 0}
    />
  );
}

function PricePlot({ width, range, prices, slots, cursorMs, selectedStartMs }) {
  const colors = useColors();
  const { formatNumber } = useFormat();
  const right = width - PLOT.rightInset;
  const extent = { min: 0, max: Math.max(MIN_SCALE_UAH_PER_KWH, ...prices.map(toUahPerKWh)) };
  const scaleY = createLinearScale(extent, { start: PLOT.bottom, end: PLOT.top });
  const scaleX = createLinearScale(
    { min: range.startMs, max: range.endMs },
    { start: PLOT.left, end: right },
  );
  const ticks = listRoundTicks(extent, 4).map(tick => ({
    y: scaleY(tick),
    label: formatNumber(tick),
  }));

  return (
    <>
      <OutageBands range={range} scaleX={scaleX} top={PLOT.bandTop} bottom={PLOT.bottom} />
      <View>
        <Svg width={width} height={HEIGHT}>
          <ValueAxis ticks={ticks} left={PLOT.left} right={right} />
          {cursorMs !== null && (
            <Line
              x1={scaleX(cursorMs)}
              x2={scaleX(cursorMs)}
              y1={PLOT.cursorTop}
              y2={PLOT.bottom}
              stroke={colors.text}
              strokeDasharray="3 3"
            />
          )}
          {prices.map(price => (
            <PriceBar
              key={price.start}
              price={price}
              slots={slots}
              scaleX={scaleX}
              scaleY={scaleY}
              isSelected={Date.parse(price.start) === selectedStartMs}
            />
          ))}
          <HourAxis range={range} scaleX={scaleX} y={HEIGHT - 8} />
        </Svg>
      </View>
      {slots.map(slot => (
        <ChartSpan
          key={slot.id}
          period={slot}
          range={range}
          scaleX={scaleX}
          icon={ACTION_APPEARANCE[slot.action].icon}
          iconColor="card"
          background={movesEnergy(slot) ? ACTION_CHART_COLORS[slot.action] : 'outline'}
          style={styles.slot}
        />
      ))}
    </>
  );
}

/** The hourly `prices` of one day under its `slots`. `scrubProps` go to ScrubArea. */
export default function PriceChart({
  range,
  prices,
  slots,
  cursorMs,
  selectedStartMs,
  ...scrubProps
}) {
  const [width, handleLayout] = useLayoutWidth();
  return (
    <ScrubArea
      left={PLOT.left}
      right={width - PLOT.rightInset}
      itemCount={(range.endMs - range.startMs) / HOUR_MS}
      onLayout={handleLayout}
      style={styles.chart}
      {...scrubProps}
    >
      {width > 0 && (
        <PricePlot
          width={width}
          range={range}
          prices={prices}
          slots={slots}
          cursorMs={cursorMs}
          selectedStartMs={selectedStartMs}
        />
      )}
    </ScrubArea>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  slot: { height: 16, justifyContent: 'center', top: 0 },
});
