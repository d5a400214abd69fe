import { useTranslation } from 'react-i18next';
import useLock from '../../hooks/useLock';
import useLockToggle from '../../hooks/useLockToggle';
import Button from '../common/Button';
import HeroPage from './HeroPage';

export default function LockOfferPage() {
  const { t } = useTranslation();
  const { sensorIcon, declineOffer } = useLock();
  const setLockEnabled = useLockToggle();
  return (
    <HeroPage title={t('access.offer.title')} message={t('access.offer.message')} icon={sensorIcon}>
      <Button
        variant="heroPrimary"
        label={t('access.offer.accept')}
        onPress={() => setLockEnabled(true)}
      />
      <Button variant="heroText" label={t('access.offer.decline')} onPress={declineOffer} />
    </HeroPage>
  );
}
