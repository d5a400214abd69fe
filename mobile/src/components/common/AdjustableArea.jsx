import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACTIVATION_DISTANCE = 6;
const FAILURE_DISTANCE = 8;

/**
 * Reports a tap or a horizontal drag as `onTouch(x)`, and a screen reader's swipe as `onStep(1)` or
 * `onStep(-1)`. A vertical drag is left to the scroll view.
 */
export default function AdjustableArea({
  label,
  valueText,
  disabled = false,
  onTouch,
  onStep,
  ...viewProps
}) {
  const handleTouch = event => onTouch(event.x);
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-FAILURE_DISTANCE, FAILURE_DISTANCE])
    .onStart(handleTouch)
    .onUpdate(handleTouch);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDistance(FAILURE_DISTANCE)
    .onStart(handleTouch);

  function handleAccessibilityAction({ nativeEvent }) {
    if (!disabled) {
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1);
    }
  }

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={disabled}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        {...viewProps}
      />
    </GestureDetector>
  );
}
