import { listWindowsInRange } from '@komora/domain/outageWindows';
import { addDays, getDayRange, getLocalDate } from '@komora/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ResourceView from '../../components/common/ResourceView';
import SectionHeader from '../../components/common/SectionHeader';
import SegmentedControl from '../../components/common/SegmentedControl';
import SkeletonCard from '../../components/common/SkeletonCard';
import TabScreen from '../../components/layout/TabScreen';
import DayPrices from '../../components/schedule/DayPrices';
import MessageCard from '../../components/schedule/MessageCard';
import PlanningRows from '../../components/schedule/PlanningRows';
import ScheduleNotice from '../../components/schedule/ScheduleNotice';
import SlotList from '../../components/schedule/SlotList';
import SlotSheet from '../../components/schedule/SlotSheet';
import useNow from '../../hooks/useNow';
import usePrices from '../../hooks/usePrices';
import useScheduleAccess from '../../hooks/useScheduleAccess';
import useSite from '../../hooks/useSite';
import useSlots from '../../hooks/useSlots';
import useSuggestion from '../../hooks/useSuggestion';
import { joinParts } from '../../utils/text';

const DAY_NAMES = ['today', 'tomorrow'];

const SKELETON = (
  <>
    <SkeletonCard variant="chart" />
    <SkeletonCard rowCount={4} />
  </>
);

function ScheduleDay({ dayName, slots }) {
  const { t } = useTranslation();
  const { timezone } = useSite();
  const { readOnlyReason, canEditSlots } = useScheduleAccess();
  const [isAdding, setIsAdding] = useState(false);
  const date = addDays(getLocalDate(useNow(), timezone), DAY_NAMES.indexOf(dayName));
  const range = getDayRange(date, timezone);
  const daySlots = listWindowsInRange(slots, range);

  return (
    <>
      <DayPrices dayName={dayName} range={range} slots={daySlots} />
      <SectionHeader
        title={t('schedule.automationPlan')}
        actionLabel={t('schedule.addSlot')}
        actionIcon="plus"
        actionDisabled={!canEditSlots}
        onAction={readOnlyReason ? undefined : () => setIsAdding(true)}
      />
      <ScheduleNotice />
      {daySlots.length > 0 ? (
        <SlotList slots={daySlots} />
      ) : (
        <MessageCard
          icon="calendar-blank-outline"
          title={t(`schedule.empty.${dayName}`)}
          message={t(canEditSlots ? 'schedule.empty.hint' : 'schedule.empty.readOnlyHint')}
        />
      )}
      <PlanningRows />
      <SlotSheet visible={isAdding} date={date} onClose={() => setIsAdding(false)} />
    </>
  );
}

export default function ScheduleScreen() {
  const { t } = useTranslation();
  const site = useSite();
  const [dayName, setDayName] = useState('today');
  const slotsResource = useSlots();
  const resources = [slotsResource, usePrices(), useSuggestion()];

  return (
    <TabScreen
      title={t('schedule.title')}
      subtitle={joinParts(site.name, t(`schedule.zones.${site.priceZone}.name`).toLowerCase())}
      onRefresh={() => Promise.all(resources.map(resource => resource.refresh()))}
    >
      <SegmentedControl
        label={t('common.day')}
        options={DAY_NAMES.map(value => ({ value, label: t(`common.${value}`) }))}
        value={dayName}
        onChange={setDayName}
      />
      <ResourceView resource={slotsResource} skeleton={SKELETON}>
        {slots => <ScheduleDay dayName={dayName} slots={slots} />}
      </ResourceView>
    </TabScreen>
  );
}
