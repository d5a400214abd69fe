import { Router } from 'express';
import * as siteController from '../controllers/siteController.js';

export const siteRoutes = Router()
  .get('/sites', siteController.listSites)
  .get('/sites/:siteId/members', siteController.listMembers)
  .delete('/sites/:siteId/members/:userId', siteController.removeMember);
