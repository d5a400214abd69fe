import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import useFormat from '../../hooks/useFormat';
import useTelemetry from '../../hooks/useTelemetry';
import Measurement from '../common/Measurement';
import Typography from '../common/Typography';

export default function ElectricalReadings() {
  const colors = useColors();
  const { t, formatNumber, formatSignedNumber } = useFormat();
  const { telemetry } = useTelemetry(['powerKW', 'voltageV', 'currentA']);
  const readings = [
    { label: t('common.power'), value: formatSignedNumber(telemetry?.powerKW, 1), unit: 'kW' },
    { label: t('dashboard.voltage'), value: formatNumber(telemetry?.voltageV, 1), unit: 'volt' },
    {
      label: t('dashboard.current'),
      value: formatSignedNumber(telemetry?.currentA, 1),
      unit: 'ampere',
    },
  ];
  return (
    <View style={[styles.panel, { backgroundColor: colors.heroPanel }]}>
      <View style={styles.readings}>
        {readings.map(({ label, value, unit }) => (
          <View
            key={unit}
            accessible
            style={[styles.reading, { borderLeftColor: colors.heroTrack }]}
          >
            <Measurement
              value={value}
              unit={t(`common.units.${unit}`)}
              variant="heading"
              color="onHero"
              unitColor="mutedOnHero"
            />
            <Typography variant="chip" weight="regular" color="mutedOnHero">
              {label}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.card, overflow: 'hidden', paddingVertical: 9 },
  // The negative margin clips the divider of the first reading on each line.
  readings: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -1, rowGap: 8 },
  reading: {
    alignItems: 'center',
    borderLeftWidth: 1,
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: 4,
  },
});
