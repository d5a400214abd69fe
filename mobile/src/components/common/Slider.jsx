import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import { clampValue, snapToStep } from '../../utils/numbers';
import ProgressBar from './ProgressBar';
import Typography from './Typography';

const THUMB_SIZE = 26;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** `valueText` is the formatted value, shown opposite `label` and read by screen readers. */
export default function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step = 1,
  onChange,
  disabled = false,
}) {
  const colors = useColors();
  const [width, handleLayout] = useLayoutWidth();
  const travelWidth = Math.max(1, width - THUMB_SIZE);
  const fraction = clampValue((value - min) / (max - min), 0, 1);

  function changeValue(rawValue) {
    const nextValue = snapToStep(rawValue, { min, max, step });
    if (!disabled && nextValue !== value) {
      onChange(nextValue);
    }
  }

  function handleTouch({ x }) {
    changeValue(min + ((x - THUMB_SIZE / 2) / travelWidth) * (max - min));
  }

  function handleAccessibilityAction({ nativeEvent }) {
    changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step);
  }

  // A vertical drag fails the pan, so scrolling across a slider never changes its value.
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .activeOffsetX([-4, 4])
    .failOffsetY([-10, 10])
    .onStart(handleTouch)
    .onUpdate(handleTouch);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDistance(10)
    .onStart(handleTouch);

  return (
    <View style={disabled && styles.disabled}>
      <View aria-hidden style={styles.header}>
        <Typography color="muted" style={styles.label}>
          {label}
        </Typography>
        <Typography weight="semibold" numeric>
          {valueText}
        </Typography>
      </View>
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-disabled={disabled}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={handleLayout}
          style={styles.touchArea}
        >
          <ProgressBar fraction={fraction} />
          <View
            style={[
              styles.thumb,
              {
                backgroundColor: colors.card,
                borderColor: colors.primary,
                left: fraction * travelWidth,
              },
            ]}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  label: { flexShrink: 1 },
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center', marginBottom: -8, marginTop: -4 },
  thumb: {
    borderRadius: RADII.pill,
    borderWidth: 6,
    height: THUMB_SIZE,
    position: 'absolute',
    width: THUMB_SIZE,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
