import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import Typography from '../common/Typography';

const MAX_DISPLAYED_COUNT = 99;

/** The count on a tab's icon; `label` is its text for screen readers. Hidden at 0. */
export default function TabBadge({ count, label }) {
  const colors = useColors();
  if (!count) {
    return null;
  }
  return (
    <View aria-label={label} style={styles.anchor}>
      <View style={[styles.badge, { backgroundColor: colors.error }]}>
        <Typography variant="tabLabel" weight="bold" color="card" align="center">
          {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { alignItems: 'flex-start', left: 14, position: 'absolute', top: -6, width: 32 },
  badge: { borderRadius: RADII.pill, minWidth: 18, paddingHorizontal: 4, paddingVertical: 2 },
});
