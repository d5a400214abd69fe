import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import HistoryChartCard from '../../components/charts/HistoryChartCard';
import EmptyState from '../../components/common/EmptyState';
import FailureState from '../../components/common/FailureState';
import SkeletonCard from '../../components/common/SkeletonCard';
import TelemetryBanner from '../../components/dashboard/TelemetryBanner';
import BatteryHealthCard from '../../components/history/BatteryHealthCard';
import DailyEnergyCard from '../../components/history/DailyEnergyCard';
import SocChart from '../../components/history/SocChart';
import StackScreen from '../../components/layout/StackScreen';
import useDailyEnergy from '../../hooks/useDailyEnergy';
import useHistory from '../../hooks/useHistory';

function DailyCards({ energy: { data: days, failure, fetchedAtMs, refresh }, dayCount }) {
  if (!days) {
    return failure ? (
      <FailureState failure={failure} onRetry={refresh} />
    ) : (
      <SkeletonCard variant="chart" />
    );
  }
  return (
    <>
      <DailyEnergyCard
        key={dayCount}
        days={days}
        dayCount={dayCount}
        cachedAtMs={failure && fetchedAtMs}
      />
      <BatteryHealthCard days={days} />
    </>
  );
}

export default function HistoryScreen() {
  const { t } = useTranslation();
  const [range, setRange] = useState('24h');
  const history = useHistory(range);
  const energy = useDailyEnergy();
  const refreshAll = () => Promise.all([history.refresh(), energy.refresh()]);

  function renderContent() {
    if (!history.data && !energy.data && energy.failure) {
      return <FailureState failure={energy.failure} onRetry={refreshAll} />;
    }
    if (energy.data?.length === 0) {
      return (
        <EmptyState
          icon="chart-areaspline"
          title={t('history.none.title')}
          message={t('history.none.message')}
        />
      );
    }
    return (
      <>
        <TelemetryBanner />
        <HistoryChartCard
          title={t('history.socTitle')}
          range={range}
          onRangeChange={setRange}
          resource={history}
          Chart={SocChart}
        />
        <DailyCards energy={energy} dayCount={range === '30d' ? 30 : 7} />
      </>
    );
  }

  return (
    <StackScreen title={t('history.title')} onRefresh={refreshAll}>
      {renderContent()}
    </StackScreen>
  );
}
