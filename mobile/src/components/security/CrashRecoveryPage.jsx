import { useTranslation } from 'react-i18next';
import useSession from '../../hooks/useSession';
import Button from '../common/Button';
import HeroPage from './HeroPage';

export default function CrashRecoveryPage({ onRestart }) {
  const { t } = useTranslation();
  const { userId, signOut } = useSession();

  // Signing out erases the cache, which ends a crash that stored data keeps causing.
  function handleReset() {
    signOut();
    onRestart();
  }

  return (
    <HeroPage title={t('access.crash.title')} message={t('access.crash.message')} icon="restart">
      <Button variant="heroPrimary" label={t('access.crash.restart')} onPress={onRestart} />
      {userId && (
        <Button variant="heroText" label={t('access.crash.reset')} onPress={handleReset} />
      )}
    </HeroPage>
  );
}
