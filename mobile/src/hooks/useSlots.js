import { MINUTE_MS } from '@komora/domain/time';
import { slotsResource } from '../store/resources/scheduleResources';
import useResource from './useResource';
import useSite from './useSite';

const NO_SLOTS = [];

/** Returns the site's `slots` (empty until loaded) with the fields of `useResource`. */
export default function useSlots() {
  const resource = useResource(slotsResource, useSite().id, { refreshIntervalMs: MINUTE_MS });
  return { ...resource, slots: resource.data ?? NO_SLOTS };
}
