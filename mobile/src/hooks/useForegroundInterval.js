import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/slices/connectionSlice';

/**
 * While `enabled` and in the foreground, runs `callback` at once and then every `intervalMs`, if
 * given. A change of `restartKey` starts over. No timer exists in the background.
 */
export default function useForegroundInterval(
  callback,
  { intervalMs, enabled = true, restartKey },
) {
  const isForeground = useSelector(selectIsForeground);
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });

  useEffect(() => {
    if (!enabled || !isForeground) {
      return undefined;
    }
    callbackRef.current();
    const intervalId = intervalMs && setInterval(() => callbackRef.current(), intervalMs);
    return () => intervalId && clearInterval(intervalId);
  }, [enabled, intervalMs, isForeground, restartKey]);
}
