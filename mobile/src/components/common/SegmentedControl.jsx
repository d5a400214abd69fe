import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import useIsLargeText from '../../hooks/useIsLargeText';
import IconLabel from './IconLabel';
import PressableSurface from './PressableSurface';

const TRACK_PADDING = 3;

/** `options` is `[{value, label, icon?}]`. Segments wrap onto further lines at large font scales. */
export default function SegmentedControl({ label, options, value, onChange, disabled = false }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const hasEqualHalves = options.length === 2 && !isLargeText;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, disabled && styles.disabled, { backgroundColor: colors.tint }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasEqualHalves && styles.half,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <IconLabel
              icon={option.icon}
              label={option.label}
              variant="label"
              color={isSelected ? 'onPrimary' : 'muted'}
            />
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: RADII.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
  },
  segment: {
    alignItems: 'center',
    borderRadius: RADII.button - TRACK_PADDING,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
  },
  half: { flexBasis: 0 },
  disabled: { opacity: DISABLED_OPACITY },
});
