import { StyleSheet, View } from 'react-native';
import useColors from '../../hooks/useColors';
import Typography from '../common/Typography';

/** `entries` is `[{label, color, opacity?}]`, where `color` is a theme token. */
export default function ChartLegend({ entries }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, color, opacity }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colors[color], opacity }]} />
          <Typography variant="chip" weight="regular" color="muted" style={styles.label}>
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 4,
  },
  entry: { alignItems: 'center', flexDirection: 'row', gap: 5, maxWidth: '100%' },
  swatch: { borderRadius: 3, height: 10, width: 10 },
  label: { flexShrink: 1 },
});
