import { useTranslation } from 'react-i18next';
import useSlotStatus from '../../hooks/useSlotStatus';
import StatusChip from '../common/StatusChip';

export const SLOT_STATUS_APPEARANCE = {
  planned: { icon: 'clock-outline', tone: 'primary' },
  running: { icon: 'play', tone: 'primary' },
  suspended: { icon: 'pause', tone: 'muted' },
  done: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'error' },
  skipped: { icon: 'debug-step-over', tone: 'warning' },
};

export default function SlotStatusChip({ slot }) {
  const { t } = useTranslation();
  const status = useSlotStatus(slot);
  return (
    <StatusChip {...SLOT_STATUS_APPEARANCE[status]} label={t(`schedule.statuses.${status}`)} />
  );
}
