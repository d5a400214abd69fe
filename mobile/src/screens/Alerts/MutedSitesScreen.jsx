import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import ConnectionNotice from '../../components/common/ConnectionNotice';
import RowGroup from '../../components/common/RowGroup';
import SearchField from '../../components/common/SearchField';
import ToggleRow from '../../components/common/ToggleRow';
import StackScreen from '../../components/layout/StackScreen';
import NoMatchingSites from '../../components/sites/NoMatchingSites';
import useConnection from '../../hooks/useConnection';
import usePreferences from '../../hooks/usePreferences';
import useSiteSearch from '../../hooks/useSiteSearch';

export default function MutedSitesScreen() {
  const { t } = useTranslation();
  const { isConnected } = useConnection();
  const { prefs, updatePrefs } = usePreferences();
  const { query, setQuery, isSearchable, matchingSites } = useSiteSearch();

  function renderSite({ id, name }) {
    const isMuted = prefs.mutedSiteIds.includes(id);
    const otherIds = prefs.mutedSiteIds.filter(siteId => siteId !== id);
    return (
      <ToggleRow
        key={id}
        icon={isMuted ? 'bell-off' : 'home-battery'}
        tone={isMuted ? 'muted' : 'primary'}
        title={name}
        subtitle={isMuted ? t('alerts.settings.muted') : undefined}
        value={!isMuted}
        disabled={!isConnected}
        onChange={isEnabled =>
          updatePrefs({ mutedSiteIds: isEnabled ? otherIds : [...otherIds, id] })
        }
      />
    );
  }

  return (
    <StackScreen title={t('alerts.settings.sites')}>
      <ConnectionNotice />
      <Banner
        tone="primary"
        icon="bell-off"
        title={t('alerts.settings.muteNote.title')}
        message={t('alerts.settings.muteNote.message')}
      />
      {isSearchable && <SearchField label={t('sites.search')} value={query} onChange={setQuery} />}
      {matchingSites.length > 0 ? (
        <RowGroup>{matchingSites.map(renderSite)}</RowGroup>
      ) : (
        <NoMatchingSites />
      )}
    </StackScreen>
  );
}
