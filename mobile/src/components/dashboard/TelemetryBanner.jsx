import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCE } from '../../config/appearance';
import usePendingCallback from '../../hooks/usePendingCallback';
import useSiteRefresh from '../../hooks/useSiteRefresh';
import useTelemetry from '../../hooks/useTelemetry';
import Banner from '../common/Banner';
import CacheBanner from '../common/CacheBanner';

const STATUSES_WITH_ADVICE = ['unreachable', 'pinMismatch', 'siteOffline'];

/** Explains why the telemetry is not live. */
export default function TelemetryBanner() {
  const { t } = useTranslation();
  const { liveStatus, isLive, cachedAt } = useTelemetry([]);
  const [handleRetry, isRetrying] = usePendingCallback(useSiteRefresh());
  const isFirstLoad = liveStatus === 'updating' && !cachedAt;
  if (isLive || isFirstLoad) {
    return null;
  }

  const adviceKey = `common.statusAdvice.${liveStatus}`;
  if (cachedAt) {
    return (
      <CacheBanner
        status={liveStatus}
        cachedAt={cachedAt}
        message={STATUSES_WITH_ADVICE.includes(liveStatus) && t(adviceKey)}
      />
    );
  }
  return (
    <Banner
      {...STATUS_APPEARANCE[liveStatus]}
      loading={isRetrying}
      title={t(`common.status.${liveStatus}`)}
      message={t(adviceKey)}
      actionLabel={t('common.retry')}
      onAction={handleRetry}
    />
  );
}
