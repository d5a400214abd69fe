import { getPriceRange } from '@komora/domain/prices';
import { getOverlapMs } from '@komora/domain/time';
import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCE } from '../../config/appearance';
import usePrices from '../../hooks/usePrices';
import Button from '../common/Button';
import SkeletonCard from '../common/SkeletonCard';
import DayPriceCard from './DayPriceCard';
import MessageCard from './MessageCard';

/** The price card of the day `range`, or why there is none. `dayName` is 'today' or 'tomorrow'. */
export default function DayPrices({ dayName, range, slots }) {
  const { t } = useTranslation();
  const { data, prices, failure, refresh } = usePrices();
  const dayPrices = prices.filter(price => getOverlapMs(getPriceRange(price), range) > 0);

  if (dayPrices.length > 0) {
    return <DayPriceCard key={range.startMs} range={range} prices={dayPrices} slots={slots} />;
  }
  if (failure) {
    return (
      <MessageCard
        icon={STATUS_APPEARANCE[failure].icon}
        title={t('schedule.prices.failed')}
        message={t(`common.statusAdvice.${failure}`)}
      >
        <Button compact variant="tonal" label={t('common.retry')} onPress={refresh} />
      </MessageCard>
    );
  }
  if (!data) {
    return <SkeletonCard variant="chart" />;
  }
  return (
    <MessageCard
      icon="clock-time-two-outline"
      title={t('schedule.prices.unpublished')}
      message={t(`schedule.prices.${dayName}`)}
    />
  );
}
