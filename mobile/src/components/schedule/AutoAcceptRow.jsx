import { useTranslation } from 'react-i18next';
import useScheduleAccess from '../../hooks/useScheduleAccess';
import useScheduleChanges from '../../hooks/useScheduleChanges';
import useSite from '../../hooks/useSite';
import ToggleRow from '../common/ToggleRow';

export default function AutoAcceptRow() {
  const { t } = useTranslation();
  const site = useSite();
  const { readOnlyReason, isConnected } = useScheduleAccess();
  const { saveSettings, isSaving } = useScheduleChanges();
  if (readOnlyReason) {
    return null;
  }
  return (
    <ToggleRow
      icon="autorenew"
      title={t('schedule.autoAccept.title')}
      subtitle={t('schedule.autoAccept.subtitle')}
      value={site.autoAcceptPlan}
      disabled={!isConnected || isSaving}
      onChange={autoAcceptPlan => saveSettings({ autoAcceptPlan })}
    />
  );
}
