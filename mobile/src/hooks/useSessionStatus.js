import { useSelector } from 'react-redux';
import { selectIsCacheRestored } from '../store/slices/resourcesSlice';

function selectSessionStatus(state) {
  const { status } = state.session;
  return status === 'signedIn' && !selectIsCacheRestored(state) ? 'restoring' : status;
}

/** Returns 'restoring', 'signedOut' or 'signedIn'; 'signedIn' implies that the cache was read. */
export default function useSessionStatus() {
  return useSelector(selectSessionStatus);
}
