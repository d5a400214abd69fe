import { isSiteOnline, isTelemetryStale } from '@komora/domain/telemetry';
import { getRequestFailure } from '../../utils/requestFailure';
import { telemetryResource } from '../resources/siteResources';
import { selectConnectionStatus } from '../slices/connectionSlice';
import { selectNowMs } from '../slices/timeSlice';
import { selectSite } from './siteSelectors';

function selectTelemetryEntry(state) {
  return telemetryResource.selectEntry(state, selectSite(state)?.id);
}

export function selectTelemetry(state) {
  return selectTelemetryEntry(state).data;
}

/** Returns 'live', or the reason why the selected site's telemetry is not: a key of `common.status`. */
export function selectLiveStatus(state) {
  const connectionStatus = selectConnectionStatus(state);
  if (connectionStatus !== 'connected') {
    return connectionStatus;
  }

  const { data: telemetry, fetchedAtMs, isFromCache, error } = selectTelemetryEntry(state);
  const unconfirmedStatus = error ? getRequestFailure(error) : 'updating';
  if (!telemetry || isFromCache) {
    return unconfirmedStatus;
  }
  if (telemetry.ts === null) {
    return 'neverReported';
  }
  // The site is judged at the time of the reply: time spent in the background says nothing about it.
  if (!isSiteOnline(telemetry, fetchedAtMs)) {
    return 'siteOffline';
  }
  if (isTelemetryStale(telemetry, fetchedAtMs)) {
    return 'stale';
  }
  return isTelemetryStale(telemetry, selectNowMs(state)) ? unconfirmedStatus : 'live';
}
