import { Router } from 'express';
import * as historyController from '../controllers/historyController.js';

export const historyRoutes = Router()
  .post('/gateway/telemetry', historyController.uploadSamples)
  .get('/sites/:siteId/telemetry', historyController.getTelemetry)
  .get('/sites/:siteId/history', historyController.getHistory)
  .get('/sites/:siteId/energy', historyController.listDailyEnergy)
  .get('/sites/:siteId/load-profile', historyController.getLoadProfile);
