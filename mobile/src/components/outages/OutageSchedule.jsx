import { listScheduleDates } from '@komora/domain/outageWindows';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useNow from '../../hooks/useNow';
import useOutageCoverage from '../../hooks/useOutageCoverage';
import useOutageSettings from '../../hooks/useOutageSettings';
import useSite from '../../hooks/useSite';
import { localizeRegion } from '../../utils/outageText';
import { joinParts } from '../../utils/text';
import NotificationPermissionBanner from '../alerts/NotificationPermissionBanner';
import Footnote from '../common/Footnote';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import MarkOutageButton from './MarkOutageButton';
import OutageDayCard from './OutageDayCard';
import OutageNotices from './OutageNotices';
import PrechargeToggle from './PrechargeToggle';
import ReminderCard from './ReminderCard';

/** The Outages tab's content once a region is chosen. */
export default function OutageSchedule({ outages }) {
  const navigation = useNavigation();
  const { t, i18n } = useTranslation();
  const [today, tomorrow] = listScheduleDates(useNow(), useSite().timezone);
  const { canEdit } = useOutageSettings();
  const { findCoverage, isLearning } = useOutageCoverage();
  const { region, group, markedWindows } = outages;
  const hasCoverage = outages.windows.some(findCoverage);
  const dayProps = { outages, findCoverage };

  return (
    <>
      <RowGroup>
        <ListRow
          icon="map-marker"
          title={joinParts(
            localizeRegion(region, i18n.language).name,
            group && t('outages.groupName', { group }),
          )}
          subtitle={t(canEdit ? 'outages.changeGroup' : 'outages.chosenByOwner')}
          onPress={canEdit ? () => navigation.navigate('OutageRegion') : undefined}
        />
      </RowGroup>
      <OutageNotices outages={outages} />
      {canEdit && !region.sourceConnected && <MarkOutageButton markedWindows={markedWindows} />}
      <OutageDayCard title={t('common.today')} date={today} {...dayProps} />
      <OutageDayCard title={t('common.tomorrow')} date={tomorrow} {...dayProps} />
      {hasCoverage && <Footnote>{t('outages.footnote.estimate')}</Footnote>}
      {isLearning && <Footnote>{t('outages.footnote.learning')}</Footnote>}
      <ReminderCard />
      <NotificationPermissionBanner />
      <PrechargeToggle />
    </>
  );
}
