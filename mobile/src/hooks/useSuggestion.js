import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { suggestionResource } from '../store/resources/scheduleResources';
import useForegroundInterval from './useForegroundInterval';
import useResource from './useResource';
import useSite from './useSite';

const PENDING_POLL_INTERVAL_MS = 1.5 * SECOND_MS;

/** Returns `useResource` for the site's suggested plan, polled faster while it is calculated. */
export default function useSuggestion() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const siteId = useSite().id;
  const resource = useResource(suggestionResource, siteId, { refreshIntervalMs: MINUTE_MS });
  useForegroundInterval(() => dispatch(suggestionResource.fetchIfOutdated(siteId, SECOND_MS)), {
    intervalMs: PENDING_POLL_INTERVAL_MS,
    enabled: isFocused && !resource.failure && resource.data?.status === 'pending',
  });
  return resource;
}
