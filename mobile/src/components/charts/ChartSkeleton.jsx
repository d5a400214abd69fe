import { StyleSheet, View } from 'react-native';
import SkeletonView from '../common/SkeletonView';

/** The loading state of a TimeSeriesChart: its readout and its two panels. */
export default function ChartSkeleton() {
  return (
    <SkeletonView>
      <View style={styles.layout}>
        <View style={styles.caption} />
        <View style={styles.statistics} />
        <View style={styles.valuePanel} />
        <View style={styles.powerPanel} />
      </View>
    </SkeletonView>
  );
}

const styles = StyleSheet.create({
  layout: { gap: 12 },
  caption: { borderRadius: 7, height: 14, width: '40%' },
  statistics: { borderRadius: 12, height: 34, width: '80%' },
  valuePanel: { borderRadius: 12, height: 176, width: '100%' },
  powerPanel: { borderRadius: 12, height: 76, width: '100%' },
});
