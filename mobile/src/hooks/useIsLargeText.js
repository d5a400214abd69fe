import { useWindowDimensions } from 'react-native';

// Below this width in units of scaled text, a long Ukrainian word no longer fits beside an icon.
const DEFAULT_MIN_SCALED_WIDTH = 270;

/** Returns whether the screen is narrower than `minScaledWidth` times the system font scale. */
export default function useIsLargeText(minScaledWidth = DEFAULT_MIN_SCALED_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minScaledWidth;
}
