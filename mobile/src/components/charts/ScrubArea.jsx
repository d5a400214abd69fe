import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import usePlatform from '../../hooks/usePlatform';
import { clampValue } from '../../utils/numbers';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A screen reader crosses a dense chart in about this many steps, and a finger feels as many ticks.
const MAX_STEP_COUNT = 31;

/**
 * Selects one of `itemCount` equal columns between `left` and `right` by a tap, a horizontal drag
 * or a screen reader's swipe. `label` summarises the chart and `valueText` describes the selection.
 */
export default function ScrubArea({
  left,
  right,
  itemCount,
  selectedIndex,
  onSelect,
  label,
  valueText,
  children,
  ...viewProps
}) {
  const { haptics } = usePlatform();
  const stepSize = Math.ceil(itemCount / MAX_STEP_COUNT);

  function selectIndex(rawIndex) {
    const index = clampValue(rawIndex, 0, itemCount - 1);
    if (index === selectedIndex) {
      return;
    }
    const getStep = itemIndex => Math.floor(itemIndex / stepSize);
    if (selectedIndex === null || getStep(index) !== getStep(selectedIndex)) {
      haptics.trigger('selection');
    }
    onSelect(index);
  }

  function handleTouch({ x }) {
    selectIndex(Math.floor(((x - left) / (right - left)) * itemCount));
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const offset = nativeEvent.actionName === 'increment' ? stepSize : -stepSize;
    selectIndex(selectedIndex === null ? itemCount - 1 : selectedIndex + offset);
  }

  // A vertical drag fails the pan and is left to the scroll view.
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-8, 8])
    .onStart(handleTouch)
    .onUpdate(handleTouch);
  const tapGesture = Gesture.Tap().runOnJS(true).maxDistance(8).onStart(handleTouch);

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        {...viewProps}
      >
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
