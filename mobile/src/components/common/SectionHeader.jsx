import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../../config/theme';
import IconLabel from './IconLabel';
import PressableSurface from './PressableSurface';
import Typography from './Typography';

/** A heading between cards with an optional link. `subtle` is the small label of a list group. */
export default function SectionHeader({
  title,
  subtle = false,
  actionLabel,
  actionIcon,
  actionDisabled = false,
  onAction,
}) {
  return (
    <View style={styles.header}>
      <Typography
        role="heading"
        variant={subtle ? 'caption' : 'cardTitle'}
        weight={subtle ? 'semibold' : 'bold'}
        color={subtle ? 'muted' : 'text'}
        style={styles.title}
      >
        {title}
      </Typography>
      {onAction && (
        <PressableSurface
          aria-label={actionLabel}
          disabled={actionDisabled}
          onPress={() => onAction()}
          style={[styles.action, actionDisabled && styles.disabled]}
        >
          <IconLabel
            icon={actionIcon}
            iconSize={20}
            label={actionLabel}
            variant="body"
            weight="semibold"
            color="accent"
          />
        </PressableSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -4,
    paddingHorizontal: 4,
  },
  title: { flexShrink: 1 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -8,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
