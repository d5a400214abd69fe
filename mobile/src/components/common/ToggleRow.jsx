import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import useSpringValue from '../../hooks/useSpringValue';
import ListRow from './ListRow';

const THUMB_TRAVEL = 20;

function ToggleIndicator({ value }) {
  const colors = useColors();
  const offset = useSpringValue(value ? THUMB_TRAVEL : 0);
  const offsetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: offset.get() }] }),
    [offset],
  );
  return (
    <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.divider }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: value ? colors.onPrimary : colors.muted },
          offsetStyle,
        ]}
      />
    </View>
  );
}

/** A ListRow that is one switch, so the whole row is the touch target. */
export default function ToggleRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={<ToggleIndicator value={value} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, padding: 3, width: 50 },
  thumb: { borderRadius: RADII.pill, height: 24, width: 24 },
});
