import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../config/theme';
import useTelemetry from '../../hooks/useTelemetry';
import RowGroup from '../common/RowGroup';
import SkeletonCard from '../common/SkeletonCard';
import HistoryRow from '../history/HistoryRow';
import NextOutageCard from '../outages/NextOutageCard';
import CurrentPriceTile from '../schedule/CurrentPriceTile';
import NextSlotRow from '../schedule/NextSlotRow';
import TemperatureCard from '../temperature/TemperatureCard';
import ModeTile from './ModeTile';

export default function DashboardCards() {
  const { telemetry, liveStatus } = useTelemetry([]);
  if (!telemetry && liveStatus === 'updating') {
    return <SkeletonCard rowCount={4} />;
  }
  return (
    <>
      <TemperatureCard />
      <NextOutageCard />
      <View style={styles.tiles}>
        <ModeTile />
        <CurrentPriceTile />
      </View>
      <RowGroup>
        <NextSlotRow />
        <HistoryRow />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
