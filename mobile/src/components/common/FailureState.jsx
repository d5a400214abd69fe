import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCE } from '../../config/appearance';
import usePendingCallback from '../../hooks/usePendingCallback';
import EmptyState from './EmptyState';

/** Shown in place of data that could not be loaded and has no cache. */
export default function FailureState({ failure, onRetry }) {
  const { t } = useTranslation();
  const [handleRetry, isRetrying] = usePendingCallback(onRetry);
  return (
    <EmptyState
      {...STATUS_APPEARANCE[failure]}
      title={t(`common.status.${failure}`)}
      message={t(`common.statusAdvice.${failure}`)}
      actionLabel={t('common.retry')}
      loading={isRetrying}
      onAction={handleRetry}
    />
  );
}
