import { useSelector } from 'react-redux';
import { selectFormatByTimezone } from '../store/selectors/alarmSelectors';

/** Like `useFormat`, in the time zone of the alarm's site instead of the selected one. */
export default function useAlarmFormat(alarm) {
  return useSelector(selectFormatByTimezone)(alarm.siteTimezone);
}
