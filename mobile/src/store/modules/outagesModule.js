import { MINUTE_MS } from '@komora/domain/time';
import { alarmPageResource, prefsResource } from '../resources/alarmResources';
import {
  loadProfileResource,
  regionsResource,
  siteOutagesResource,
  submittedReminderIdsResource,
} from '../resources/outageResources';
import { selectReminderSites } from '../selectors/outageSelectors';
import { permissionChanged } from '../slices/alertSlice';
import { selectIsForeground } from '../slices/connectionSlice';
import { selectLanguage } from '../slices/languageSlice';
import { selectMinuteStartMs } from '../slices/timeSlice';
import {
  refreshOutageNotifications,
  refreshReminderOutages,
  selectLowSocWarning,
  syncOutageNotifications,
} from '../thunks/outageNotificationThunks';

const REMINDER_OUTAGES_MAX_AGE_MS = 30 * MINUTE_MS;

const NOTIFICATION_INPUTS = [
  prefsResource.selectData,
  selectReminderSites,
  selectLowSocWarning,
  selectLanguage,
  selectIsForeground,
];
const REFRESH_INPUTS = [selectReminderSites, selectIsForeground, selectMinuteStartMs];

function selectLatestOutageAlarmId(state) {
  return alarmPageResource.selectData(state)?.items.find(alarm => alarm.source === 'outage')?.id;
}

function hasChanged(selectors, state, previousState) {
  return selectors.some(selector => selector(previousState) !== selector(state));
}

export default {
  resources: [
    loadProfileResource,
    regionsResource,
    siteOutagesResource,
    submittedReminderIdsResource,
  ],
  listeners: [
    {
      predicate: (action, state, previousState) =>
        siteOutagesResource.isReply(action) ||
        permissionChanged.match(action) ||
        hasChanged(NOTIFICATION_INPUTS, state, previousState),
      effect: (_action, { dispatch }) => dispatch(syncOutageNotifications()),
    },
    {
      predicate: (_action, state, previousState) =>
        selectIsForeground(state) && hasChanged(REFRESH_INPUTS, state, previousState),
      effect: (_action, { dispatch }) =>
        dispatch(refreshReminderOutages(REMINDER_OUTAGES_MAX_AGE_MS)),
    },
    {
      // An alert about a schedule change must reach the reminders at once.
      predicate: (_action, state, previousState) =>
        selectIsForeground(state) && hasChanged([selectLatestOutageAlarmId], state, previousState),
      effect: (_action, { dispatch }) => dispatch(refreshReminderOutages(0)),
    },
  ],
  backgroundTasks: [refreshOutageNotifications],
};
