import useAlarmPolling from '../../hooks/useAlarmPolling';
import useNotificationTap from '../../hooks/useNotificationTap';

/** A component of its own, so that alarm updates do not render the tab navigator. */
export default function NotificationRouter() {
  useNotificationTap();
  useAlarmPolling();
  return null;
}
