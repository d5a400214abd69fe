import CriticalAlarmBanner from '../../components/alerts/CriticalAlarmBanner';
import BatteryGauge from '../../components/dashboard/BatteryGauge';
import DashboardCards from '../../components/dashboard/DashboardCards';
import ElectricalReadings from '../../components/dashboard/ElectricalReadings';
import SiteHeader from '../../components/dashboard/SiteHeader';
import TelemetryBanner from '../../components/dashboard/TelemetryBanner';
import HeroScreen from '../../components/layout/HeroScreen';
import useSiteRefresh from '../../hooks/useSiteRefresh';

export default function DashboardScreen() {
  const refreshSite = useSiteRefresh();
  const hero = (
    <>
      <SiteHeader />
      <BatteryGauge />
      <ElectricalReadings />
    </>
  );
  return (
    <HeroScreen hero={hero} onRefresh={refreshSite}>
      <CriticalAlarmBanner />
      <TelemetryBanner />
      <DashboardCards />
    </HeroScreen>
  );
}
