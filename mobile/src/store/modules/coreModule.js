import { commandHistoryResource } from '../resources/commandResources';
import {
  selectedSiteIdResource,
  sitesResource,
  siteSummariesResource,
  telemetryResource,
} from '../resources/siteResources';
import { selectSite } from '../selectors/siteSelectors';
import commandReducer, { commandDismissed, commandResolved } from '../slices/commandSlice';
import connectionReducer, { isAppActivation } from '../slices/connectionSlice';
import languageReducer, { refreshLanguage } from '../slices/languageSlice';
import resourcesReducer, { requestFailed } from '../slices/resourcesSlice';
import sessionReducer from '../slices/sessionSlice';
import timeReducer from '../slices/timeSlice';
import { resumePendingCommand } from '../thunks/commandThunks';

const CONFIRMATION_DISPLAY_MS = 5000;

async function dismissConfirmedCommand({ payload: { siteId, id, status } }, { delay, dispatch }) {
  if (status === 'confirmed') {
    await delay(CONFIRMATION_DISPLAY_MS);
    dispatch(commandDismissed({ siteId, id }));
  }
}

/** A 404 for the selected site means that the user's access was removed. */
function reloadSitesAfterRemoval({ payload: { entryId, error } }, { dispatch, getState }) {
  if (
    error.status === 404 &&
    entryId === telemetryResource.getEntryId(selectSite(getState())?.id)
  ) {
    dispatch(sitesResource.fetchData());
  }
}

export default {
  reducers: {
    commands: commandReducer,
    connection: connectionReducer,
    language: languageReducer,
    resources: resourcesReducer,
    session: sessionReducer,
    time: timeReducer,
  },
  resources: [
    commandHistoryResource,
    selectedSiteIdResource,
    sitesResource,
    siteSummariesResource,
    telemetryResource,
  ],
  listeners: [
    { actionCreator: commandResolved, effect: dismissConfirmedCommand },
    { actionCreator: requestFailed, effect: reloadSitesAfterRemoval },
    {
      predicate: commandHistoryResource.isReply,
      effect: ({ payload }, { dispatch }) => dispatch(resumePendingCommand(payload.data.items)),
    },
    { predicate: isAppActivation, effect: (_action, { dispatch }) => dispatch(refreshLanguage()) },
  ],
};
