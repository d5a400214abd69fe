import useFormat from '../../hooks/useFormat';
import Banner from '../common/Banner';

/** Warns that an action would leave the planned outage of `coverage` uncovered. */
export default function UncoveredOutageWarning({ coverage: { window, shortfallMs } }) {
  const { t, formatDay, formatDuration, formatTimeRange } = useFormat();
  return (
    <Banner
      icon="transmission-tower-off"
      title={t('outages.uncovered.title')}
      message={t('outages.uncovered.message', {
        day: formatDay(window.start),
        range: formatTimeRange(window.start, window.end),
        duration: formatDuration(shortfallMs),
      })}
    />
  );
}
