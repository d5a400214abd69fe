import { useTranslation } from 'react-i18next';
import useAlarmSummary from '../../hooks/useAlarmSummary';
import TabBadge from '../layout/TabBadge';

export default function AlertsTabBadge() {
  const { t } = useTranslation();
  const { openAlarmCount } = useAlarmSummary();
  return (
    <TabBadge count={openAlarmCount} label={t('alerts.openCount', { count: openAlarmCount })} />
  );
}
