import { useEffect } from 'react';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING_CONFIG } from '../config/theme';

/** Returns a shared value that follows `target` on the UI thread; it jumps under reduced motion. */
export default function useSpringValue(target) {
  const sharedValue = useSharedValue(target);
  useEffect(() => {
    sharedValue.set(withSpring(target, SPRING_CONFIG));
  }, [sharedValue, target]);
  return sharedValue;
}
