import { SECOND_MS } from '@komora/domain/time';
import { useDispatch, useSelector } from 'react-redux';
import { alarmResource } from '../store/resources/alarmResources';
import { selectListedAlarm, selectUnfilteredFetchedAtMs } from '../store/selectors/alarmSelectors';
import { acknowledgeAlarm } from '../store/thunks/alarmThunks';
import useResource from './useResource';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Until the alarm itself has loaded, `resource` holds its copy from a list. */
export default function useAlarm(alarmId) {
  const dispatch = useDispatch();
  const resource = useResource(alarmResource, alarmId, { refreshIntervalMs: REFRESH_INTERVAL_MS });
  const listedAlarm = useSelector(state => selectListedAlarm(state, alarmId));
  const listedAtMs = useSelector(selectUnfilteredFetchedAtMs);
  return {
    resource: resource.data
      ? resource
      : { ...resource, data: listedAlarm, fetchedAtMs: listedAtMs },
    isMissing: resource.error?.status === 404,
    acknowledge: () => dispatch(acknowledgeAlarm(alarmId)),
  };
}
