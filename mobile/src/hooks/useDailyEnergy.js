import { MINUTE_MS } from '@komora/domain/time';
import { dailyEnergyResource } from '../store/resources/historyResources';
import useResource from './useResource';
import useSite from './useSite';

const DAY_COUNT = 30;
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Like `useResource`, for the selected site's totals of each of the last 30 days. */
export default function useDailyEnergy() {
  const argument = { siteId: useSite().id, dayCount: DAY_COUNT };
  return useResource(dailyEnergyResource, argument, { refreshIntervalMs: REFRESH_INTERVAL_MS });
}
