import { isAlarmOpen } from '@komora/domain/alarmCodes';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, RADII } from '../../config/theme';
import useAlarmFormat from '../../hooks/useAlarmFormat';
import useColors from '../../hooks/useColors';
import useIsLargeText from '../../hooks/useIsLargeText';
import { describeAlarm, getAlarmPhase } from '../../utils/alarmText';
import { capitalizeText, joinParts } from '../../utils/text';
import Icon from '../common/Icon';
import ListRow, { SIDE_ACCESSORY_MIN_WIDTH } from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import Typography from '../common/Typography';

/** One alarm. The rows of a day form a card, and the first of them carries the day's heading. */
function AlarmRow({ alarm, isFirstOfDay, isLastOfDay, showSiteName }) {
  const colors = useColors();
  const navigation = useNavigation();
  const isStacked = useIsLargeText(SIDE_ACCESSORY_MIN_WIDTH);
  const format = useAlarmFormat(alarm);
  const { t, formatDay, formatTime } = format;
  const { icon, tone, title, summary } = describeAlarm(alarm, format);
  const status = joinParts(
    t(`alerts.severities.${alarm.severity}`),
    t(`alerts.sources.${alarm.source}`),
    getAlarmPhase(alarm) === 'active' ? t('alerts.active') : summary,
  );
  const acknowledgement = t(alarm.acknowledged ? 'alerts.acknowledged' : 'alerts.unacknowledged');
  const subtitle = showSiteName ? `${alarm.siteName}\n${status}` : status;

  const accessory = (
    <View style={isStacked ? styles.accessoryBelow : styles.accessory}>
      <Typography variant="caption" color="muted" numeric maxFontSizeMultiplier={1.3}>
        {formatTime(alarm.ts)}
      </Typography>
      {alarm.acknowledged ? (
        <Icon name="check-all" size={18} color="muted" />
      ) : (
        <View
          style={[
            styles.dot,
            {
              backgroundColor: isAlarmOpen(alarm) ? colors.accent : colors.card,
              borderColor: colors.accent,
            },
          ]}
        />
      )}
    </View>
  );

  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.heading}>
          <SectionHeader subtle title={capitalizeText(formatDay(alarm.ts))} />
        </View>
      )}
      <View
        style={[
          styles.card,
          isFirstOfDay && styles.cardTop,
          isLastOfDay && styles.cardBottom,
          { backgroundColor: colors.card },
        ]}
      >
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          subtitle={subtitle}
          accessory={accessory}
          aria-label={[title, subtitle, formatTime(alarm.ts), acknowledgement].join('. ')}
          style={styles.row}
          onPress={() => navigation.navigate('AlertDetail', { alarmId: alarm.id })}
        />
        {!isLastOfDay && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      </View>
    </View>
  );
}

export default memo(AlarmRow);

const styles = StyleSheet.create({
  heading: { paddingVertical: CARD_GAP },
  card: { paddingHorizontal: 16 },
  cardTop: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card, paddingTop: 2 },
  cardBottom: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    paddingBottom: 2,
  },
  row: { paddingVertical: 12 },
  divider: { height: 1 },
  accessory: { alignItems: 'flex-end', gap: 4 },
  accessoryBelow: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  dot: { borderRadius: 5, borderWidth: 1.5, height: 10, marginVertical: 4, width: 10 },
});
