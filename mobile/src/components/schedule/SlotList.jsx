import { useNavigation } from '@react-navigation/native';
import { ACTION_APPEARANCE } from '../../config/appearance';
import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import { describeSlotAction } from '../../utils/slotText';
import { joinParts } from '../../utils/text';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SlotStatusChip from './SlotStatusChip';

export default function SlotList({ slots }) {
  const format = useFormat();
  const navigation = useNavigation();
  const site = useSite();

  function describeSlot(slot) {
    const origin = slot.origin === 'user' && format.t('schedule.yours');
    const detail = slot.energyKWh > 0 ? format.formatEnergy(slot.energyKWh) : origin;
    return joinParts(describeSlotAction(format, slot, site), detail);
  }

  return (
    <RowGroup>
      {slots.map(slot => (
        <ListRow
          key={slot.id}
          {...ACTION_APPEARANCE[slot.action]}
          title={format.formatTimeRange(slot.start, slot.end)}
          subtitle={describeSlot(slot)}
          trailing={<SlotStatusChip status={slot.status} />}
          onPress={() => navigation.navigate('SlotDetail', { slotId: slot.id })}
        />
      ))}
    </RowGroup>
  );
}
