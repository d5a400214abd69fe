import { LOW_SOC_THRESHOLD_RANGE } from '@komora/domain/preferences';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import useSites from '../../hooks/useSites';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Slider from '../common/Slider';
import ToggleRow from '../common/ToggleRow';

const TOGGLE_ICONS = {
  outage: 'transmission-tower-off',
  alarms: 'alert-octagon',
  schedule: 'calendar-check',
  lowSoc: 'battery-low',
};

export default function NotificationToggles({ prefs, disabled, onChange }) {
  const { t, formatPercent } = useFormat();
  const navigation = useNavigation();
  const { requestPermission } = useNotificationPermission();
  const { sites } = useSites();
  const mutedCount = sites.filter(site => prefs.mutedSiteIds.includes(site.id)).length;

  function handleToggle(toggle, isEnabled) {
    onChange({ [toggle]: isEnabled });
    if (isEnabled) {
      requestPermission();
    }
  }

  return (
    <RowGroup>
      {Object.entries(TOGGLE_ICONS).map(([toggle, icon]) => (
        <ToggleRow
          key={toggle}
          icon={icon}
          title={t(`alerts.channels.${toggle}`)}
          value={prefs[toggle]}
          disabled={disabled}
          onChange={isEnabled => handleToggle(toggle, isEnabled)}
        />
      ))}
      <View style={styles.threshold}>
        <Slider
          {...LOW_SOC_THRESHOLD_RANGE}
          label={t('alerts.settings.threshold')}
          value={prefs.lowSocThreshold}
          valueText={formatPercent(prefs.lowSocThreshold)}
          disabled={disabled}
          onChange={lowSocThreshold => onChange({ lowSocThreshold })}
        />
      </View>
      {(sites.length > 1 || mutedCount > 0) && (
        <ListRow
          icon={mutedCount > 0 ? 'bell-off' : 'home-group'}
          title={t('alerts.settings.sites')}
          subtitle={
            mutedCount > 0
              ? t('alerts.settings.mutedCount', { count: mutedCount })
              : t('alerts.settings.noMutedSites')
          }
          onPress={() => navigation.navigate('MutedSites')}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  threshold: { paddingBottom: 14 },
});
