import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { padTwoDigits } from '../../utils/timeFormat';
import ChoiceChip from './ChoiceChip';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = [0, 15, 30, 45];

export default function QuarterHourPicker({ minuteOfDay, onChange }) {
  const { t } = useTranslation();
  const selectedHour = Math.floor(minuteOfDay / 60);
  const selectedMinute = minuteOfDay % 60;
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('common.timeRange.hour')} style={styles.grid}>
        {HOURS.map(hour => (
          <ChoiceChip
            key={hour}
            inset
            label={padTwoDigits(hour)}
            selected={hour === selectedHour}
            onPress={() => onChange(hour * 60 + selectedMinute)}
            style={styles.cell}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('common.timeRange.minutes')} style={styles.grid}>
        {MINUTES.map(minute => (
          <ChoiceChip
            key={minute}
            inset
            label={`:${padTwoDigits(minute)}`}
            selected={minute === selectedMinute}
            onPress={() => onChange(selectedHour * 60 + minute)}
            style={styles.cell}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  cell: { flexBasis: '15%', flexGrow: 1 },
});
