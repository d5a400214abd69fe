import { useSelector } from 'react-redux';
import { selectIsCovered } from '../store/slices/lockSlice';

/** Returns whether content must be hidden because the lock may engage on the next resume. */
export default function useIsCovered() {
  return useSelector(selectIsCovered);
}
