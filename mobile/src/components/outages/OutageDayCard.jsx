import {
  listPlannedWindows,
  listRemainingWindows,
  listWindowsInRange,
  omitSwitchoverWindows,
  sumWindowDurationMs,
} from '@komora/domain/outageWindows';
import { getDayRange } from '@komora/domain/time';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../config/palette';
import useColors from '../../hooks/useColors';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useSite from '../../hooks/useSite';
import { DAY_APPEARANCE, getDayStatus } from '../../utils/outageText';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import OutageTimeline from './OutageTimeline';
import OutageWindowRow from './OutageWindowRow';

export default function OutageDayCard({ title, date, outages, findCoverage }) {
  const { t, formatDuration, formatTimeRange } = useFormat();
  const colors = useColors();
  const nowMs = useNow();
  const { timezone } = useSite();

  const status = getDayStatus(outages, { date, nowMs });
  const dayRange = getDayRange(date, timezone);
  const windows = listWindowsInRange(outages.windows, dayRange);
  const outageDurationMs = sumWindowDurationMs(listPlannedWindows(windows), dayRange);
  const listedWindows = listRemainingWindows(
    listWindowsInRange(
      status === 'unmarked' ? outages.markedWindows : omitSwitchoverWindows(outages.windows),
      dayRange,
    ),
    nowMs,
  );
  const windowLabels = windows.map(
    ({ start, end, kind }) => `${t(`outages.window.${kind}`)} ${formatTimeRange(start, end)}`,
  );

  return (
    <Card
      title={title}
      caption={
        outageDurationMs > 0 &&
        t('outages.withoutPower', { duration: formatDuration(outageDurationMs) })
      }
    >
      <OutageTimeline
        day={dayRange}
        windows={windows}
        nowMs={nowMs}
        trackColor={TONES[DAY_APPEARANCE[status].tone].background}
        label={windowLabels.join(', ') || t(`outages.day.${status}.title`)}
      />
      <View style={[styles.rows, { borderTopColor: colors.divider }]}>
        {(listedWindows.length === 0 || status === 'emergency') && (
          <ListRow
            dense
            {...DAY_APPEARANCE[status]}
            title={t(`outages.day.${status}.title`)}
            subtitle={t(`outages.day.${status}.message`)}
          />
        )}
        {listedWindows.map(window => (
          <OutageWindowRow key={window.start} window={window} coverage={findCoverage(window)} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { borderTopWidth: 1, gap: 12, paddingTop: 12 },
});
