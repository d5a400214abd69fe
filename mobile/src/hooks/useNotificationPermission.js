import { useDispatch, useSelector } from 'react-redux';
import { requestNotificationPermission } from '../store/thunks/pushThunks';
import usePlatform from './usePlatform';

/** `permission` is 'granted', 'denied' or 'undetermined'; null until it has been read. */
export default function useNotificationPermission() {
  const dispatch = useDispatch();
  const { localNotifications } = usePlatform();
  const permission = useSelector(state => state.alerts.permission);
  return {
    permission,
    /** Shows the system prompt unless the user has answered it before. */
    requestPermission() {
      if (permission === 'undetermined') {
        dispatch(requestNotificationPermission());
      }
    },
    openSettings: () => localNotifications.openSettings(),
  };
}
