import { useTranslation } from 'react-i18next';
import useSiteRefresh from '../../hooks/useSiteRefresh';
import useTelemetry from '../../hooks/useTelemetry';
import CacheBanner from '../common/CacheBanner';
import FailureBanner from '../common/FailureBanner';

const STATUSES_WITH_ADVICE = ['unreachable', 'pinMismatch', 'siteOffline'];

/** Explains why the telemetry is not live. `note` is shown for a status that has no advice. */
export default function TelemetryBanner({ note }) {
  const { t } = useTranslation();
  const { liveStatus, isLive, cachedAt } = useTelemetry([]);
  const refreshSite = useSiteRefresh();
  const isFirstLoad = liveStatus === 'updating' && !cachedAt;
  if (isLive || isFirstLoad) {
    return null;
  }
  if (!cachedAt) {
    return <FailureBanner failure={liveStatus} onRetry={refreshSite} />;
  }
  return (
    <CacheBanner
      status={liveStatus}
      cachedAt={cachedAt}
      message={
        STATUSES_WITH_ADVICE.includes(liveStatus) ? t(`common.statusAdvice.${liveStatus}`) : note
      }
    />
  );
}
