import { Router } from 'express';
import * as commandController from '../controllers/commandController.js';

export const commandRoutes = Router()
  .get('/sites/:siteId/commands', commandController.listCommands)
  .post('/sites/:siteId/commands', commandController.createCommand)
  .get('/commands/:commandId', commandController.getCommand)
  .post('/gateway/commands/:commandId/result', commandController.recordCommandResult);
