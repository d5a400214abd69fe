import { HISTORY_RANGES } from '@komora/domain/history';
import { MINUTE_MS } from '@komora/domain/time';
import { useMemo } from 'react';
import { historyResource } from '../store/resources/historyResources';
import { parseHistory } from '../utils/historySeries';
import useResource from './useResource';
import useSite from './useSite';

const MAX_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Like `useResource`, for one range of the selected site's history, parsed for charts. */
export default function useHistory(range) {
  const site = useSite();
  const refreshIntervalMs = Math.min(HISTORY_RANGES[range].bucketMs, MAX_REFRESH_INTERVAL_MS);
  const resource = useResource(historyResource, { siteId: site.id, range }, { refreshIntervalMs });
  const data = useMemo(() => resource.data && parseHistory(resource.data), [resource.data]);
  return { ...resource, data };
}
