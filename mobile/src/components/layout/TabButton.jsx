import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import useSpringValue from '../../hooks/useSpringValue';
import Icon from '../common/Icon';
import Typography from '../common/Typography';

const SELECTED_ICON_OFFSET = -12;
// The longest label, «Сповіщення», needs this width at the regular size.
const REGULAR_LABEL_MIN_WIDTH = 74;

export default function TabButton({ label, icon, Badge, width, selected, onPress }) {
  const iconOffset = useSpringValue(selected ? SELECTED_ICON_OFFSET : 0);
  const iconOffsetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: iconOffset.get() }] }),
    [iconOffset],
  );
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed, { width }]}
    >
      <Animated.View style={iconOffsetStyle}>
        <Icon name={icon} size={24} color={selected ? 'onPrimary' : 'muted'} />
        {Badge && !selected && <Badge />}
      </Animated.View>
      <Typography
        variant="tabLabel"
        weight={selected ? 'bold' : 'medium'}
        color={selected ? 'primary' : 'muted'}
        numberOfLines={1}
        style={width < REGULAR_LABEL_MIN_WIDTH && styles.narrowLabel}
      >
        {label}
      </Typography>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: { alignItems: 'center', gap: 6, paddingBottom: 6, paddingTop: 14 },
  pressed: { opacity: 0.6 },
  narrowLabel: { fontSize: 10, letterSpacing: -0.3 },
});
