import { isOutageDataStale } from '@komora/domain/outageWindows';
import { useNavigation } from '@react-navigation/native';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useOutageSettings from '../../hooks/useOutageSettings';
import Banner from '../common/Banner';

/** What limits the trust in the schedule below: its age, a renumbering, or the operator's notice. */
export default function OutageNotices({ outages }) {
  const navigation = useNavigation();
  const { t, formatDateTime } = useFormat();
  const nowMs = useNow();
  const { canEdit } = useOutageSettings();
  const { region, fetchedAt, groupNeedsConfirmation, notice } = outages;
  const messageKey = canEdit ? 'message' : 'viewerMessage';

  return (
    <>
      {isOutageDataStale(fetchedAt, nowMs) && (
        <Banner
          icon="history"
          title={t('outages.stale.title')}
          message={t('outages.stale.message', { time: formatDateTime(fetchedAt) })}
        />
      )}
      {groupNeedsConfirmation && (
        <Banner
          icon="map-marker-alert"
          title={t('outages.unconfirmed.title')}
          message={t(`outages.unconfirmed.${messageKey}`)}
          actionLabel={t('outages.unconfirmed.action')}
          onAction={canEdit && (() => navigation.navigate('OutageGroup', { regionId: region.id }))}
        />
      )}
      {!region.sourceConnected && (
        <Banner
          tone="primary"
          icon="link-variant-off"
          title={t('outages.notConnected.title')}
          message={t(`outages.notConnected.${messageKey}`)}
        />
      )}
      {Boolean(notice) && (
        <Banner tone="primary" icon="bullhorn" title={t('outages.notice')} message={notice} />
      )}
    </>
  );
}
