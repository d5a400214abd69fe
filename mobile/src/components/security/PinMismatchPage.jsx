import { useTranslation } from 'react-i18next';
import usePendingCallback from '../../hooks/usePendingCallback';
import Button from '../common/Button';
import HeroPage from './HeroPage';

export default function PinMismatchPage({ onRetry, onDismiss }) {
  const { t } = useTranslation();
  const [handleRetry, isRetrying] = usePendingCallback(onRetry);
  return (
    <HeroPage
      title={t('common.status.pinMismatch')}
      message={t('access.pinMismatch.message')}
      icon="shield-alert"
      iconColor="heroError"
      warning={t('access.pinMismatch.warning')}
    >
      <Button
        variant="heroPrimary"
        label={t('access.tryAgain')}
        loading={isRetrying}
        onPress={handleRetry}
      />
      <Button variant="heroTonal" label={t('access.pinMismatch.showCache')} onPress={onDismiss} />
    </HeroPage>
  );
}
