import { useTranslation } from 'react-i18next';
import { padTwoDigits } from '../../utils/timeFormat';
import ChoiceGrid from './ChoiceGrid';

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, value) => ({
  value,
  label: padTwoDigits(value),
}));
const MINUTE_OPTIONS = [0, 15, 30, 45].map(value => ({ value, label: `:${padTwoDigits(value)}` }));

export default function QuarterHourPicker({ minuteOfDay, onChange }) {
  const { t } = useTranslation();
  const selectedHour = Math.floor(minuteOfDay / 60);
  const selectedMinute = minuteOfDay % 60;
  return (
    <>
      <ChoiceGrid
        label={t('common.timeRange.hour')}
        options={HOUR_OPTIONS}
        value={selectedHour}
        onChange={hour => onChange(hour * 60 + selectedMinute)}
      />
      <ChoiceGrid
        label={t('common.timeRange.minutes')}
        options={MINUTE_OPTIONS}
        value={selectedMinute}
        onChange={minute => onChange(selectedHour * 60 + minute)}
      />
    </>
  );
}
