import { getPowerDirection } from '@komora/domain/telemetry';
import { MINUTE_MS } from '@komora/domain/time';
import { ACTION_APPEARANCE, ACTION_CHART_COLORS } from '../../config/appearance';
import useCommands from '../../hooks/useCommands';
import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import useTelemetry from '../../hooks/useTelemetry';
import { describeReason, describeRequestedPower } from '../../utils/commandText';
import { joinParts } from '../../utils/text';
import Button from '../common/Button';
import Card from '../common/Card';
import IconLabel from '../common/IconLabel';
import ListRow from '../common/ListRow';
import ProgressBar from '../common/ProgressBar';

const SUSPENDED_APPEARANCE = { icon: 'pause-circle', tone: 'muted' };
const POWER_TOLERANCE_KW = 0.2;
const RESERVE_ORIGINS = ['outagePrecharge', 'outageRecharge', 'backupReserve'];

/** Names the measured direction and power, which can differ from the requested ones. */
function describeActivity({ t, formatPower }, { powerKW, runningAction }) {
  if (runningAction.suspendedReason) {
    return t(`control.running.suspended.${runningAction.type}`);
  }
  const direction = getPowerDirection(powerKW);
  return direction
    ? t(`control.running.title.${direction}`, { power: formatPower(Math.abs(powerKW)) })
    : t(`common.actions.${runningAction.type}`);
}

function describeTiming({ t, formatDuration }, { origin, priorMode, endsAt }, remainingMs) {
  const duration = formatDuration(Math.max(MINUTE_MS, remainingMs));
  if (origin === 'manual') {
    return t('control.running.timeLeftThenMode', {
      duration,
      mode: t(`common.modes.${priorMode}`),
    });
  }
  return joinParts(
    t(`control.running.origins.${origin}`),
    endsAt && t('control.running.timeLeft', { duration }),
  );
}

function describeDeviation(format, { powerKW, runningAction }, site) {
  const { type, suspendedReason } = runningAction;
  if (suspendedReason) {
    return describeReason(format, { code: suspendedReason });
  }
  const requestedPowerKW = (type === 'discharge' ? -1 : 1) * (runningAction.powerKW ?? 0);
  if (Math.abs(powerKW - requestedPowerKW) <= POWER_TOLERANCE_KW) {
    return null;
  }
  return format.t(`control.running.requested.${type}`, {
    power: describeRequestedPower(format, runningAction, site),
  });
}

/** Building a reserve says nothing once the outage has begun. */
function isReserveInUse({ origin, suspendedReason }) {
  return RESERVE_ORIGINS.includes(origin) && suspendedReason === 'GRID_OFFLINE';
}

export default function RunningActionCard() {
  const format = useFormat();
  const site = useSite();
  const { telemetry, isLive } = useTelemetry();
  const { canSend, readOnlyReason, sendCommand } = useCommands();
  const { runningAction } = telemetry;
  if (!runningAction || !isLive || isReserveInUse(runningAction)) {
    return null;
  }

  const { type, origin, priorMode, startedAt, endsAt, suspendedReason } = runningAction;
  const remainingMs = Date.parse(endsAt) - Date.parse(telemetry.ts);
  const durationMs = Date.parse(endsAt) - Date.parse(startedAt);
  const deviation = describeDeviation(format, telemetry, site);
  const stopButton = origin === 'manual' && !readOnlyReason && (
    <Button
      compact
      variant="tonal"
      label={format.t('control.running.stop')}
      disabled={!canSend}
      onPress={() => sendCommand({ type: 'setMode', mode: priorMode })}
    />
  );

  return (
    <Card>
      <ListRow
        dense
        {...(suspendedReason ? SUSPENDED_APPEARANCE : ACTION_APPEARANCE[type])}
        title={describeActivity(format, telemetry)}
        subtitle={describeTiming(format, runningAction, remainingMs)}
        trailing={stopButton}
      />
      {endsAt && (
        <ProgressBar
          fraction={1 - remainingMs / durationMs}
          color={suspendedReason ? 'chartNeutral' : ACTION_CHART_COLORS[type]}
        />
      )}
      {deviation && <IconLabel icon="information-outline" label={deviation} />}
    </Card>
  );
}
