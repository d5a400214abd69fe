import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../utils/toast';
import usePendingCallback from './usePendingCallback';
import usePlatform from './usePlatform';

/**
 * `runChange(thunk)` dispatches a `changeSiteData` thunk and resolves to whether it succeeded.
 * `describeError` gives a failure's `{title, message}`. A sheet covers toasts, so it turns
 * `showsToast` off and renders `failure` itself.
 */
export default function useSiteChange({ describeError, showsToast = true }) {
  const dispatch = useDispatch();
  const { haptics } = usePlatform();
  const [failure, setFailure] = useState(null);

  const [runChange, isSaving] = usePendingCallback(async thunk => {
    const error = await dispatch(thunk);
    haptics.trigger(error ? 'error' : 'success');
    setFailure(error && describeError(error));
    if (error && error.kind !== 'cancelled' && showsToast) {
      showToast({ tone: 'error', ...describeError(error) });
    }
    return !error;
  });

  return { runChange, isSaving, failure };
}
