import { Router } from 'express';
import * as healthController from '../controllers/healthController.js';

export const healthRoutes = Router()
  .get('/health/live', healthController.getLiveness)
  .get('/health/ready', healthController.getReadiness);
