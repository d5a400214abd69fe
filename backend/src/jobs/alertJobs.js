import { pruneAlarms } from '../services/alarmService.js';
import { detectOfflineSites } from '../services/telemetryAlarmService.js';

export const alertJobs = [
  { name: 'detectOfflineSites', run: detectOfflineSites, cron: '* * * * *' },
  { name: 'pruneAlarms', run: pruneAlarms, cron: '40 1 * * *' },
];
