import { getTranslator } from '../../i18n';
import {
  alarmPageResource,
  alarmSummaryResource,
  prefsResource,
} from '../resources/alarmResources';
import alertReducer from '../slices/alertSlice';
import { isAppActivation, selectIsForeground } from '../slices/connectionSlice';
import { languageChanged, selectLanguage } from '../slices/languageSlice';
import preferenceReducer from '../slices/preferenceSlice';
import { signedIn, signedOut } from '../slices/sessionSlice';
import { updatePrefs } from '../thunks/preferenceThunks';
import {
  collectPendingAlarms,
  refreshNotificationPermission,
  startPush,
} from '../thunks/pushThunks';

function selectIsLocaleOutdated(state) {
  const savedPrefs = prefsResource.selectData(state);
  return (
    selectIsForeground(state) &&
    savedPrefs !== undefined &&
    savedPrefs.locale !== selectLanguage(state)
  );
}

/** Also creates the channels: every launch, headless too, begins by applying the language. */
function nameChannels({ payload: language }, { extra }) {
  const t = getTranslator(language);
  return extra.localNotifications.configureChannels(channelId => t(`alerts.channels.${channelId}`));
}

function stopNotifications(_action, { extra }) {
  extra.pushGateway.unregister();
  return extra.localNotifications.cancelAll();
}

export default {
  reducers: { alerts: alertReducer, unsavedPrefs: preferenceReducer },
  // alarmResource is left out, so that single alarms do not accumulate in the cache.
  resources: [alarmPageResource, alarmSummaryResource, prefsResource],
  listeners: [
    { actionCreator: signedIn, effect: (_action, { dispatch }) => dispatch(startPush()) },
    { actionCreator: signedOut, effect: stopNotifications },
    { actionCreator: languageChanged, effect: nameChannels },
    {
      predicate: action => signedIn.match(action) || isAppActivation(action),
      effect: (_action, { dispatch }) => dispatch(refreshNotificationPermission()),
    },
    {
      predicate: (_action, state, previousState) =>
        selectIsLocaleOutdated(state) && !selectIsLocaleOutdated(previousState),
      effect: (_action, { dispatch, getState }) =>
        dispatch(updatePrefs({ locale: selectLanguage(getState()) })),
    },
  ],
  backgroundTasks: [collectPendingAlarms],
};
