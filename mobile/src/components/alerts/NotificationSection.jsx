import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { STATUS_APPEARANCE } from '../../config/appearance';
import useConnection from '../../hooks/useConnection';
import usePreferences from '../../hooks/usePreferences';
import Banner from '../common/Banner';
import SectionHeader from '../common/SectionHeader';
import SkeletonCard from '../common/SkeletonCard';
import Typography from '../common/Typography';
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
      {failure && (
        <Banner
          {...STATUS_APPEARANCE[failure]}
          title={t(`common.status.${failure}`)}
          message={!isConnected && t('common.connectToControl')}
          actionLabel={t('common.retry')}
          onAction={failure === 'offline' ? undefined : refresh}
        />
      )}
      {!savedPrefs && !failure && <SkeletonCard rowCount={4} />}
      {savedPrefs && (
        <NotificationToggles prefs={prefs} disabled={!isConnected} onChange={updatePrefs} />
      )}
      <Typography variant="caption" color="muted" style={styles.note}>
        {t('alerts.settings.deliveryNote')}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -4, paddingHorizontal: 4 },
});
