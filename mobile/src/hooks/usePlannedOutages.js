import { listPlannedWindows, listWindowsInRange } from '@komora/domain/outageWindows';
import useSiteOutages from './useSiteOutages';

/** Returns the site's planned outage windows that overlap `range`. */
export default function usePlannedOutages(range) {
  const { outages } = useSiteOutages();
  return listWindowsInRange(listPlannedWindows(outages?.windows ?? []), range);
}
