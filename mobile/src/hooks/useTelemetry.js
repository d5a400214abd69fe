import { selectLiveStatus, selectTelemetry } from '../store/selectors/telemetrySelectors';
import useFocusedSelector from './useFocusedSelector';

function pickFields(telemetry, fieldNames) {
  return telemetry && fieldNames
    ? Object.fromEntries(fieldNames.map(name => [name, telemetry[name]]))
    : telemetry;
}

/**
 * Returns the selected site's telemetry (undefined before the first reply) and its live status.
 * With `fieldNames`, it holds only those fields and the caller renders only when one changes.
 */
export default function useTelemetry(fieldNames) {
  const telemetry = useFocusedSelector(state => pickFields(selectTelemetry(state), fieldNames));
  const liveStatus = useFocusedSelector(selectLiveStatus);
  return { telemetry, liveStatus, isLive: liveStatus === 'live' };
}
