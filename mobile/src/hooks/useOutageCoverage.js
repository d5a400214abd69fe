import { getOverlapMs, toRange } from '@komora/domain/time';
import { selectOutageCoverages } from '../store/selectors/outageSelectors';
import useFocusedSelector from './useFocusedSelector';
import useLoadProfile from './useLoadProfile';
import useSlots from './useSlots';
import useTelemetry from './useTelemetry';

/** `findCoverage(window)` returns `{status, shortfallMs}`; undefined without a current forecast. */
export default function useOutageCoverage() {
  useSlots();
  const { isLearning } = useLoadProfile();
  const { isLive } = useTelemetry([]);
  const coverages = useFocusedSelector(selectOutageCoverages);

  function findCoverage(window) {
    return isLive
      ? coverages.find(coverage => getOverlapMs(toRange(coverage.window), toRange(window)) > 0)
      : undefined;
  }

  return { findCoverage, isLearning };
}
