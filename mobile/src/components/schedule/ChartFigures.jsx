import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useIsLargeText from '../../hooks/useIsLargeText';
import Measurement from '../common/Measurement';
import Typography from '../common/Typography';

/** The figures above a chart: the estimated saving, and opposite it the value under the cursor. */
export default function ChartFigures({ savingUah, label, value, unit }) {
  const { t, formatSignedNumber } = useFormat();
  const valueAlignment = useIsLargeText() ? 'left' : 'right';
  return (
    <View style={styles.figures}>
      <View accessible style={styles.figure}>
        <Typography variant="caption" color="muted">
          {t('schedule.estimatedSaving')}
        </Typography>
        <Measurement
          value={formatSignedNumber(savingUah, 2)}
          unit={t('common.units.uah')}
          color={savingUah > 0 ? 'success' : 'text'}
        />
      </View>
      <View accessible style={styles.figure}>
        <Typography variant="caption" color="muted" align={valueAlignment} numeric>
          {label}
        </Typography>
        <Measurement value={value} unit={unit} align={valueAlignment} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  figure: { flexGrow: 1, flexShrink: 1 },
});
