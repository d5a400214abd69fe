import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import ChoiceChip from './ChoiceChip';

const GAP = 5;
const MAX_COLUMN_COUNT = 6;
// The screen margins and the padding of a card.
const HORIZONTAL_INSET = 64;

/** A single choice among short `options`, `[{value, label, accessibleLabel?}]`, in even rows. */
export default function ChoiceGrid({ label, options, value, onChange, disabled }) {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    (width - HORIZONTAL_INSET + GAP) / (MIN_TOUCH_SIZE * Math.max(1, fontScale) + GAP),
  );
  const rowCount = Math.ceil(options.length / Math.min(fittingCount, MAX_COLUMN_COUNT));
  const columnCount = Math.ceil(options.length / rowCount);
  // Rounded down, because a rounding error above 100 % would wrap the last column.
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%`;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => (
        <View key={option.value} style={[styles.cell, { width: cellWidth }]}>
          <ChoiceChip
            inset
            label={option.label}
            aria-label={option.accessibleLabel}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
