import { validateScheduleMode } from '@komora/domain/slots';
import useCommands from './useCommands';
import useConnection from './useConnection';
import useTelemetry from './useTelemetry';

/** With a `readOnlyReason` the slot actions are hidden; otherwise `canEditSlots` enables them. */
export default function useScheduleAccess() {
  const { readOnlyReason } = useCommands();
  const { isConnected } = useConnection();
  const { telemetry, liveStatus } = useTelemetry(['mode']);
  const isArbitrage = validateScheduleMode(telemetry?.mode) === null;
  return {
    readOnlyReason,
    isConnected,
    isSiteOffline: liveStatus === 'siteOffline',
    isInOtherMode: Boolean(telemetry?.mode) && !isArbitrage,
    canEditSlots: isConnected && isArbitrage && !readOnlyReason,
  };
}
