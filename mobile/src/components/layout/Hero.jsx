import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';

/** The navy surface that starts under the status bar. `fullScreen` extends it to the bottom edge. */
export default function Hero({ fullScreen = false, style, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const circleStyle = [styles.circle, { backgroundColor: colors.heroCircle }];
  const frameStyle = fullScreen ? { flex: 1, paddingBottom: insets.bottom } : styles.roundCorners;
  return (
    <View
      style={[
        styles.hero,
        frameStyle,
        { backgroundColor: colors.hero, paddingTop: insets.top },
        style,
      ]}
    >
      <View style={[circleStyle, styles.topCircle]} />
      <View style={[circleStyle, styles.bottomCircle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden' },
  roundCorners: { borderBottomLeftRadius: RADII.hero, borderBottomRightRadius: RADII.hero },
  circle: { borderRadius: RADII.pill, position: 'absolute' },
  topCircle: { height: 240, right: -70, top: -110, width: 240 },
  bottomCircle: { bottom: -80, height: 170, left: -60, width: 170 },
});
