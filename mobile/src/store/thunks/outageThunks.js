import {
  deleteMarkedWindow,
  patchOutageSettings,
  postMarkedWindow,
} from '../../services/outageService';
import { siteOutagesResource } from '../resources/outageResources';
import { changeSiteData } from './changeSiteData';
import { updateStoredSite } from './siteThunks';

function changeSiteOutages(siteId, sendChange) {
  return changeSiteData({ siteId, resources: [siteOutagesResource] }, sendChange);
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
