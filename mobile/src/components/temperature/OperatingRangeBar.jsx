import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Rect } from 'react-native-svg';
import { TEMPERATURE_APPEARANCE } from '../../config/temperatureAppearance';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import useFormat from '../../hooks/useFormat';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import useSpringValue from '../../hooks/useSpringValue';
import { clampValue } from '../../utils/numbers';
import { getRangePosition, layOutZones } from '../../utils/temperatureScale';
import { formatAxisLevel, formatLevel } from '../../utils/temperatureText';
import ChartLabel from '../charts/ChartLabel';

const HEIGHT = 40;
const MARKER_SIZE = 22;
const BAR_HEIGHT = 10;
const ZONE_GAP = 3;
const LABEL_Y = 33;

function RangeMarker({ left, color }) {
  const colors = useColors();
  const translateX = useSpringValue(left);
  const positionStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: translateX.get() }] }),
    [translateX],
  );
  const colorStyle = { backgroundColor: colors.card, borderColor: colors[color] };
  return <Animated.View style={[styles.marker, colorStyle, positionStyle]} />;
}

/** Marks `tempC`, unless it is null, on the zones from too cold to too hot. */
export default function OperatingRangeBar({ tempC, thresholds, isLive }) {
  const colors = useColors();
  const format = useFormat();
  const [width, handleLayout] = useLayoutWidth();
  const zones = layOutZones(thresholds);
  const isColored = isLive && tempC !== null;
  const markerLeft = getRangePosition(zones, tempC) * width - MARKER_SIZE / 2;
  const label = format.t('temperature.normalRange', {
    min: formatLevel(format, thresholds.chargeDerated.trigger),
    max: formatLevel(format, thresholds.highWarning.trigger),
  });

  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout} style={styles.bar}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {zones.map(({ status, minC, start, end }) => (
            <G key={status}>
              <Rect
                x={start * (width + ZONE_GAP)}
                y={(MARKER_SIZE - BAR_HEIGHT) / 2}
                width={(end - start) * (width + ZONE_GAP) - ZONE_GAP}
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={colors[isColored ? TEMPERATURE_APPEARANCE[status].color : 'divider']}
              />
              {start > 0 && (
                <ChartLabel x={start * width} y={LABEL_Y}>
                  {formatAxisLevel(format, minC)}
                </ChartLabel>
              )}
            </G>
          ))}
        </Svg>
      )}
      {width > 0 && tempC !== null && (
        <RangeMarker
          left={clampValue(markerLeft, 0, width - MARKER_SIZE)}
          color={isLive ? 'text' : 'muted'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT },
  marker: {
    borderRadius: RADII.pill,
    borderWidth: 5,
    height: MARKER_SIZE,
    position: 'absolute',
    width: MARKER_SIZE,
  },
});
