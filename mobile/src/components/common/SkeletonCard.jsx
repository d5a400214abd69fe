import { StyleSheet, View } from 'react-native';
import Card from './Card';
import SkeletonView from './SkeletonView';

function renderRow(_, index) {
  return (
    <View key={index} style={styles.row}>
      <View style={styles.tile} />
      <View style={styles.lines}>
        <View style={styles.shortLine} />
        <View style={styles.longLine} />
      </View>
    </View>
  );
}

function renderChart() {
  return (
    <View style={styles.chartLayout}>
      <View style={styles.shortLine} />
      <View style={styles.longLine} />
      <View style={styles.chart} />
    </View>
  );
}

/** The loading state of a card: `variant` 'rows' with `rowCount` rows, or 'chart'. */
export default function SkeletonCard({ variant = 'rows', rowCount = 3 }) {
  return (
    <Card>
      <SkeletonView>
        {variant === 'chart' ? (
          renderChart()
        ) : (
          <View style={styles.rows}>{Array.from({ length: rowCount }, renderRow)}</View>
        )}
      </SkeletonView>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 20 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  tile: { borderRadius: 12, height: 40, width: 40 },
  lines: { flex: 1, gap: 8 },
  shortLine: { borderRadius: 7, height: 14, width: '40%' },
  longLine: { borderRadius: 6, height: 12, width: '70%' },
  chartLayout: { gap: 12 },
  chart: { borderRadius: 12, height: 164, width: '100%' },
});
