import * as scheduleService from '../../services/scheduleService';
import { slotsResource, suggestionResource } from '../resources/scheduleResources';
import { changeSiteData } from './changeSiteData';
import { updateStoredSite } from './siteThunks';

function changeSchedule(siteId, sendChange) {
  return changeSiteData({ siteId, resources: [slotsResource, suggestionResource] }, sendChange);
}

/** Edits the slot that has `id`, or adds a slot that has none. */
export function saveSlot(siteId, { id: slotId, ...fields }) {
  const sendSlot = slotId ? scheduleService.patchSlot : scheduleService.postSlot;
  return changeSchedule(siteId, ({ api }) => sendSlot(api, { siteId, slotId, fields }));
}

export function removeSlot(siteId, slotId) {
  return changeSchedule(siteId, ({ api }) => scheduleService.deleteSlot(api, { siteId, slotId }));
}

export function acceptPlan(siteId, planId) {
  return changeSchedule(siteId, ({ api }) =>
    scheduleService.postPlanAcceptance(api, { siteId, planId }),
  );
}

export function savePlanSettings(siteId, settings) {
  return changeSchedule(siteId, async ({ api, dispatch }) => {
    dispatch(updateStoredSite(await scheduleService.patchPlanSettings(api, { siteId, settings })));
  });
}
