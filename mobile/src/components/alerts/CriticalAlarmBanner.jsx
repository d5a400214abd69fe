import { useNavigation } from '@react-navigation/native';
import useAlarmSummary from '../../hooks/useAlarmSummary';
import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import { describeAlarm } from '../../utils/alarmText';
import { joinParts } from '../../utils/text';
import Banner from '../common/Banner';

/** The selected site's newest critical alarm, for as long as it is active. */
export default function CriticalAlarmBanner() {
  const navigation = useNavigation();
  const format = useFormat();
  const site = useSite();
  const { criticalAlarms } = useAlarmSummary();
  const [alarm, ...otherAlarms] = criticalAlarms.filter(({ siteId }) => siteId === site.id);
  if (!alarm) {
    return null;
  }

  const { t, formatTimestamp } = format;
  const { icon, tone, title } = describeAlarm(alarm, format);
  return (
    <Banner
      icon={icon}
      tone={tone}
      title={title}
      message={joinParts(
        t('alerts.banner.since', { time: formatTimestamp(alarm.ts) }),
        otherAlarms.length > 0 && t('alerts.banner.more', { moreCount: otherAlarms.length }),
      )}
      actionLabel={t('alerts.banner.open')}
      onAction={() => navigation.navigate('AlertDetail', { alarmId: alarm.id })}
    />
  );
}
