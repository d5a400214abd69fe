import { useIsFocused } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { selectConnectionStatus } from '../store/slices/connectionSlice';
import { getRequestFailure } from '../utils/requestFailure';
import useFocusedSelector from './useFocusedSelector';
import useResourcePolling from './useResourcePolling';

function getFailure(connectionStatus, error) {
  if (connectionStatus !== 'connected') {
    return connectionStatus;
  }
  return error && getRequestFailure(error);
}

/**
 * Reads one entry of `resource` and keeps it current while the screen is focused. `data` is
 * undefined until there is a reply or a cached copy. `failure` is null, or the key of
 * `common.status` that says why the data cannot be refreshed.
 */
export default function useResource(
  resource,
  argument,
  { refreshIntervalMs, enabled = true } = {},
) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  useResourcePolling(resource, argument, { refreshIntervalMs, enabled: enabled && isFocused });

  const result = useFocusedSelector(state => {
    const { data, fetchedAtMs, error } = resource.selectEntry(state, argument);
    return { data, fetchedAtMs, error, failure: getFailure(selectConnectionStatus(state), error) };
  });
  return { ...result, refresh: () => dispatch(resource.fetchData(argument)) };
}
