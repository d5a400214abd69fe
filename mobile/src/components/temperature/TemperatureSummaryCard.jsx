import { getTemperatureExtremes } from '@komora/domain/temperature';
import { calculateTemperatureTrend } from '@komora/domain/temperatureTrend';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useHistory from '../../hooks/useHistory';
import useTemperature from '../../hooks/useTemperature';
import { formatLevel, getTemperatureAdvice } from '../../utils/temperatureText';
import Card from '../common/Card';
import IconLabel from '../common/IconLabel';
import Measurement from '../common/Measurement';
import Typography from '../common/Typography';
import OperatingRangeBar from './OperatingRangeBar';
import TemperatureChip from './TemperatureChip';

const TREND_ICONS = { rising: 'trending-up', falling: 'trending-down', steady: 'trending-neutral' };

/** Outside the normal zone, the marker follows the cell that decides the status. */
function getMarkerTemperatureC({ status, tempC }, telemetry) {
  const { coldestC, hottestC } = getTemperatureExtremes(telemetry) ?? {};
  return { tooCold: coldestC, cool: coldestC, warm: hottestC, tooHot: hottestC }[status] ?? tempC;
}

export default function TemperatureSummaryCard({ telemetry, thresholds }) {
  const format = useFormat();
  const { t, formatNumber, formatSignedNumber, formatDuration } = format;
  const temperature = useTemperature();
  const { tempC, isLive } = temperature;
  const { data: lastHour } = useHistory('1h');
  const trend =
    isLive && lastHour ? calculateTemperatureTrend(lastHour.points, telemetry, thresholds) : null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {tempC === null ? (
          <Typography variant="screenTitle">{t('temperature.noReading')}</Typography>
        ) : (
          <Measurement
            variant="display"
            unitVariant="heading"
            value={formatNumber(tempC, 1)}
            unit={t('common.units.celsius')}
          />
        )}
        <TemperatureChip temperature={temperature} showsIcon />
        {trend && (
          <View style={styles.trend}>
            <IconLabel
              icon={TREND_ICONS[trend.direction]}
              label={t(`temperature.trend.${trend.direction === 'steady' ? 'steady' : 'change'}`, {
                change: formatSignedNumber(trend.changeC, 1),
              })}
            />
          </View>
        )}
      </View>
      <OperatingRangeBar
        tempC={getMarkerTemperatureC(temperature, telemetry)}
        thresholds={thresholds}
        isLive={isLive}
      />
      <Typography color={isLive ? 'text' : 'muted'}>
        {isLive
          ? getTemperatureAdvice(format, telemetry, thresholds)
          : t('temperature.advice.stale')}
      </Typography>
      {trend?.forecast && (
        <IconLabel
          icon="clock-alert-outline"
          variant="label"
          color={trend.direction === 'rising' ? 'warning' : 'cold'}
          label={t('temperature.forecast', {
            level: formatLevel(format, trend.forecast.limitC),
            duration: formatDuration(trend.forecast.remainingMs),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 12 },
  header: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 2,
  },
  trend: { width: '100%' },
});
