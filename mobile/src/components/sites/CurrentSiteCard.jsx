import { useNavigation } from '@react-navigation/native';
import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import useSites from '../../hooks/useSites';
import { joinParts } from '../../utils/text';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** Describes the selected site, and opens the switcher when there are several. */
export default function CurrentSiteCard() {
  const navigation = useNavigation();
  const { t, formatEnergy } = useFormat();
  const site = useSite();
  const siteCount = useSites().sites.length;
  if (!site) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="home-battery"
        title={site.name}
        subtitle={joinParts(
          t(`common.roles.${site.role}`),
          formatEnergy(site.capacityKWh),
          siteCount > 1 && t('sites.count', { count: siteCount }),
        )}
        onPress={siteCount > 1 ? () => navigation.navigate('SiteSwitcher') : undefined}
      />
    </RowGroup>
  );
}
