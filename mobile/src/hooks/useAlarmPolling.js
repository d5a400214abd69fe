import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import {
  alarmPageResource,
  alarmSummaryResource,
  prefsResource,
} from '../store/resources/alarmResources';
import useAlarmSummary from './useAlarmSummary';
import useResourcePolling from './useResourcePolling';

/** Covers what no push announces: silenced alarms, ended episodes and other users' actions. */
export default function useAlarmPolling() {
  const { criticalAlarms } = useAlarmSummary();
  const refreshIntervalMs = criticalAlarms.length > 0 ? 10 * SECOND_MS : MINUTE_MS;
  useResourcePolling(alarmSummaryResource, undefined, { refreshIntervalMs });
  // Loaded on each resume, so that they are cached before the connection is lost.
  useResourcePolling(alarmPageResource, undefined, {});
  useResourcePolling(prefsResource, undefined, {});
}
