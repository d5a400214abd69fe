import { findNextSlot } from '@komora/domain/slots';
import { useNavigation } from '@react-navigation/native';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useScheduleAccess from '../../hooks/useScheduleAccess';
import useSite from '../../hooks/useSite';
import useSlots from '../../hooks/useSlots';
import useTelemetry from '../../hooks/useTelemetry';
import { describeSlotPower } from '../../utils/slotText';
import { capitalizeText, joinParts } from '../../utils/text';
import ListRow from '../common/ListRow';

const SLOT_ORIGINS = ['userSlot', 'optimiserSlot'];

/** Only live telemetry can tell that a slot is running: an outage or another action can pause it. */
function getSlotPhase(slot, { telemetry, isLive, nowMs }) {
  if (Date.parse(slot.start) > nowMs) {
    return 'upcoming';
  }
  if (!isLive) {
    return 'unconfirmed';
  }
  const { origin, suspendedReason } = telemetry.runningAction ?? {};
  return SLOT_ORIGINS.includes(origin) && !suspendedReason ? 'running' : 'waiting';
}

function describeNextSlot(format, slot, { site, phase, isInOtherMode }) {
  const { t, formatDay, formatTimeRange } = format;
  const title = t(`schedule.next.${phase}`, {
    action: t(`common.actions.${slot.action}`).toLowerCase(),
    range: formatTimeRange(slot.start, slot.end),
  });
  const details = joinParts(
    phase === 'upcoming' && formatDay(slot.start),
    describeSlotPower(format, slot, site),
    t(`schedule.next.origins.${slot.origin}`),
  );
  return {
    title,
    subtitle: isInOtherMode ? t('schedule.next.otherMode') : capitalizeText(details),
  };
}

export default function NextSlotRow() {
  const format = useFormat();
  const navigation = useNavigation();
  const site = useSite();
  const { isInOtherMode } = useScheduleAccess();
  const { data, slots } = useSlots();
  const { telemetry, isLive } = useTelemetry(['runningAction']);
  const nowMs = useNow();
  const slot = findNextSlot(slots, nowMs);
  const phase = slot && getSlotPhase(slot, { telemetry, isLive, nowMs });
  const text = slot
    ? describeNextSlot(format, slot, { site, phase, isInOtherMode })
    : { title: format.t('schedule.title'), subtitle: data && format.t('schedule.next.none') };
  return (
    <ListRow icon="calendar-clock" onPress={() => navigation.navigate('Schedule')} {...text} />
  );
}
