import { StyleSheet, View } from 'react-native';
import { TONES } from '../../config/palette';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import Button from './Button';
import Icon from './Icon';
import Typography from './Typography';

/** Fills the free height with an icon, an explanation and an optional next step. */
export default function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  actionLabel,
  onAction,
  loading,
  children,
}) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const fillStyle = { backgroundColor: colors[background] };
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={[StyleSheet.absoluteFill, styles.outerCircle, fillStyle]} />
        <View style={[styles.innerCircle, fillStyle]}>
          <Icon name={icon} size={52} color={foreground} />
        </View>
      </View>
      <Typography role="heading" variant="value" align="center">
        {title}
      </Typography>
      {message && (
        <Typography color="muted" align="center">
          {message}
        </Typography>
      )}
      {onAction && (
        <Button
          label={actionLabel}
          loading={loading}
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  illustration: { alignSelf: 'center', marginBottom: 12, padding: 16 },
  outerCircle: { borderRadius: RADII.pill, opacity: 0.45 },
  innerCircle: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: 112,
    justifyContent: 'center',
    width: 112,
  },
  action: { alignSelf: 'center', marginTop: 12, maxWidth: '100%', minWidth: 200 },
});
