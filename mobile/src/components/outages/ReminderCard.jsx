import { OUTAGE_LEAD_OPTIONS_MIN } from '@komora/domain/outageReminders';
import { isPushEnabled } from '@komora/domain/preferences';
import { useTranslation } from 'react-i18next';
import useConnection from '../../hooks/useConnection';
import useExactAlarms from '../../hooks/useExactAlarms';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import usePreferences from '../../hooks/usePreferences';
import useSite from '../../hooks/useSite';
import Banner from '../common/Banner';
import Card from '../common/Card';
import ChoiceGrid from '../common/ChoiceGrid';

export default function ReminderCard() {
  const { t } = useTranslation();
  const site = useSite();
  const { isConnected } = useConnection();
  const { prefs, updatePrefs } = usePreferences();
  const exactAlarms = useExactAlarms();
  const { requestPermission } = useNotificationPermission();
  const isEnabled = isPushEnabled(prefs, { siteId: site.id, source: 'outage' });

  function savePrefs(changes) {
    updatePrefs(changes);
    requestPermission();
  }

  function enableReminders() {
    savePrefs({ outage: true, mutedSiteIds: prefs.mutedSiteIds.filter(id => id !== site.id) });
  }

  const options = OUTAGE_LEAD_OPTIONS_MIN.map(minutes => ({
    value: minutes,
    label: String(minutes),
    accessibleLabel: t('outages.reminders.option', { minutes }),
  }));

  return (
    <Card title={t('outages.reminders.title')} caption={t('outages.reminders.caption')}>
      <ChoiceGrid
        label={t('outages.reminders.title')}
        options={options}
        value={prefs.outageLeadMin}
        disabled={!isConnected}
        onChange={outageLeadMin => savePrefs({ outageLeadMin })}
      />
      {!isEnabled && (
        <Banner
          tone="primary"
          icon="bell-off"
          title={t('outages.reminders.off')}
          actionLabel={t('outages.reminders.turnOn')}
          onAction={isConnected && enableReminders}
        />
      )}
      {isEnabled && !exactAlarms.isAllowed && (
        <Banner
          icon="alarm"
          title={t('outages.reminders.inexact.title')}
          message={t('outages.reminders.inexact.message')}
          actionLabel={t('outages.reminders.inexact.action')}
          onAction={exactAlarms.openSettings}
        />
      )}
    </Card>
  );
}
