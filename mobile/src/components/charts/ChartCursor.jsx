import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import { POWER_PANEL, VALUE_PANEL } from './timeSeriesLayout';

const MARKER_SIZE = 14;

/** A line through both panels at `timeMs`, with a marker at `value` unless that is null. */
export default function ChartCursor({ layout, timeMs, value }) {
  const colors = useColors();
  const left = layout.scaleX(timeMs);
  const markerColors = { backgroundColor: colors.card, borderColor: colors.accent };
  return (
    <>
      <View style={[styles.line, { backgroundColor: colors.text, left }]} />
      {value !== null && (
        <View style={[styles.marker, markerColors, { left, top: layout.scaleY(value) }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    height: POWER_PANEL.bottom - VALUE_PANEL.top,
    marginLeft: -0.5,
    position: 'absolute',
    top: VALUE_PANEL.top,
    width: 1,
  },
  marker: {
    borderRadius: RADII.pill,
    borderWidth: 3.5,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
    position: 'absolute',
    width: MARKER_SIZE,
  },
});
