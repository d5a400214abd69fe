import { Router } from 'express';
import * as gatewayUpdateController from '../controllers/gatewayUpdateController.js';

export const gatewayRoutes = Router()
  .get('/gateway/updates', gatewayUpdateController.waitForUpdates)
  .get('/gateway/config', gatewayUpdateController.getConfig);
