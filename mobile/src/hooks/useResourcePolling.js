import { SECOND_MS } from '@komora/domain/time';
import { useDispatch, useSelector } from 'react-redux';
import { selectConnectionStatus, selectHasNetwork } from '../store/slices/connectionSlice';
import useForegroundInterval from './useForegroundInterval';

// Components that ask for one entry within this period share a request.
const DEDUPLICATION_PERIOD_MS = 3 * SECOND_MS;
const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Fetches the entry now, after a resume or a reconnection, and every `refreshIntervalMs`. A request
 * that was lost while the server answers others is retried.
 */
export default function useResourcePolling(
  resource,
  argument,
  { refreshIntervalMs, enabled = true },
) {
  const dispatch = useDispatch();
  const hasNetwork = useSelector(selectHasNetwork);
  const isConnected = useSelector(state => selectConnectionStatus(state) === 'connected');
  const wasRequestLost = useSelector(
    state => resource.selectEntry(state, argument).error?.kind === 'unreachable',
  );
  useForegroundInterval(
    () => dispatch(resource.fetchIfOutdated(argument, DEDUPLICATION_PERIOD_MS)),
    {
      intervalMs: isConnected && wasRequestLost ? RETRY_INTERVAL_MS : refreshIntervalMs,
      enabled: enabled && hasNetwork,
      restartKey: `${resource.getEntryId(argument)}:${isConnected}`,
    },
  );
}
