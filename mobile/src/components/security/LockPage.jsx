import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hideMessage } from 'react-native-flash-message';
import { MAX_UNLOCK_FAILURES } from '../../config/lockPolicy';
import useLock from '../../hooks/useLock';
import useSession from '../../hooks/useSession';
import Button from '../common/Button';
import HeroPage from './HeroPage';

function describeRefusal({ lastOutcome, remainingAttemptCount }, t) {
  if (lastOutcome === 'lockedOut' || lastOutcome === 'unavailable') {
    return t(`access.lock.outcome.${lastOutcome}`);
  }
  return remainingAttemptCount < MAX_UNLOCK_FAILURES
    ? t('access.lock.attemptsLeft', { count: remainingAttemptCount })
    : null;
}

export default function LockPage() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const lock = useLock();
  const { isForeground, unlockWithBiometrics } = lock;
  const refusal = describeRefusal(lock, t);

  useEffect(() => {
    if (isForeground) {
      hideMessage();
      unlockWithBiometrics();
    }
  }, [isForeground, unlockWithBiometrics]);

  return (
    <HeroPage
      title={t('access.lock.title')}
      message={t('access.lock.message')}
      icon={lock.sensorIcon}
      warning={refusal}
    >
      <Button
        variant="heroPrimary"
        label={t(refusal ? 'access.tryAgain' : 'access.lock.unlock')}
        onPress={unlockWithBiometrics}
      />
      {lock.canUsePasscode && (
        <Button
          variant="heroTonal"
          label={t('access.lock.usePasscode')}
          onPress={lock.unlockWithPasscode}
        />
      )}
      <Button variant="heroText" label={t('access.signOut.action')} onPress={signOut} />
    </HeroPage>
  );
}
