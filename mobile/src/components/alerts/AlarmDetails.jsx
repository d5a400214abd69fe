import useAlarmFormat from '../../hooks/useAlarmFormat';
import { describeAlarm, getAlarmPhase } from '../../utils/alarmText';
import { capitalizeText, joinParts } from '../../utils/text';
import DetailCard from '../common/DetailCard';
import RowGroup from '../common/RowGroup';
import StatusChip from '../common/StatusChip';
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
      <DetailCard
        icon={icon}
        tone={tone}
        chip={<StatusChip label={status} tone={phase === 'ended' ? 'muted' : tone} />}
        title={title}
        description={description}
      />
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
