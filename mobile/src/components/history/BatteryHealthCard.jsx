import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import { sumField } from '../../utils/historySeries';
import Card from '../common/Card';
import Measurement from '../common/Measurement';
import ProgressBar from '../common/ProgressBar';
import RowGroup from '../common/RowGroup';
import Typography from '../common/Typography';
import ValueRow from '../common/ValueRow';

/** The state of health that the BMS reports, its change, and the use of the battery over `days`. */
export default function BatteryHealthCard({ days }) {
  const { t, formatDate, formatEnergy, formatNumber, formatPercent } = useFormat();
  const { capacityKWh } = useSite();
  const reportedDays = days.filter(day => day.sohPct !== null);
  const firstDay = reportedDays[0];
  const lastDay = reportedDays[reportedDays.length - 1];

  return (
    <Card title={t('history.health.title')} style={styles.card}>
      {lastDay ? (
        <>
          <Measurement
            variant="screenTitle"
            unitVariant="body"
            value={formatNumber(lastDay.sohPct)}
            unit={t('common.units.percent')}
          />
          <ProgressBar fraction={lastDay.sohPct / 100} color="accent" />
          <Typography variant="caption" color="muted">
            {t('history.health.capacity', {
              remaining: formatEnergy((capacityKWh * lastDay.sohPct) / 100),
              original: formatEnergy(capacityKWh),
            })}
          </Typography>
        </>
      ) : (
        <Typography color="muted">{t('history.health.notReported')}</Typography>
      )}
      <RowGroup style={styles.rows}>
        {firstDay?.sohPct !== lastDay?.sohPct && (
          <ValueRow
            label={t('history.health.earlier', { date: formatDate(firstDay.date) })}
            value={formatPercent(firstDay.sohPct)}
          />
        )}
        <ValueRow
          label={t('history.health.cycles')}
          value={formatNumber(sumField(days, 'dischargedKWh') / capacityKWh, 1)}
        />
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 4 },
  rows: { paddingHorizontal: 0 },
});
