import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import Icon from './Icon';
import PressableSurface from './PressableSurface';

/** `color` and `background` are theme tokens; `label` is read by screen readers. */
export default function IconButton({
  icon,
  label,
  color = 'text',
  background,
  disabled = false,
  onPress,
}) {
  const colors = useColors();
  return (
    <PressableSurface
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={24} color={color} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
