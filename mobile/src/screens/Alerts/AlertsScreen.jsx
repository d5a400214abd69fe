import { isAlarmOpen } from '@komora/domain/alarmCodes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import AcknowledgeAllButton from '../../components/alerts/AcknowledgeAllButton';
import AlarmFilters from '../../components/alerts/AlarmFilters';
import AlarmList from '../../components/alerts/AlarmList';
import NotificationPermissionBanner from '../../components/alerts/NotificationPermissionBanner';
import EmptyState from '../../components/common/EmptyState';
import ResourceView from '../../components/common/ResourceView';
import SkeletonCard from '../../components/common/SkeletonCard';
import PullToRefresh from '../../components/layout/PullToRefresh';
import TabScreen from '../../components/layout/TabScreen';
import { CARD_GAP, SCREEN_MARGIN, TAB_BAR_OVERLAP } from '../../config/theme';
import useAlarmList from '../../hooks/useAlarmList';
import useAlarmSummary from '../../hooks/useAlarmSummary';
import { joinParts } from '../../utils/text';

// The server stops counting a site's open alarms at this value.
const OPEN_COUNT_LIMIT = 100;

function formatSubtitle(t, { alarms, hasOlder, resource }, openCount) {
  if (alarms.length === 0) {
    return t(resource.data ? 'alerts.noAlerts' : 'alerts.subtitle');
  }
  return joinParts(
    t(hasOlder ? 'alerts.partialCount' : 'alerts.count', { count: alarms.length }),
    openCount > 0 &&
      t(openCount < OPEN_COUNT_LIMIT ? 'alerts.openCount' : 'alerts.manyOpen', {
        count: openCount,
      }),
  );
}

export default function AlertsScreen() {
  const { t } = useTranslation();
  const [source, setSource] = useState();
  const list = useAlarmList(source);
  const { alarms, resource } = list;
  const { openAlarmCount } = useAlarmSummary();
  const openCount = source ? alarms.filter(isAlarmOpen).length : openAlarmCount;
  const hasAlarms = alarms.length > 0;

  return (
    <TabScreen
      scrollable={false}
      title={t('alerts.title')}
      subtitle={formatSubtitle(t, list, openCount)}
      trailing={<AcknowledgeAllButton alarms={alarms} onConfirm={list.acknowledgeAll} />}
    >
      {(hasAlarms || source) && <AlarmFilters selectedSource={source} onChange={setSource} />}
      {hasAlarms ? (
        <AlarmList key={source} list={list} />
      ) : (
        <ScrollView
          refreshControl={<PullToRefresh onRefresh={list.refresh} />}
          contentContainerStyle={styles.placeholder}
        >
          <NotificationPermissionBanner />
          <ResourceView resource={resource} skeleton={<SkeletonCard rowCount={5} />}>
            {() => (
              <EmptyState
                icon="bell-check-outline"
                title={t('alerts.empty.title')}
                message={t(source ? 'alerts.empty.filteredMessage' : 'alerts.empty.message')}
              />
            )}
          </ResourceView>
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingBottom: TAB_BAR_OVERLAP + SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
  },
});
