import { savePrefs } from '../../services/preferenceService';
import { prefsResource } from '../resources/alarmResources';
import { prefsEdited, prefsSaveSettled } from '../slices/preferenceSlice';
import { reportWriteFailure } from './writeFailureThunks';

const selectHasUnsavedPrefs = state => Object.keys(state.unsavedPrefs).length > 0;

function sendUnsavedPrefs() {
  return async (dispatch, getState, { api }) => {
    const changes = getState().unsavedPrefs;
    try {
      dispatch(prefsResource.setData(undefined, await savePrefs(api, changes)));
    } catch (error) {
      // The language is a local setting that has changed whether or not the server knows.
      if (Object.keys(changes).some(key => key !== 'locale')) {
        dispatch(reportWriteFailure('alerts.settings.saveFailed', error));
      }
    }
    dispatch(prefsSaveSettled(changes));
    if (selectHasUnsavedPrefs(getState())) {
      await dispatch(sendUnsavedPrefs());
    }
  };
}

/**
 * Shows `changes` at once and reverts them if the save fails. One request is in flight at a time,
 * so rapid edits cannot reach the server out of order.
 */
export function updatePrefs(changes) {
  return async (dispatch, getState) => {
    const isSaving = selectHasUnsavedPrefs(getState());
    dispatch(prefsEdited(changes));
    if (!isSaving) {
      await dispatch(sendUnsavedPrefs());
    }
  };
}
