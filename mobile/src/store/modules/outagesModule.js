import { MINUTE_MS } from '@komora/domain/time';
import { alarmSummaryResource, prefsResource } from '../resources/alarmResources';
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
import { requestSucceeded } from '../slices/resourcesSlice';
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

function hasChanged(selectors, state, previousState) {
  return selectors.some(selector => selector(previousState) !== selector(state));
}

function isOutageReply(action) {
  return (
    requestSucceeded.match(action) &&
    action.payload.entryId.startsWith(`${siteOutagesResource.name}:`)
  );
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
        isOutageReply(action) ||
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
      // A new alarm may announce a schedule change, which must reach the reminders at once.
      predicate: (_action, state, previousState) =>
        selectIsForeground(state) &&
        alarmSummaryResource.selectData(previousState) !== undefined &&
        hasChanged([alarmSummaryResource.selectData], state, previousState),
      effect: (_action, { dispatch }) => dispatch(refreshReminderOutages(0)),
    },
  ],
  backgroundTasks: [refreshOutageNotifications],
};
