import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import PressableSurface from './PressableSurface';
import Typography from './Typography';

/** One option of a single choice: a pill on the screen background, or with `inset` a tile on a card. */
export default function ChoiceChip({
  label,
  selected,
  inset = false,
  disabled = false,
  ...pressableProps
}) {
  const colors = useColors();
  const unselectedColor = inset ? colors.tint : colors.card;
  return (
    <PressableSurface
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      style={[
        styles.chip,
        inset && styles.inset,
        disabled && styles.disabled,
        { backgroundColor: selected ? colors.primary : unselectedColor },
      ]}
      {...pressableProps}
    >
      <Typography variant="label" color={selected ? 'onPrimary' : 'muted'}>
        {label}
      </Typography>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
  },
  inset: { borderRadius: RADII.tile, paddingHorizontal: 4 },
  disabled: { opacity: DISABLED_OPACITY },
});
