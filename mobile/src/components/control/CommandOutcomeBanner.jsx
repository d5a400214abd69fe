import { getPowerDirection } from '@komora/domain/telemetry';
import useAnnouncement from '../../hooks/useAnnouncement';
import useCommands from '../../hooks/useCommands';
import useFormat from '../../hooks/useFormat';
import usePendingCallback from '../../hooks/usePendingCallback';
import useTelemetry from '../../hooks/useTelemetry';
import { describeCommand, describeReason } from '../../utils/commandText';
import Banner from '../common/Banner';

const OUTCOME_APPEARANCE = {
  pending: { tone: 'primary' },
  confirmed: { tone: 'success', icon: 'check-circle' },
  rejected: { tone: 'error', icon: 'close-circle' },
  timedOut: { tone: 'warning', icon: 'timer-alert-outline' },
};

function describeOutcome(format, { request, status, reason, reasonParams }, { telemetry, isLive }) {
  const { t } = format;
  const direction = isLive && getPowerDirection(telemetry.powerKW);
  if (status === 'rejected') {
    return describeReason(format, { code: reason, params: reasonParams });
  }
  if (status === 'timedOut' && direction) {
    return t('control.outcome.stillReports', {
      flow: t(`control.flow.${direction}`),
      mode: t(`common.modes.${telemetry.mode}`),
    });
  }
  return describeCommand(format, request);
}

/** Follows the latest command from pending to its result. */
export default function CommandOutcomeBanner() {
  const format = useFormat();
  const telemetryState = useTelemetry(['powerKW', 'mode']);
  const { latestCommand, retryCommand, dismissCommand } = useCommands();
  const [handleRetry, isRetrying] = usePendingCallback(retryCommand);
  const status = latestCommand?.status;
  const title = status && format.t(`control.outcome.${status}`);
  useAnnouncement(title);

  if (!latestCommand) {
    return null;
  }
  return (
    <Banner
      {...OUTCOME_APPEARANCE[status]}
      loading={status === 'pending' || isRetrying}
      title={title}
      message={describeOutcome(format, latestCommand, telemetryState)}
      actionLabel={format.t('common.retry')}
      onAction={status === 'timedOut' ? handleRetry : undefined}
      onDismiss={status === 'pending' ? undefined : dismissCommand}
    />
  );
}
