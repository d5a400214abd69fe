import { useNavigation } from '@react-navigation/native';
import { ACTION_APPEARANCE } from '../../config/appearance';
import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import { summarizeSlot } from '../../utils/slotText';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SlotStatusChip from './SlotStatusChip';

export default function SlotList({ slots }) {
  const format = useFormat();
  const navigation = useNavigation();
  const site = useSite();

  return (
    <RowGroup>
      {slots.map(slot => (
        <ListRow
          key={slot.id}
          minTextWidth={132}
          {...ACTION_APPEARANCE[slot.action]}
          title={format.formatTimeRange(slot.start, slot.end)}
          subtitle={summarizeSlot(format, slot, site)}
          trailing={<SlotStatusChip slot={slot} />}
          onPress={() => navigation.navigate('SlotDetail', { slotId: slot.id })}
        />
      ))}
    </RowGroup>
  );
}
