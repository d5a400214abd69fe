import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING_CONFIG } from '../../config/theme';

const PRESSED_SCALE = 0.96;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A Pressable that shrinks while it is pressed. */
export default function PressableSurface({ role = 'button', style, ...pressableProps }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
