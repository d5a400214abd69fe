import { Router } from 'express';
import * as scheduleController from '../controllers/scheduleController.js';

export const scheduleRoutes = Router()
  .get('/prices', scheduleController.listPrices)
  .get('/sites/:siteId/slots', scheduleController.listSlots)
  .post('/sites/:siteId/slots', scheduleController.createSlot)
  .patch('/sites/:siteId/slots/:slotId', scheduleController.updateSlot)
  .delete('/sites/:siteId/slots/:slotId', scheduleController.deleteSlot)
  .get('/sites/:siteId/suggested-plan', scheduleController.getSuggestedPlan)
  .post('/sites/:siteId/suggested-plan/accept', scheduleController.acceptSuggestedPlan)
  .patch('/sites/:siteId/plan-settings', scheduleController.updatePlanSettings)
  .post('/gateway/slot-results', scheduleController.uploadSlotResults);
