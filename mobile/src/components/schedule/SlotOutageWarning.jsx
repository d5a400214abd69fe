import { toRange } from '@komora/domain/time';
import useFormat from '../../hooks/useFormat';
import usePlannedOutages from '../../hooks/usePlannedOutages';
import useSlotCoverage from '../../hooks/useSlotCoverage';
import Banner from '../common/Banner';
import UncoveredOutageWarning from '../outages/UncoveredOutageWarning';

/** Warns if `slot` would leave a planned outage uncovered, or falls into one. */
export default function SlotOutageWarning({ slot }) {
  const { t, formatTimeRange } = useFormat();
  const coverage = useSlotCoverage(slot);
  const [overlappedWindow] = usePlannedOutages(toRange(slot));
  if (coverage) {
    return <UncoveredOutageWarning coverage={coverage} />;
  }
  if (!overlappedWindow) {
    return null;
  }
  const range = formatTimeRange(overlappedWindow.start, overlappedWindow.end);
  return (
    <Banner
      icon="transmission-tower-off"
      title={t('schedule.duringOutage.title', { range })}
      message={t('schedule.duringOutage.message')}
    />
  );
}
