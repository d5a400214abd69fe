import { findNextSlot } from '@komora/domain/slots';
import { useNavigation } from '@react-navigation/native';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useScheduleAccess from '../../hooks/useScheduleAccess';
import useSite from '../../hooks/useSite';
import useSlots from '../../hooks/useSlots';
import useSlotStatus from '../../hooks/useSlotStatus';
import { describeSlotPower } from '../../utils/slotText';
import { capitalizeText, joinParts } from '../../utils/text';
import ListRow from '../common/ListRow';

function SlotRow({ slot, ...rowProps }) {
  const format = useFormat();
  const site = useSite();
  const { isInOtherMode } = useScheduleAccess();
  const status = useSlotStatus(slot);
  const isUpcoming = Date.parse(slot.start) > useNow();
  const { t, formatDay, formatTimeRange } = format;

  const title = t(`schedule.next.${isUpcoming ? 'upcoming' : status}`, {
    action: t(`common.actions.${slot.action}`).toLowerCase(),
    range: formatTimeRange(slot.start, slot.end),
  });
  const details = joinParts(
    isUpcoming && formatDay(slot.start),
    describeSlotPower(format, slot, site),
    t(`schedule.next.origins.${slot.origin}`),
  );
  const subtitle = isInOtherMode ? t('schedule.next.otherMode') : capitalizeText(details);
  return <ListRow title={title} subtitle={subtitle} {...rowProps} />;
}

export default function NextSlotRow() {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { data, slots } = useSlots();
  const slot = findNextSlot(slots, useNow());
  const rowProps = { icon: 'calendar-clock', onPress: () => navigation.navigate('Schedule') };
  if (slot) {
    return <SlotRow slot={slot} {...rowProps} />;
  }
  return (
    <ListRow title={t('schedule.title')} subtitle={data && t('schedule.next.none')} {...rowProps} />
  );
}
