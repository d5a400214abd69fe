import { findOutageUncoveredBy } from '@komora/domain/outageCoverage';
import { MINUTE_MS, toIsoString } from '@komora/domain/time';
import { useMemo } from 'react';
import { roundCoverage, selectForecastInputs } from '../store/selectors/outageSelectors';
import useFocusedSelector from './useFocusedSelector';
import useLoadProfile from './useLoadProfile';
import useNow from './useNow';
import useSiteOutages from './useSiteOutages';

/** Returns the coverage of the first planned outage that a manual command leaves short, or null. */
export default function useUncoveredOutage({ type, powerKW, durationMin }) {
  useSiteOutages();
  useLoadProfile();
  const nowMs = useNow();
  const inputs = useFocusedSelector(selectForecastInputs);
  return useMemo(() => {
    const [start, end] = [nowMs, nowMs + durationMin * MINUTE_MS].map(toIsoString);
    const coverage = findOutageUncoveredBy({ start, end, action: type, powerKW }, inputs);
    return coverage && roundCoverage(coverage);
  }, [type, powerKW, durationMin, inputs, nowMs]);
}
