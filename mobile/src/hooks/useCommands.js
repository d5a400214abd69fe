import { useDispatch } from 'react-redux';
import { commandDismissed, selectLatestCommand } from '../store/slices/commandSlice';
import { retryCommand, sendCommand } from '../store/thunks/commandThunks';
import useFocusedSelector from './useFocusedSelector';
import useSite from './useSite';
import useTelemetry from './useTelemetry';

function getReadOnlyReason(site, controlState) {
  if (site.role === 'viewer') {
    return 'viewer';
  }
  return ['monitoringOnly', 'conflict'].includes(controlState) ? controlState : null;
}

/** With a `readOnlyReason` the actions are hidden; otherwise they are enabled by `canSend`. */
export default function useCommands() {
  const dispatch = useDispatch();
  const site = useSite();
  const { telemetry, isLive } = useTelemetry(['controlState']);
  const latestCommand = useFocusedSelector(state => selectLatestCommand(state, site.id));
  const readOnlyReason = getReadOnlyReason(site, telemetry?.controlState);
  return {
    latestCommand,
    readOnlyReason,
    canSend: isLive && !readOnlyReason && latestCommand?.status !== 'pending',
    sendCommand: request => dispatch(sendCommand(site, request)),
    retryCommand: () => dispatch(retryCommand(site)),
    dismissCommand: () => dispatch(commandDismissed({ siteId: site.id, id: latestCommand.id })),
  };
}
