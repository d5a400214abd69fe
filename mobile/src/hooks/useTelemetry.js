import isDeepEqual from 'fast-deep-equal';
import { selectLiveStatus, selectTelemetry } from '../store/selectors/telemetrySelectors';
import useFocusedSelector from './useFocusedSelector';

function pickFields(telemetry, fieldNames) {
  return telemetry && fieldNames
    ? Object.fromEntries(fieldNames.map(name => [name, telemetry[name]]))
    : telemetry;
}

function selectCachedAt(state) {
  return selectLiveStatus(state) === 'live' ? null : (selectTelemetry(state)?.ts ?? null);
}

/**
 * Returns the selected site's telemetry (undefined before the first reply) and its live status.
 * With `fieldNames`, it holds only those fields and the caller renders only when one changes.
 * `cachedAt` is the time of a sample that is not live, otherwise null.
 */
export default function useTelemetry(fieldNames) {
  const telemetry = useFocusedSelector(
    state => pickFields(selectTelemetry(state), fieldNames),
    isDeepEqual,
  );
  const liveStatus = useFocusedSelector(selectLiveStatus);
  const cachedAt = useFocusedSelector(selectCachedAt);
  return { telemetry, liveStatus, isLive: liveStatus === 'live', cachedAt };
}
