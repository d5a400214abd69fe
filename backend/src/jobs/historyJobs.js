import { maintainTelemetryTables } from '../services/retentionService.js';
import { rollUpTelemetry } from '../services/rollupService.js';

export const historyJobs = [
  { name: 'rollUpTelemetry', cron: '*/5 * * * *', run: rollUpTelemetry },
  { name: 'maintainTelemetryTables', cron: '17 * * * *', run: maintainTelemetryTables },
];
