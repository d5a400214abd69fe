import { STATUS_APPEARANCE } from '../../config/appearance';
import useCommands from '../../hooks/useCommands';
import useConnection from '../../hooks/useConnection';
import useFormat from '../../hooks/useFormat';
import useTelemetry from '../../hooks/useTelemetry';
import Banner from '../common/Banner';
import TelemetryBanner from '../dashboard/TelemetryBanner';

const READ_ONLY_APPEARANCE = {
  viewer: { icon: 'eye-outline', tone: 'primary' },
  monitoringOnly: { icon: 'monitor-eye', tone: 'primary' },
  conflict: { icon: 'alert', tone: 'error' },
};

/** Explains why the controls are hidden or disabled. */
export default function ControlNotice() {
  const { t, formatTimestamp } = useFormat();
  const { cachedAt } = useTelemetry([]);
  const { connectionStatus, isConnected } = useConnection();
  const { readOnlyReason } = useCommands();

  if (!isConnected && !readOnlyReason) {
    return (
      <Banner
        {...STATUS_APPEARANCE[connectionStatus]}
        title={t('common.connectToControl')}
        message={t('control.cachedAt', { time: formatTimestamp(cachedAt) })}
      />
    );
  }
  return (
    <>
      <TelemetryBanner />
      {readOnlyReason && (
        <Banner
          {...READ_ONLY_APPEARANCE[readOnlyReason]}
          title={t(`control.readOnly.${readOnlyReason}.title`)}
          message={t(`control.readOnly.${readOnlyReason}.message`)}
        />
      )}
    </>
  );
}
