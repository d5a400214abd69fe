import { Router } from 'express';
import * as outageController from '../controllers/outageController.js';

export const outageRoutes = Router()
  .get('/regions', outageController.listRegions)
  .get('/outages', outageController.getGroupOutages)
  .get('/sites/:siteId/outages', outageController.getSiteOutages)
  .patch('/sites/:siteId/outage-settings', outageController.updateOutageSettings)
  .post('/sites/:siteId/outage-windows', outageController.addMarkedWindow)
  .delete('/sites/:siteId/outage-windows/:windowId', outageController.removeMarkedWindow);
