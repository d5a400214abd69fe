import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import { clampValue, snapToStep } from '../../utils/numbers';
import AdjustableArea from './AdjustableArea';
import ProgressBar from './ProgressBar';
import Typography from './Typography';

const THUMB_SIZE = 26;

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
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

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
      <AdjustableArea
        label={label}
        valueText={valueText}
        disabled={disabled}
        onTouch={x => changeValue(min + ((x - THUMB_SIZE / 2) / travelWidth) * (max - min))}
        onStep={direction => changeValue(value + direction * step)}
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
      </AdjustableArea>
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
