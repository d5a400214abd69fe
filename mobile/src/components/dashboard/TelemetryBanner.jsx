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
  const { telemetry, liveStatus, isLive } = useTelemetry(['ts']);
  const [handleRetry, isRetrying] = usePendingCallback(useSiteRefresh());
  const isFirstLoad = liveStatus === 'updating' && !telemetry?.ts;
  if (isLive || isFirstLoad) {
    return null;
  }

  const adviceKey = `common.statusAdvice.${liveStatus}`;
  if (telemetry?.ts) {
    return (
      <CacheBanner
        status={liveStatus}
        cachedAt={telemetry.ts}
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
