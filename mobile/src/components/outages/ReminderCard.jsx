import { OUTAGE_LEAD_OPTIONS_MIN } from '@komora/domain/outageReminders';
import { isPushEnabled } from '@komora/domain/preferences';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useConnection from '../../hooks/useConnection';
import useExactAlarms from '../../hooks/useExactAlarms';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import usePreferences from '../../hooks/usePreferences';
import useSite from '../../hooks/useSite';
import Banner from '../common/Banner';
import Card from '../common/Card';
import ChoiceChip from '../common/ChoiceChip';

// The options wrap as two halves, so a narrow screen shows two even rows.
const LEAD_OPTION_HALVES = [OUTAGE_LEAD_OPTIONS_MIN.slice(0, 3), OUTAGE_LEAD_OPTIONS_MIN.slice(3)];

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

  function renderOption(leadMin) {
    return (
      <ChoiceChip
        key={leadMin}
        inset
        label={String(leadMin)}
        aria-label={t('outages.reminders.option', { minutes: leadMin })}
        selected={leadMin === prefs.outageLeadMin}
        disabled={!isConnected}
        onPress={() => savePrefs({ outageLeadMin: leadMin })}
        style={styles.option}
      />
    );
  }

  return (
    <Card title={t('outages.reminders.title')} caption={t('outages.reminders.caption')}>
      <View role="radiogroup" aria-label={t('outages.reminders.title')} style={styles.options}>
        {LEAD_OPTION_HALVES.map(options => (
          <View key={options[0]} style={styles.half}>
            {options.map(renderOption)}
          </View>
        ))}
      </View>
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

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  half: { flexDirection: 'row', flexGrow: 1, gap: 6 },
  option: { flexGrow: 1 },
});
