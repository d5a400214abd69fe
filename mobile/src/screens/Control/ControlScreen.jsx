import { getPowerDirection } from '@komora/domain/telemetry';
import { memo, useEffect, useRef } from 'react';
import FailureState from '../../components/common/FailureState';
import SkeletonCard from '../../components/common/SkeletonCard';
import StatusChip from '../../components/common/StatusChip';
import CommandOutcomeBanner from '../../components/control/CommandOutcomeBanner';
import ControlNotice from '../../components/control/ControlNotice';
import ControlSummary from '../../components/control/ControlSummary';
import ManualControlCard from '../../components/control/ManualControlCard';
import ModeSelector from '../../components/control/ModeSelector';
import RecentCommands from '../../components/control/RecentCommands';
import RunningActionCard from '../../components/control/RunningActionCard';
import SocLimitsCard from '../../components/control/SocLimitsCard';
import TabScreen from '../../components/layout/TabScreen';
import { STATUS_APPEARANCE } from '../../config/appearance';
import useCommands from '../../hooks/useCommands';
import useFormat from '../../hooks/useFormat';
import useIsLargeText from '../../hooks/useIsLargeText';
import useSite from '../../hooks/useSite';
import useSiteRefresh from '../../hooks/useSiteRefresh';
import useTelemetry from '../../hooks/useTelemetry';
import { joinParts } from '../../utils/text';

// The screen widths at which the status chip fits beside the title. Without it, a banner still
// names every status but the live one.
const STATUS_CHIP_MIN_WIDTHS = { live: 290, other: 390 };

function describeBattery({ t, formatPercent, formatTimestamp }, { telemetry, isLive }) {
  const soc = formatPercent(telemetry.socPct);
  if (!isLive) {
    return t('control.socAt', { soc, time: formatTimestamp(telemetry.ts) });
  }
  const direction = getPowerDirection(telemetry.powerKW);
  return joinParts(soc, direction && t(`control.flow.${direction}`));
}

function ControlPanels() {
  const { readOnlyReason } = useCommands();
  return (
    <>
      <ControlNotice />
      <RunningActionCard />
      {readOnlyReason ? (
        <ControlSummary />
      ) : (
        <>
          <ModeSelector />
          <ManualControlCard />
          <SocLimitsCard />
        </>
      )}
      <RecentCommands />
    </>
  );
}

// The header renders with every sample; the panels subscribe to their own fields.
const MemoizedControlPanels = memo(ControlPanels);

export default function ControlScreen() {
  const format = useFormat();
  const site = useSite();
  const refreshSite = useSiteRefresh();
  const { telemetry, liveStatus, isLive } = useTelemetry();
  const hasStatusChip = !useIsLargeText(STATUS_CHIP_MIN_WIDTHS[isLive ? 'live' : 'other']);
  const hasSample = Boolean(telemetry?.ts);
  const isLoading = !hasSample && liveStatus === 'updating';

  // A new manual action brings its countdown and Stop into view.
  const scrollRef = useRef(null);
  const { origin, startedAt } = telemetry?.runningAction ?? {};
  useEffect(() => {
    if (origin === 'manual') {
      scrollRef.current.scrollTo({ y: 0 });
    }
  }, [origin, startedAt]);

  return (
    <TabScreen
      title={format.t('common.tabs.control')}
      subtitle={joinParts(site.name, hasSample && describeBattery(format, { telemetry, isLive }))}
      trailing={
        hasStatusChip && (
          <StatusChip
            {...STATUS_APPEARANCE[liveStatus]}
            label={format.t(`common.status.${liveStatus}`)}
          />
        )
      }
      notice={<CommandOutcomeBanner />}
      scrollRef={scrollRef}
      onRefresh={refreshSite}
    >
      {hasSample && <MemoizedControlPanels />}
      {isLoading && <SkeletonCard rowCount={2} />}
      {isLoading && <SkeletonCard variant="chart" />}
      {!hasSample && !isLoading && <FailureState failure={liveStatus} onRetry={refreshSite} />}
    </TabScreen>
  );
}
