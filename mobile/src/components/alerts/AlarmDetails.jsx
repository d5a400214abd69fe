import { StyleSheet, View } from 'react-native';
import useAlarmFormat from '../../hooks/useAlarmFormat';
import { describeAlarm, getAlarmPhase } from '../../utils/alarmText';
import { capitalizeText, joinParts } from '../../utils/text';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import RowGroup from '../common/RowGroup';
import StatusChip from '../common/StatusChip';
import Typography from '../common/Typography';
import ValueRow from '../common/ValueRow';
import AlarmSteps from './AlarmSteps';

export default function AlarmDetails({ alarm }) {
  const format = useAlarmFormat(alarm);
  const { t, formatDateTime } = format;
  const { icon, tone, title, description, steps } = describeAlarm(alarm, format);
  const phase = getAlarmPhase(alarm);
  const status = joinParts(
    t(`alerts.severities.${alarm.severity}`),
    phase !== 'event' && t(`alerts.${phase}`),
  );

  const facts = {
    site: alarm.siteName,
    source: t(`alerts.sourceNames.${alarm.source}`),
    code: alarm.code,
    deviceCode: alarm.params.deviceCode,
    time: capitalizeText(formatDateTime(alarm.ts)),
    endTime: phase === 'ended' && capitalizeText(formatDateTime(alarm.clearedAt)),
  };

  return (
    <>
      <Card>
        <View style={styles.header}>
          <IconTile icon={icon} tone={tone} />
          <StatusChip label={status} tone={phase === 'ended' ? 'muted' : tone} />
        </View>
        <View style={styles.text}>
          <Typography role="heading" variant="value">
            {title}
          </Typography>
          <Typography color="muted">{description}</Typography>
        </View>
      </Card>
      {steps.length > 0 && <AlarmSteps steps={steps} />}
      <RowGroup>
        {Object.entries(facts).map(
          ([key, value]) =>
            Boolean(value) && (
              <ValueRow key={key} label={t(`alerts.detail.${key}`)} value={value} />
            ),
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    justifyContent: 'space-between',
  },
  text: { gap: 6 },
});
