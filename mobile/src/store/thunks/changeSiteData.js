import { serializeApiError } from '../../api/ApiError';
import { revokeSiteControl } from './siteThunks';

/**
 * Runs the write `sendChange({api, dispatch})`, then reloads the site's entry of each of
 * `resources`. Resolves to the error, or to null.
 */
export function changeSiteData({ siteId, resources }, sendChange) {
  return async (dispatch, _getState, { api }) => {
    const reloadResources = () =>
      Promise.all(resources.map(resource => dispatch(resource.fetchData(siteId))));
    try {
      await sendChange({ api, dispatch });
    } catch (cause) {
      const error = serializeApiError(cause);
      if (error.status === 403) {
        dispatch(revokeSiteControl(siteId));
      }
      // A refusal can mean that another phone has changed the data.
      reloadResources();
      return error;
    }
    await reloadResources();
    return null;
  };
}
