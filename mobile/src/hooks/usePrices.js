import { MINUTE_MS } from '@komora/domain/time';
import { pricesResource } from '../store/resources/scheduleResources';
import useResource from './useResource';
import useSite from './useSite';

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
const NO_PRICES = [];

/** Returns the `prices` of the site's zone (empty until loaded) with the fields of `useResource`. */
export default function usePrices() {
  const { priceZone } = useSite();
  const resource = useResource(pricesResource, priceZone, {
    refreshIntervalMs: REFRESH_INTERVAL_MS,
  });
  return { ...resource, prices: resource.data ?? NO_PRICES };
}
