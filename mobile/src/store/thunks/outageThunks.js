import { serializeApiError } from '../../api/ApiError';
import {
  deleteMarkedWindow,
  patchOutageSettings,
  postMarkedWindow,
} from '../../services/outageService';
import { siteOutagesResource } from '../resources/outageResources';
import { revokeSiteControl, updateStoredSite } from './siteThunks';

/** Runs `sendChange` and reloads the site's outages. Resolves to the error, or to null. */
function changeSiteOutages(siteId, sendChange) {
  return async (dispatch, _getState, { api }) => {
    try {
      await sendChange({ api, dispatch });
    } catch (cause) {
      const error = serializeApiError(cause);
      if (error.status === 403) {
        dispatch(revokeSiteControl(siteId));
      }
      // A refusal can mean that another phone has changed the outages.
      dispatch(siteOutagesResource.fetchData(siteId));
      return error;
    }
    await dispatch(siteOutagesResource.fetchData(siteId));
    return null;
  };
}

export function saveOutageSettings(siteId, settings) {
  return changeSiteOutages(siteId, async ({ api, dispatch }) => {
    dispatch(updateStoredSite(await patchOutageSettings(api, { siteId, settings })));
  });
}

export function addMarkedWindow(siteId, window) {
  return changeSiteOutages(siteId, ({ api }) => postMarkedWindow(api, { siteId, window }));
}

export function removeMarkedWindow(siteId, windowId) {
  return changeSiteOutages(siteId, ({ api }) => deleteMarkedWindow(api, { siteId, windowId }));
}
