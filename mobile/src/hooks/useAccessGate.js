import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sitesResource } from '../store/resources/siteResources';
import { lockRequested, selectIsLocked, selectIsLockOfferDue } from '../store/slices/lockSlice';
import useConnection from './useConnection';
import useIsCovered from './useIsCovered';

export default function useAccessGate() {
  const dispatch = useDispatch();
  const { connectionStatus, isConnected } = useConnection();
  const [isMismatchDismissed, setIsMismatchDismissed] = useState(false);
  if (isConnected && isMismatchDismissed) {
    setIsMismatchDismissed(false);
  }

  // Android can close the app and keep its process, so the next launch may reuse this store.
  useEffect(
    () => () => {
      dispatch(lockRequested());
    },
    [dispatch],
  );

  return {
    isLocked: useSelector(selectIsLocked),
    isCovered: useIsCovered(),
    isLockOfferDue: useSelector(selectIsLockOfferDue),
    hasPinMismatch: connectionStatus === 'pinMismatch' && !isMismatchDismissed,
    dismissPinMismatch: () => setIsMismatchDismissed(true),
    retryConnection: () => dispatch(sitesResource.fetchData()),
  };
}
