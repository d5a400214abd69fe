import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import { clampValue } from '../../utils/numbers';

/** A decorative bar filled to `fraction` (0 to 1). `color` is a theme token. */
export default function ProgressBar({ fraction, color = 'primary' }) {
  const colors = useColors();
  const width = `${clampValue(fraction, 0, 1) * 100}%`;
  return (
    <View style={[styles.bar, { backgroundColor: colors.tint }]}>
      <View style={[styles.bar, { backgroundColor: colors[color], width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.pill, height: 6 },
});
