import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Measurement from '../common/Measurement';
import Typography from '../common/Typography';

/**
 * The figures of a chart's period or of its selection, above the chart so that a finger does not
 * cover them. `statistics` is `[{label, value, unit}]` and `symbol` is an optional `{icon, label}`.
 * `onClear` is given while there is a selection.
 */
export default function ChartReadout({ caption, symbol, statistics, onClear }) {
  const { t } = useTranslation();
  return (
    <View style={styles.readout}>
      <View style={styles.header}>
        {symbol && <Icon name={symbol.icon} size={15} color="accent" />}
        <Typography
          variant="caption"
          weight="semibold"
          color={onClear ? 'accent' : 'muted'}
          style={styles.caption}
        >
          {caption}
        </Typography>
        {onClear && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close"
              color="muted"
              label={t('history.clearSelection')}
              onPress={onClear}
            />
          </View>
        )}
      </View>
      <View style={styles.statistics}>
        {statistics.map(({ label, value, unit }) => (
          <View key={label} accessible style={styles.statistic}>
            <Measurement variant="cardTitle" value={value} unit={unit} />
            <Typography variant="caption" color="muted">
              {label}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { gap: 4 },
  // Keeps the overhanging clear button above the statistics.
  header: { alignItems: 'center', flexDirection: 'row', gap: 2, zIndex: 1 },
  caption: { flex: 1 },
  clearButton: { marginHorizontal: -12, marginVertical: -14 },
  statistics: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  statistic: { flexGrow: 1, minWidth: '30%' },
});
