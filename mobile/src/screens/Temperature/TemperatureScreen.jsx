import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import HistoryChartCard from '../../components/charts/HistoryChartCard';
import FailureState from '../../components/common/FailureState';
import SkeletonCard from '../../components/common/SkeletonCard';
import TelemetryBanner from '../../components/dashboard/TelemetryBanner';
import StackScreen from '../../components/layout/StackScreen';
import ProtectionRows from '../../components/temperature/ProtectionRows';
import SensorRows from '../../components/temperature/SensorRows';
import TemperatureChart from '../../components/temperature/TemperatureChart';
import TemperatureSummaryCard from '../../components/temperature/TemperatureSummaryCard';
import TemperatureWarnings from '../../components/temperature/TemperatureWarnings';
import useHistory from '../../hooks/useHistory';
import useSite from '../../hooks/useSite';
import useSiteRefresh from '../../hooks/useSiteRefresh';
import useTelemetry from '../../hooks/useTelemetry';

export default function TemperatureScreen() {
  const { t } = useTranslation();
  const { temperatureThresholds: thresholds } = useSite();
  const { telemetry, liveStatus, isLive } = useTelemetry();
  const refreshSite = useSiteRefresh();
  const [range, setRange] = useState('24h');
  const history = useHistory(range);
  const refreshAll = () => Promise.all([refreshSite(), history.refresh()]);

  if (!telemetry?.ts) {
    return (
      <StackScreen title={t('temperature.title')} onRefresh={refreshAll}>
        {liveStatus === 'updating' ? (
          <SkeletonCard variant="chart" />
        ) : (
          <FailureState failure={liveStatus} onRetry={refreshAll} />
        )}
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('temperature.title')} onRefresh={refreshAll}>
      <TelemetryBanner />
      {isLive && <TemperatureWarnings telemetry={telemetry} thresholds={thresholds} />}
      <TemperatureSummaryCard telemetry={telemetry} thresholds={thresholds} />
      <HistoryChartCard
        range={range}
        onRangeChange={setRange}
        resource={history}
        Chart={TemperatureChart}
      />
      <SensorRows telemetry={telemetry} thresholds={thresholds} isLive={isLive} />
      <ProtectionRows telemetry={telemetry} thresholds={thresholds} isLive={isLive} />
    </StackScreen>
  );
}
