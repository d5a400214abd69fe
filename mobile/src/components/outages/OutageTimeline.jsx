import { listPlannedWindows } from '@komora/domain/outageWindows';
import { toRange } from '@komora/domain/time';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import { clampValue } from '../../utils/numbers';
import { WINDOW_ICONS } from '../../utils/outageText';
import ChartSpan from '../charts/ChartSpan';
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

function HatchedWindows({ windows, scaleX, width }) {
  const colors = useColors();
  const clipId = useId().replace(/\W/g, '');
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          {windows.map(toRange).map(({ startMs, endMs }) => (
            <Rect
              key={startMs}
              {...TRACK_FRAME}
              x={scaleX(startMs)}
              width={scaleX(endMs) - scaleX(startMs)}
              rx={6}
            />
          ))}
        </ClipPath>
      </Defs>
      <Path
        d={buildHatchPath(width)}
        clipPath={`url(#${clipId})`}
        stroke={colors.outline}
        strokeWidth={2.5}
      />
    </G>
  );
}

/** The range `day` as a bar: solid for planned windows, hatched for possible ones. */
export default function OutageTimeline({ day, windows, nowMs, trackColor, label }) {
  const colors = useColors();
  const [width, handleLayout] = useLayoutWidth();
  const scaleX = instantMs =>
    width * clampValue((instantMs - day.startMs) / (day.endMs - day.startMs), 0, 1);
  const scaleLabelX = instantMs => clampValue(scaleX(instantMs), AXIS.inset, width - AXIS.inset);
  const possibleWindows = windows.filter(({ kind }) => kind === 'possible');
  const markerStyle = {
    backgroundColor: colors.accent,
    borderColor: colors.card,
    left: scaleX(nowMs) - MARKER_WIDTH / 2,
  };

  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout}>
      <Svg width={width} height={HEIGHT + AXIS.height}>
        <Rect {...TRACK_FRAME} width={width} rx={9} fill={colors[trackColor]} />
        {possibleWindows.length > 0 && (
          <HatchedWindows windows={possibleWindows} scaleX={scaleX} width={width} />
        )}
        <HourAxis range={day} scaleX={scaleLabelX} y={AXIS.y} />
      </Svg>
      {listPlannedWindows(windows).map(window => (
        <ChartSpan
          key={window.start}
          period={window}
          range={day}
          scaleX={scaleX}
          icon={WINDOW_ICONS.planned}
          iconColor="card"
          background="chartOutage"
          style={styles.window}
        />
      ))}
      {nowMs >= day.startMs && <View style={[styles.marker, markerStyle]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { height: TRACK_HEIGHT, justifyContent: 'center', top: MARKER_OVERHANG },
  marker: {
    borderRadius: MARKER_WIDTH / 2,
    borderWidth: 1,
    height: HEIGHT,
    position: 'absolute',
    width: MARKER_WIDTH,
  },
});
