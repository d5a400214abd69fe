import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CacheBanner from '../../components/common/CacheBanner';
import SearchField from '../../components/common/SearchField';
import PullToRefresh from '../../components/layout/PullToRefresh';
import StackScreen from '../../components/layout/StackScreen';
import NoMatchingSites from '../../components/sites/NoMatchingSites';
import SiteRow from '../../components/sites/SiteRow';
import { CARD_GAP, SCREEN_MARGIN } from '../../config/theme';
import useSite from '../../hooks/useSite';
import useSiteSearch from '../../hooks/useSiteSearch';
import useSites from '../../hooks/useSites';
import useSiteSummaries from '../../hooks/useSiteSummaries';

export default function SiteSwitcherScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const selectedSite = useSite();
  const { switchSite } = useSites();
  const summaries = useSiteSummaries();
  const { query, setQuery, isSearchable, matchingSites } = useSiteSearch();

  function handleSelect(siteId) {
    navigation.popToTop();
    switchSite(siteId);
  }

  function renderSite({ item: site }) {
    return (
      <SiteRow
        site={site}
        summary={summaries.data?.find(({ siteId }) => siteId === site.id)}
        isCurrent={!summaries.failure}
        selected={site.id === selectedSite.id}
        onPress={() => handleSelect(site.id)}
      />
    );
  }

  return (
    <StackScreen title={t('sites.title')} scrollable={false}>
      {isSearchable && (
        <View style={styles.fixedItem}>
          <SearchField label={t('sites.search')} value={query} onChange={setQuery} />
        </View>
      )}
      {summaries.data && summaries.failure && (
        <View style={styles.fixedItem}>
          <CacheBanner status={summaries.failure} cachedAt={summaries.fetchedAtMs} />
        </View>
      )}
      <FlashList
        data={matchingSites}
        keyExtractor={site => site.id}
        renderItem={renderSite}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={summaries.refresh} />}
        ListEmptyComponent={NoMatchingSites}
        contentContainerStyle={{
          paddingBottom: insets.bottom + SCREEN_MARGIN,
          paddingHorizontal: SCREEN_MARGIN,
        }}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fixedItem: { paddingBottom: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
});
