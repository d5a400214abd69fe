import { findPriceAt, toUahPerKWh } from '@komora/domain/prices';
import { useNavigation } from '@react-navigation/native';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import usePrices from '../../hooks/usePrices';
import Measurement from '../common/Measurement';
import ValueTile from '../common/ValueTile';

export default function CurrentPriceTile() {
  const { t, formatNumber } = useFormat();
  const navigation = useNavigation();
  const price = findPriceAt(usePrices().prices, useNow());
  return (
    <ValueTile
      icon="cash-multiple"
      label={t('schedule.priceNow')}
      onPress={() => navigation.navigate('Schedule')}
    >
      <Measurement
        variant="cardTitle"
        value={formatNumber(price && toUahPerKWh(price), 2)}
        unit={t('common.units.uahPerKWh')}
      />
    </ValueTile>
  );
}
