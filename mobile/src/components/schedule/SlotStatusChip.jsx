import { useTranslation } from 'react-i18next';
import StatusChip from '../common/StatusChip';

export const SLOT_STATUS_APPEARANCE = {
  planned: { icon: 'clock-outline', tone: 'primary' },
  running: { icon: 'play', tone: 'primary' },
  done: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'error' },
  skipped: { icon: 'debug-step-over', tone: 'warning' },
};

export default function SlotStatusChip({ status }) {
  const { t } = useTranslation();
  return (
    <StatusChip {...SLOT_STATUS_APPEARANCE[status]} label={t(`schedule.statuses.${status}`)} />
  );
}
