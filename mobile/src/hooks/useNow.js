import { selectMinuteStartMs } from '../store/slices/timeSlice';
import useFocusedSelector from './useFocusedSelector';

/** Returns the start of the current minute in server time, as epoch milliseconds. */
export default function useNow() {
  return useFocusedSelector(selectMinuteStartMs);
}
