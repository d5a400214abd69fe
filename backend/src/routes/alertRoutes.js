import { Router } from 'express';
import * as alertController from '../controllers/alertController.js';

export const alertRoutes = Router()
  .get('/alarms', alertController.listAlarms)
  .get('/alarms/:alarmId', alertController.getAlarm)
  .post('/alarms/:alarmId/ack', alertController.acknowledgeAlarm)
  .post('/alarm-acknowledgements', alertController.acknowledgeAlarms)
  .get('/alarm-summary', alertController.getAlarmSummary)
  .get('/site-summaries', alertController.listSiteSummaries)
  .get('/me/prefs', alertController.getPrefs)
  .patch('/me/prefs', alertController.updatePrefs)
  .put('/me/installation', alertController.registerInstallation)
  .get('/me/notifications', alertController.listNotifications)
  .post('/me/notifications/receipts', alertController.confirmNotifications)
  .post('/gateway/alarms', alertController.uploadAlarms);
