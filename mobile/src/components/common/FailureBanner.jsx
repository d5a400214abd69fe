import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCE } from '../../config/appearance';
import usePendingCallback from '../../hooks/usePendingCallback';
import Banner from './Banner';

/** FailureState for one part of a screen. `failure` is a key of `common.status`. */
export default function FailureBanner({ failure, onRetry, ...bannerProps }) {
  const { t } = useTranslation();
  const [handleRetry, isRetrying] = usePendingCallback(() => onRetry());
  return (
    <Banner
      {...STATUS_APPEARANCE[failure]}
      loading={isRetrying}
      title={t(`common.status.${failure}`)}
      message={t(`common.statusAdvice.${failure}`)}
      actionLabel={t('common.retry')}
      onAction={onRetry && handleRetry}
      {...bannerProps}
    />
  );
}
