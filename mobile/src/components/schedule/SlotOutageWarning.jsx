import { toRange } from '@komora/domain/time';
import useFormat from '../../hooks/useFormat';
import usePlannedOutages from '../../hooks/usePlannedOutages';
import useSlotCoverage from '../../hooks/useSlotCoverage';
import Banner from '../common/Banner';

/** Warns if `slot` would leave a planned outage uncovered, or falls into one. */
export default function SlotOutageWarning({ slot }) {
  const { t, formatDay, formatDuration, formatTimeRange } = useFormat();
  const coverage = useSlotCoverage(slot);
  const [overlappedWindow] = usePlannedOutages(toRange(slot));
  const window = coverage?.window ?? overlappedWindow;
  if (!window) {
    return null;
  }
  const key = coverage ? 'schedule.warnings.uncovered' : 'schedule.warnings.duringOutage';
  const values = {
    day: formatDay(window.start),
    range: formatTimeRange(window.start, window.end),
    duration: coverage && formatDuration(coverage.shortfallMs),
  };
  return (
    <Banner
      icon="transmission-tower-off"
      title={t(`${key}.title`, values)}
      message={t(`${key}.message`, values)}
    />
  );
}
