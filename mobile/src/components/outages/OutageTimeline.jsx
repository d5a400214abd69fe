import { toRange } from '@komora/domain/time';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import { clampValue } from '../../utils/numbers';
import HourAxis from '../charts/HourAxis';

const TRACK_HEIGHT = 30;
const MARKER_OVERHANG = 4;
const MARKER_WIDTH = 5;
const HEIGHT = TRACK_HEIGHT + 2 * MARKER_OVERHANG;
const TRACK_FRAME = { y: MARKER_OVERHANG, height: TRACK_HEIGHT };
const HATCH_SPACING = 8;
const AXIS = { y: HEIGHT + 11, height: 18, inset: 8 };

function buildHatchPath(width) {
  const lineCount = Math.ceil((width + HEIGHT) / HATCH_SPACING);
  return Array.from(
    { length: lineCount },
    (_, index) => `M${index * HATCH_SPACING} 0l${-HEIGHT} ${HEIGHT}`,
  ).join('');
}

/** The range `day` as a bar: solid for planned windows, hatched for possible ones. `label` describes it. */
export default function OutageTimeline({ day, windows, nowMs, trackColor, label }) {
  const colors = useColors();
  const clipId = useId().replace(/\W/g, '');
  const [width, handleLayout] = useLayoutWidth();
  const toX = instantMs =>
    width * clampValue((instantMs - day.startMs) / (day.endMs - day.startMs), 0, 1);

  function renderWindows(kind) {
    return windows
      .filter(window => window.kind === kind)
      .map(toRange)
      .map(({ startMs, endMs }) => (
        <Rect
          key={startMs}
          {...TRACK_FRAME}
          x={toX(startMs)}
          width={toX(endMs) - toX(startMs)}
          rx={Math.min(7, (toX(endMs) - toX(startMs)) / 3)}
          fill={colors.chartOutage}
        />
      ));
  }

  const possibleWindows = renderWindows('possible');
  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout}>
      <Svg width={width} height={HEIGHT + AXIS.height}>
        <Rect {...TRACK_FRAME} width={width} rx={9} fill={colors[trackColor]} />
        {possibleWindows.length > 0 && (
          <G>
            <Defs>
              <ClipPath id={clipId}>{possibleWindows}</ClipPath>
            </Defs>
            <Path
              d={buildHatchPath(width)}
              clipPath={`url(#${clipId})`}
              stroke={colors.outline}
              strokeWidth={2.5}
            />
          </G>
        )}
        {renderWindows('planned')}
        {nowMs >= day.startMs && (
          <Rect
            x={clampValue(toX(nowMs) - MARKER_WIDTH / 2, 0, width - MARKER_WIDTH)}
            width={MARKER_WIDTH}
            height={HEIGHT}
            rx={MARKER_WIDTH / 2}
            fill={colors.accent}
            stroke={colors.card}
            strokeWidth={1.5}
          />
        )}
        <HourAxis
          range={day}
          scaleX={instantMs => clampValue(toX(instantMs), AXIS.inset, width - AXIS.inset)}
          y={AXIS.y}
        />
      </Svg>
    </View>
  );
}
