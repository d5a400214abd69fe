import { useSelector } from 'react-redux';
import { alarmSummaryResource } from '../store/resources/alarmResources';

const EMPTY_SUMMARY = { openAlarmCount: 0, criticalAlarms: [] };

/** Reads the summary that `useAlarmPolling` and each push keep current. */
export default function useAlarmSummary() {
  return useSelector(state => alarmSummaryResource.selectData(state)) ?? EMPTY_SUMMARY;
}
