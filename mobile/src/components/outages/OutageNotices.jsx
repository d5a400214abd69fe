import { isOutageDataStale } from '@komora/domain/outageWindows';
import { useNavigation } from '@react-navigation/native';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useOutageSettings from '../../hooks/useOutageSettings';
import useTelemetry from '../../hooks/useTelemetry';
import { isUnscheduledOutage, WINDOW_ICONS } from '../../utils/outageText';
import Banner from '../common/Banner';

/** Warns of whatever contradicts the schedule below or limits the trust in it. */
export default function OutageNotices({ outages }) {
  const navigation = useNavigation();
  const { t, formatDateTime } = useFormat();
  const nowMs = useNow();
  const { canEdit } = useOutageSettings();
  const { telemetry, isLive } = useTelemetry(['gridOnline']);
  const { region, fetchedAt, groupNeedsConfirmation, notice } = outages;
  const messageKey = canEdit ? 'message' : 'viewerMessage';

  return (
    <>
      {isLive && isUnscheduledOutage({ outages, gridOnline: telemetry.gridOnline, nowMs }) && (
        <Banner
          icon={WINDOW_ICONS.planned}
          title={t('outages.next.unscheduled.title')}
          message={t('outages.next.unscheduled.message')}
        />
      )}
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
