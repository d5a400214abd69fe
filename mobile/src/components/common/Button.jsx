import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import Icon from './Icon';
import PressableSurface from './PressableSurface';
import Typography from './Typography';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'tint' },
  danger: { foreground: 'card', background: 'error' },
  dangerTonal: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'accent' },
  heroPrimary: { foreground: 'onHeroCharge', background: 'heroCharge' },
  heroTonal: { foreground: 'onHero', background: 'heroPanel' },
  heroText: { foreground: 'mutedOnHero' },
};
const DISABLED_VARIANT = { foreground: 'outline', background: 'tint' };

export default function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const colors = useColors();
  const { foreground, background } = disabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !loading && <Icon name={icon} size={18} color={foreground} />}
      <Typography
        variant={compact ? 'label' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.button,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  compact: { borderRadius: MIN_TOUCH_SIZE / 2, minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
