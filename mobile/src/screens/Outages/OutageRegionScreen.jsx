import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import ResourceView from '../../components/common/ResourceView';
import RowGroup from '../../components/common/RowGroup';
import SearchField from '../../components/common/SearchField';
import SkeletonCard from '../../components/common/SkeletonCard';
import StackScreen from '../../components/layout/StackScreen';
import useRegions from '../../hooks/useRegions';
import useSite from '../../hooks/useSite';
import { localizeRegion } from '../../utils/outageText';
import { joinParts, matchesQuery } from '../../utils/text';

/** "Another region" matches every query, so a search for an unlisted town has a way forward. */
function filterRegions(regions, query) {
  return regions.filter(
    ({ id, nameUk, nameEn }) => id === 'other' || matchesQuery(`${nameUk} ${nameEn}`, query),
  );
}

export default function OutageRegionScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const site = useSite();
  const resource = useRegions();
  const [query, setQuery] = useState('');

  function renderRegion(region) {
    const { name, sourceName } = localizeRegion(region, i18n.language);
    const isChosen = region.id === site.regionId;
    const icon = region.sourceConnected ? 'map-marker' : 'calendar-edit';
    return (
      <ListRow
        key={region.id}
        icon={isChosen ? 'map-marker-check' : icon}
        tone={isChosen ? 'success' : 'primary'}
        title={name}
        subtitle={
          region.sourceConnected
            ? joinParts(sourceName, t('outages.picker.groupCount', { count: region.groups.length }))
            : t('outages.picker.manual')
        }
        onPress={() => navigation.navigate('OutageGroup', { regionId: region.id })}
      />
    );
  }

  return (
    <StackScreen title={t('outages.picker.regionTitle')} onRefresh={resource.refresh}>
      <ResourceView resource={resource} skeleton={<SkeletonCard rowCount={8} />}>
        {regions => (
          <>
            <SearchField
              label={t('outages.picker.searchRegion')}
              value={query}
              onChange={setQuery}
            />
            <RowGroup>{filterRegions(regions, query).map(renderRegion)}</RowGroup>
          </>
        )}
      </ResourceView>
    </StackScreen>
  );
}
