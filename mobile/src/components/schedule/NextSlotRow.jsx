import { findNextSlot } from '@komora/domain/slots';
import { useNavigation } from '@react-navigation/native';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useScheduleAccess from '../../hooks/useScheduleAccess';
import useSite from '../../hooks/useSite';
import useSlots from '../../hooks/useSlots';
import { describeSlotPower } from '../../utils/slotText';
import { joinParts } from '../../utils/text';
import ListRow from '../common/ListRow';

function describeNextSlot(format, slot, { site, isInOtherMode }) {
  const { t, formatDay, formatTimeRange } = format;
  const title = t(`schedule.next.${slot.status}`, {
    action: t(`common.actions.${slot.action}`).toLowerCase(),
    range: formatTimeRange(slot.start, slot.end),
  });
  const details = joinParts(
    t(`schedule.origins.${slot.origin}`),
    formatDay(slot.start),
    describeSlotPower(format, slot, site),
  );
  return { title, subtitle: isInOtherMode ? t('schedule.notices.otherMode') : details };
}

export default function NextSlotRow() {
  const format = useFormat();
  const navigation = useNavigation();
  const site = useSite();
  const { isInOtherMode } = useScheduleAccess();
  const { data, slots } = useSlots();
  const slot = findNextSlot(slots, useNow());
  const text = slot
    ? describeNextSlot(format, slot, { site, isInOtherMode })
    : { title: format.t('schedule.title'), subtitle: data && format.t('schedule.next.none') };
  return (
    <ListRow icon="calendar-clock" onPress={() => navigation.navigate('Schedule')} {...text} />
  );
}
