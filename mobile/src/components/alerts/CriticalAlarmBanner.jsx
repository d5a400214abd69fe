import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import useAlarmSummary from '../../hooks/useAlarmSummary';
import useColors from '../../hooks/useColors';
import useFormat from '../../hooks/useFormat';
import useIsLargeText from '../../hooks/useIsLargeText';
import useSite from '../../hooks/useSite';
import { describeAlarm } from '../../utils/alarmText';
import { joinParts } from '../../utils/text';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Typography from '../common/Typography';

/** The selected site's newest critical alarm, for as long as it is active. */
export default function CriticalAlarmBanner() {
  const navigation = useNavigation();
  const colors = useColors();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const site = useSite();
  const { criticalAlarms } = useAlarmSummary();
  const [alarm, ...otherAlarms] = criticalAlarms.filter(({ siteId }) => siteId === site.id);
  if (!alarm) {
    return null;
  }

  const { t, formatTimestamp } = format;
  const { icon, title } = describeAlarm(alarm, format);
  const status = joinParts(
    t('alerts.banner.since', { time: formatTimestamp(alarm.ts) }),
    otherAlarms.length > 0 && t('alerts.banner.more', { moreCount: otherAlarms.length }),
  );
  return (
    <Card
      aria-live="assertive"
      style={[styles.card, { backgroundColor: colors.errorContainer }]}
      onPress={() => navigation.navigate('AlertDetail', { alarmId: alarm.id })}
    >
      {!isLargeText && (
        <View style={[styles.tile, { backgroundColor: colors.error }]}>
          <Icon name={icon} color="errorContainer" />
        </View>
      )}
      <View style={styles.text}>
        <Typography weight="bold" color="error">
          {title}
        </Typography>
        <Typography variant="caption" color="error">
          {status}
        </Typography>
      </View>
      <Icon name="chevron-right" color="error" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingRight: 12, paddingVertical: 12 },
  tile: { borderRadius: RADII.tile, padding: 9 },
  text: { flex: 1 },
});
