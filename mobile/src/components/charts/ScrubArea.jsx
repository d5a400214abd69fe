import { View } from 'react-native';
import usePlatform from '../../hooks/usePlatform';
import { clampValue } from '../../utils/numbers';
import AdjustableArea from '../common/AdjustableArea';

// A screen reader crosses a dense chart in about this many steps, and a finger feels as many ticks.
const MAX_STEP_COUNT = 31;

/**
 * Selects one of `itemCount` equal columns between `left` and `right` by a tap, a horizontal drag
 * or a screen reader's swipe. `areaProps` go to AdjustableArea.
 */
export default function ScrubArea({
  left,
  right,
  itemCount,
  selectedIndex,
  onSelect,
  children,
  ...areaProps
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

  function handleStep(direction) {
    selectIndex(selectedIndex === null ? itemCount - 1 : selectedIndex + direction * stepSize);
  }

  return (
    <AdjustableArea
      onTouch={x => selectIndex(Math.floor(((x - left) / (right - left)) * itemCount))}
      onStep={handleStep}
      {...areaProps}
    >
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        {children}
      </View>
    </AdjustableArea>
  );
}
