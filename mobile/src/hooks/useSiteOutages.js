import { MINUTE_MS } from '@komora/domain/time';
import { siteOutagesResource } from '../store/resources/outageResources';
import useResource from './useResource';
import useSite from './useSite';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns the selected site's `outages` (null until loaded) with the fields of `useResource`. */
export default function useSiteOutages() {
  const resource = useResource(siteOutagesResource, useSite().id, {
    refreshIntervalMs: REFRESH_INTERVAL_MS,
  });
  return { ...resource, outages: resource.data ?? null };
}
