import useFormat from '../../hooks/useFormat';
import useUncoveredOutage from '../../hooks/useUncoveredOutage';
import Banner from '../common/Banner';

/** Warns if the manual command `request` would leave a planned outage uncovered. */
export default function UncoveredOutageWarning({ request }) {
  const { t, formatDay, formatDuration, formatTimeRange } = useFormat();
  const coverage = useUncoveredOutage(request);
  if (!coverage) {
    return null;
  }
  const { window, shortfallMs } = coverage;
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
