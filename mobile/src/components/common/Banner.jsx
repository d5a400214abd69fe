import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { TONES } from '../../config/palette';
import { MIN_TOUCH_SIZE, RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import useIsLargeText from '../../hooks/useIsLargeText';
import Icon from './Icon';
import IconButton from './IconButton';
import PressableSurface from './PressableSurface';
import Typography from './Typography';

export default function Banner({
  tone = 'warning',
  icon = 'alert-circle',
  loading = false,
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {loading && <ActivityIndicator size={22} color={colors[foreground]} />}
      {!loading && !isLargeText && <Icon name={icon} color={foreground} />}
      <View style={styles.content}>
        <View accessible aria-live="polite" style={styles.text}>
          <Typography variant="label" color={foreground}>
            {title}
          </Typography>
          {Boolean(message) && (
            <Typography variant="caption" color={foreground}>
              {message}
            </Typography>
          )}
        </View>
        {onAction && (
          <PressableSurface
            onPress={onAction}
            style={[styles.action, { backgroundColor: colors.card }]}
          >
            <Typography variant="label" color={foreground}>
              {actionLabel}
            </Typography>
          </PressableSurface>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            color={foreground}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADII.button,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  content: { alignItems: 'center', flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  text: { flexBasis: 150, flexGrow: 1, flexShrink: 1 },
  action: {
    borderRadius: MIN_TOUCH_SIZE / 2,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
  },
  dismiss: { margin: -10 },
});
