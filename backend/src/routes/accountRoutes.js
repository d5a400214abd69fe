import { Router } from 'express';
import * as accountController from '../controllers/accountController.js';
import * as deviceSessionController from '../controllers/deviceSessionController.js';

export const accountRoutes = Router()
  .post('/auth/login', deviceSessionController.signIn)
  .post('/auth/refresh', deviceSessionController.refreshTokens)
  .post('/auth/logout', deviceSessionController.signOut)
  .get('/me', accountController.getAccount)
  .get('/me/devices', deviceSessionController.listDevices)
  .delete('/me/devices/:deviceId', deviceSessionController.revokeDevice)
  .post('/me/password', accountController.changePassword)
  .post('/me/deletion-request', accountController.requestDeletion)
  .delete('/me/deletion-request', accountController.cancelDeletion);
