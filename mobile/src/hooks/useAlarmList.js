import { SECOND_MS } from '@komora/domain/time';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { alarmPageResource } from '../store/resources/alarmResources';
import { selectAlarmList, selectUnfilteredFetchedAtMs } from '../store/selectors/alarmSelectors';
import {
  acknowledgeListedAlarms,
  loadOlderAlarms,
  refreshAlarms,
} from '../store/thunks/alarmThunks';
import useFocusedSelector from './useFocusedSelector';
import usePendingCallback from './usePendingCallback';
import useResource from './useResource';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** Lists the alarms of `source`, or of every source for `undefined`. */
export default function useAlarmList(source) {
  const dispatch = useDispatch();
  const resource = useResource(alarmPageResource, source, {
    refreshIntervalMs: REFRESH_INTERVAL_MS,
  });
  const { items, nextCursor } = useFocusedSelector(state => selectAlarmList(state, source));
  const unfilteredFetchedAtMs = useFocusedSelector(selectUnfilteredFetchedAtMs);
  const [failedCursor, setFailedCursor] = useState();

  const [loadNextPage, isLoadingOlder] = usePendingCallback(async () => {
    setFailedCursor(undefined);
    if (!(await dispatch(loadOlderAlarms(source)))) {
      setFailedCursor(nextCursor);
    }
  });

  return {
    resource,
    alarms: items,
    fetchedAtMs: resource.fetchedAtMs ?? unfilteredFetchedAtMs,
    hasOlder: nextCursor !== null,
    isLoadingOlder,
    hasOlderFailed: failedCursor === nextCursor,
    loadOlder() {
      if (nextCursor && !isLoadingOlder) {
        loadNextPage();
      }
    },
    refresh: () => dispatch(refreshAlarms()),
    acknowledgeAll: () => dispatch(acknowledgeListedAlarms(source)),
  };
}
