import { HISTORY_RANGES } from '@komora/domain/history';
import { MINUTE_MS } from '@komora/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useNow from '../../hooks/useNow';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import FailureState from '../common/FailureState';
import SegmentedControl from '../common/SegmentedControl';
import ChartSkeleton from './ChartSkeleton';

// Slightly longer than the slowest refresh interval.
const MAX_CURRENT_AGE_MS = 6 * MINUTE_MS;

function ChartContent({ resource: { data: history, failure, refresh }, Chart }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  if (!history) {
    return failure ? <FailureState failure={failure} onRetry={refresh} /> : <ChartSkeleton />;
  }
  if (history.points.length === 0) {
    return (
      <EmptyState
        icon="chart-line"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      />
    );
  }
  const isCurrent = !failure && nowMs - history.endMs <= MAX_CURRENT_AGE_MS;
  return <Chart key={history.range} history={history} isCurrent={isCurrent} />;
}

/** The range selector over `Chart`, or over the state of `resource` while it has no points. */
export default function HistoryChartCard({ title, range, onRangeChange, resource, Chart }) {
  const { t } = useTranslation();
  const options = Object.keys(HISTORY_RANGES).map(value => ({
    value,
    label: t(`history.ranges.${value}`),
  }));
  return (
    <Card title={title}>
      <SegmentedControl
        label={t('history.rangeLabel')}
        options={options}
        value={range}
        onChange={onRangeChange}
      />
      <View style={styles.content}>
        <ChartContent resource={resource} Chart={Chart} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of a chart with its readout and legend, so that a change of range moves nothing.
  content: { gap: 10, minHeight: 336 },
});
