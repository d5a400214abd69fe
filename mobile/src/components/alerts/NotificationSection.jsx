import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import useConnection from '../../hooks/useConnection';
import usePreferences from '../../hooks/usePreferences';
import ConnectionNotice from '../common/ConnectionNotice';
import FailureBanner from '../common/FailureBanner';
import Footnote from '../common/Footnote';
import SectionHeader from '../common/SectionHeader';
import SkeletonCard from '../common/SkeletonCard';
import NotificationPermissionBanner from './NotificationPermissionBanner';
import NotificationToggles from './NotificationToggles';

export default function NotificationSection() {
  const { t } = useTranslation();
  const { isConnected } = useConnection();
  const { resource, prefs, updatePrefs } = usePreferences();
  const { data: savedPrefs, failure, refresh } = resource;

  return (
    <>
      <SectionHeader subtle title={t('alerts.settings.title')} />
      <NotificationPermissionBanner />
      <ConnectionNotice />
      {isConnected && failure && <FailureBanner failure={failure} onRetry={refresh} />}
      {!savedPrefs && !failure && <SkeletonCard rowCount={4} />}
      {savedPrefs && (
        <NotificationToggles prefs={prefs} disabled={!isConnected} onChange={updatePrefs} />
      )}
      <Footnote>{t('alerts.settings.deliveryNote', { context: Platform.OS })}</Footnote>
    </>
  );
}
