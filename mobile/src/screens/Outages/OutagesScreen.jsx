import EmptyState from '../../components/common/EmptyState';
import ResourceView from '../../components/common/ResourceView';
import SkeletonCard from '../../components/common/SkeletonCard';
import TabScreen from '../../components/layout/TabScreen';
import OutageSchedule from '../../components/outages/OutageSchedule';
import useFormat from '../../hooks/useFormat';
import useLanguage from '../../hooks/useLanguage';
import useOutageSettings from '../../hooks/useOutageSettings';
import useSite from '../../hooks/useSite';
import useSiteOutages from '../../hooks/useSiteOutages';
import { localizeRegion } from '../../utils/outageText';
import { joinParts } from '../../utils/text';

const SKELETON = (
  <>
    <SkeletonCard rowCount={1} />
    <SkeletonCard rowCount={3} />
    <SkeletonCard rowCount={3} />
  </>
);

export default function OutagesScreen({ navigation }) {
  const { t, formatTimestamp } = useFormat();
  const { language } = useLanguage();
  const site = useSite();
  const { canEdit } = useOutageSettings();
  const resource = useSiteOutages();
  const { region, fetchedAt } = resource.outages ?? {};

  const sourceCaption =
    fetchedAt &&
    t('outages.source', {
      source: localizeRegion(region, language).sourceName,
      time: formatTimestamp(fetchedAt),
    });

  return (
    <TabScreen
      title={t('outages.title')}
      subtitle={joinParts(site.name, sourceCaption)}
      onRefresh={resource.refresh}
    >
      <ResourceView resource={resource} skeleton={SKELETON}>
        {outages =>
          region ? (
            <OutageSchedule outages={outages} />
          ) : (
            <EmptyState
              icon="map-marker-radius"
              title={t('outages.noRegion.title')}
              message={t(canEdit ? 'outages.noRegion.message' : 'outages.noRegion.viewerMessage')}
              actionLabel={t('outages.noRegion.action')}
              onAction={canEdit && (() => navigation.navigate('OutageRegion'))}
            />
          )
        }
      </ResourceView>
    </TabScreen>
  );
}
