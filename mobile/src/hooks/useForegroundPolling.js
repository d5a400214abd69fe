import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { useDispatch } from 'react-redux';
import { sitesResource, telemetryResource } from '../store/resources/siteResources';
import { tickClock } from '../store/slices/timeSlice';
import useForegroundInterval from './useForegroundInterval';
import useResourcePolling from './useResourcePolling';
import useSite from './useSite';

const TELEMETRY_POLL_INTERVAL_MS = 10 * SECOND_MS;
const SITES_POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** Keeps the clock, the site list and the selected site's telemetry current for every screen. */
export default function useForegroundPolling() {
  const dispatch = useDispatch();
  const site = useSite();
  useForegroundInterval(() => dispatch(tickClock()), { intervalMs: TELEMETRY_POLL_INTERVAL_MS });
  useResourcePolling(sitesResource, undefined, { refreshIntervalMs: SITES_POLL_INTERVAL_MS });
  useResourcePolling(telemetryResource, site?.id, {
    refreshIntervalMs: TELEMETRY_POLL_INTERVAL_MS,
    enabled: site !== null,
  });
}
