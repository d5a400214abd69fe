import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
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
    <View
      style={[styles.banner, onAction && styles.wrapping, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.body, isLargeText && styles.wideBody]}>
        {loading && <ActivityIndicator color={colors[foreground]} />}
        {!loading && !isLargeText && <Icon name={icon} color={foreground} />}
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
      </View>
      {(onAction || onDismiss) && (
        <View style={styles.buttons}>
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADII.button,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  wrapping: { flexWrap: 'wrap' },
  body: {
    alignItems: 'center',
    flexBasis: 200,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 10,
  },
  wideBody: { flexBasis: '100%' },
  text: { flex: 1, gap: 1 },
  buttons: { alignItems: 'center', flexDirection: 'row', maxWidth: '100%' },
  action: {
    borderRadius: MIN_TOUCH_SIZE / 2,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
  },
  dismiss: { marginRight: -10, marginVertical: -4 },
});
