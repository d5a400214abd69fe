import { estimateActionResult } from '@komora/domain/energy';
import { MINUTE_MS } from '@komora/domain/time';
import { ACTION_APPEARANCE } from '../../config/appearance';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useSite from '../../hooks/useSite';
import useTelemetry from '../../hooks/useTelemetry';
import useUncoveredOutage from '../../hooks/useUncoveredOutage';
import { describeRequestedPower } from '../../utils/commandText';
import ConfirmationSheet from '../common/ConfirmationSheet';
import RowGroup from '../common/RowGroup';
import ValueRow from '../common/ValueRow';
import UncoveredOutageWarning from '../outages/UncoveredOutageWarning';
import CommandCostRow from '../schedule/CommandCostRow';

function DischargeWarning({ request }) {
  const coverage = useUncoveredOutage(request);
  return coverage && <UncoveredOutageWarning coverage={coverage} />;
}

function CommandForecast({ request }) {
  const { t, formatDuration, formatPercent, formatTime } = useFormat();
  const site = useSite();
  const { telemetry } = useTelemetry();
  const nowMs = useNow();
  const durationMs = request.durationMin * MINUTE_MS;
  const estimate =
    request.type === 'idle' ? null : estimateActionResult(request, { site, telemetry });
  const priorMode = telemetry.runningAction?.priorMode ?? telemetry.mode;

  return (
    <>
      <RowGroup inset>
        <ValueRow
          label={t('control.confirm.runsUntil')}
          value={`${formatTime(nowMs + durationMs)} (${formatDuration(durationMs)})`}
        />
        {estimate && (
          <ValueRow
            label={t('control.confirm.soc')}
            value={t('control.confirm.socChange', {
              from: formatPercent(telemetry.socPct),
              to: formatPercent(estimate.finalSocPct),
            })}
          />
        )}
        {estimate && <CommandCostRow request={request} estimate={estimate} />}
        <ValueRow label={t('control.confirm.returnsTo')} value={t(`common.modes.${priorMode}`)} />
      </RowGroup>
      {request.type === 'discharge' && <DischargeWarning request={request} />}
    </>
  );
}

export default function CommandConfirmationSheet({ request, ...sheetProps }) {
  const format = useFormat();
  const site = useSite();
  return (
    <ConfirmationSheet
      {...ACTION_APPEARANCE[request.type]}
      title={format.t(`control.confirm.title.${request.type}`, {
        power: describeRequestedPower(format, request, site),
      })}
      subtitle={site.name}
      confirmLabel={format.t(`control.confirm.submit.${request.type}`)}
      {...sheetProps}
    >
      <CommandForecast request={request} />
    </ConfirmationSheet>
  );
}
