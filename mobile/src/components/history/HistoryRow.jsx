import { getLocalDate } from '@komora/domain/time';
import { useNavigation } from '@react-navigation/native';
import useDailyEnergy from '../../hooks/useDailyEnergy';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useSite from '../../hooks/useSite';
import ListRow from '../common/ListRow';

export default function HistoryRow() {
  const { t, formatNumber } = useFormat();
  const navigation = useNavigation();
  const todayDate = getLocalDate(useNow(), useSite().timezone);
  const today = useDailyEnergy().data?.find(day => day.date === todayDate);
  const hasEnergy = today?.chargedKWh > 0 || today?.dischargedKWh > 0;
  const subtitle = hasEnergy
    ? t('history.todayEnergy', {
        charged: formatNumber(today.chargedKWh, 1),
        discharged: formatNumber(today.dischargedKWh, 1),
      })
    : t('history.rowHint');

  return (
    <ListRow
      icon="chart-areaspline"
      title={t('history.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('History')}
    />
  );
}
