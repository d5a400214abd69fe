import { getLocalDate } from '@komora/domain/time';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN, TAB_BAR_OVERLAP } from '../../config/theme';
import useSites from '../../hooks/useSites';
import Banner from '../common/Banner';
import CacheBanner from '../common/CacheBanner';
import SkeletonCard from '../common/SkeletonCard';
import PullToRefresh from '../layout/PullToRefresh';
import AlarmRow from './AlarmRow';
import NotificationPermissionBanner from './NotificationPermissionBanner';

// FlashList would otherwise keep the previous first row in place and hide a new alarm above it.
const SCROLL_ANCHORING = { disabled: true };

function markDayBoundaries(alarms) {
  const dates = alarms.map(alarm => getLocalDate(Date.parse(alarm.ts), alarm.siteTimezone));
  return alarms.map((alarm, index) => ({
    alarm,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}

/** `list` is the result of `useAlarmList`. */
export default function AlarmList({ list }) {
  const { t } = useTranslation();
  const { sites } = useSites();
  const { alarms, resource, fetchedAtMs, isLoadingOlder, hasOlderFailed, loadOlder, refresh } =
    list;
  const rows = useMemo(() => markDayBoundaries(alarms), [alarms]);

  const header = (
    <View style={styles.banners}>
      {resource.failure && <CacheBanner status={resource.failure} cachedAt={fetchedAtMs} />}
      <NotificationPermissionBanner />
    </View>
  );
  const footer = hasOlderFailed ? (
    <Banner title={t('alerts.olderFailed')} actionLabel={t('common.retry')} onAction={loadOlder} />
  ) : (
    <SkeletonCard rowCount={1} />
  );

  return (
    <FlashList
      testID="alarm-list"
      data={rows}
      keyExtractor={row => row.alarm.id}
      renderItem={({ item: row }) => <AlarmRow {...row} showSiteName={sites.length > 1} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={hasOlderFailed ? undefined : loadOlder}
      ListHeaderComponent={header}
      ListFooterComponent={isLoadingOlder || hasOlderFailed ? footer : null}
      ListFooterComponentStyle={styles.footer}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  banners: { gap: CARD_GAP },
  footer: { paddingTop: CARD_GAP },
  content: { paddingBottom: TAB_BAR_OVERLAP + SCREEN_MARGIN, paddingHorizontal: SCREEN_MARGIN },
});
