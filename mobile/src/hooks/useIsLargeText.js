import { useWindowDimensions } from 'react-native';

// Below this width in units of scaled text, a long Ukrainian word no longer fits beside an icon.
const MIN_SCALED_WIDTH = 270;

/** Returns whether the system font scale calls for one column and no decorative icons. */
export default function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
