import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import { movePeriod } from '../../utils/clockPeriod';
import { formatMinuteOfDay } from '../../utils/timeFormat';
import Icon from './Icon';
import PressableSurface from './PressableSurface';
import QuarterHourPicker from './QuarterHourPicker';
import Typography from './Typography';

function TimeButton({ label, minuteOfDay, expanded, invalid, onPress }) {
  const colors = useColors();
  const validBorderColor = expanded ? colors.primary : colors.outline;
  return (
    <PressableSurface
      aria-label={`${label} ${formatMinuteOfDay(minuteOfDay)}`}
      aria-expanded={expanded}
      onPress={onPress}
      style={[
        styles.button,
        expanded && { backgroundColor: colors.tint },
        { borderColor: invalid ? colors.error : validBorderColor },
      ]}
    >
      <View>
        <Typography variant="caption" color="muted">
          {label}
        </Typography>
        <Typography variant="value" numeric>
          {formatMinuteOfDay(minuteOfDay)}
        </Typography>
      </View>
      <Icon name={expanded ? 'unfold-less-horizontal' : 'unfold-more-horizontal'} color="muted" />
    </PressableSurface>
  );
}

/** Edits a period of utils/clockPeriod in quarter hours. A changed start takes the end along. */
export default function TimeRangeField({ value, onChange, invalid = false }) {
  const { t } = useTranslation();
  const [expandedKey, setExpandedKey] = useState(null);

  function handleChange(minuteOfDay) {
    onChange(
      expandedKey === 'startMinute'
        ? movePeriod(value, minuteOfDay)
        : { ...value, endMinute: minuteOfDay },
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.buttons}>
        {['startMinute', 'endMinute'].map(key => (
          <TimeButton
            key={key}
            label={t(`common.timeRange.${key}`)}
            minuteOfDay={value[key]}
            expanded={key === expandedKey}
            invalid={invalid}
            onPress={() => setExpandedKey(key === expandedKey ? null : key)}
          />
        ))}
      </View>
      {expandedKey && (
        <QuarterHourPicker minuteOfDay={value[expandedKey]} onChange={handleChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: {
    alignItems: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
    justifyContent: 'space-between',
    minWidth: '45%',
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
});
