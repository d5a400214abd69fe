import useCommands from '../../hooks/useCommands';
import useConnection from '../../hooks/useConnection';
import useFormat from '../../hooks/useFormat';
import useTelemetry from '../../hooks/useTelemetry';
import ConnectionNotice from '../common/ConnectionNotice';
import TelemetryBanner from '../dashboard/TelemetryBanner';
import ReadOnlyNotice from './ReadOnlyNotice';

/** Explains why the controls are hidden or disabled. */
export default function ControlNotice() {
  const { t, formatTimestamp } = useFormat();
  const { cachedAt } = useTelemetry([]);
  const { connectionStatus, isConnected } = useConnection();
  const { readOnlyReason } = useCommands();

  if (!isConnected && !readOnlyReason) {
    const status = t(`common.status.${connectionStatus}`);
    return (
      <ConnectionNotice
        message={t('common.cachedAt', { status, time: formatTimestamp(cachedAt) })}
      />
    );
  }
  return (
    <>
      <TelemetryBanner note={!readOnlyReason && t('control.awaitingReadings')} />
      {readOnlyReason && <ReadOnlyNotice reason={readOnlyReason} />}
    </>
  );
}
