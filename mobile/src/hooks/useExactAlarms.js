import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/slices/connectionSlice';
import usePlatform from './usePlatform';

/** Tracks Android's exact-alarm permission, which the user changes in the system settings. */
export default function useExactAlarms() {
  const { crashReporter, localNotifications } = usePlatform();
  const isForeground = useSelector(selectIsForeground);
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(() => {
    if (isForeground) {
      localNotifications.canScheduleExactAlarms().then(setIsAllowed, crashReporter.captureError);
    }
  }, [crashReporter, isForeground, localNotifications]);

  return { isAllowed, openSettings: () => localNotifications.openExactAlarmSettings() };
}
