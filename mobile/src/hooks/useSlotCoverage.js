import { findOutageUncoveredBy } from '@komora/domain/outageCoverage';
import { roundCoverage, selectForecastInputs } from '../store/selectors/outageSelectors';
import useFocusedSelector from './useFocusedSelector';
import useLoadProfile from './useLoadProfile';
import useSlots from './useSlots';

/** Returns the coverage of the first outage that a new, edited or stored `slot` leaves short. */
export default function useSlotCoverage(slot) {
  useLoadProfile();
  const inputs = useFocusedSelector(selectForecastInputs);
  const otherSlots = useSlots().slots.filter(({ id }) => id !== slot.id);
  const coverage = findOutageUncoveredBy(slot, { ...inputs, slots: otherSlots });
  return coverage && roundCoverage(coverage);
}
