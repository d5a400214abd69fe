import { eraseDueAccounts } from '../services/accountService.js';
import { pruneAttempts } from '../services/attemptLimitService.js';
import { pruneSessions } from '../services/deviceSessionService.js';

export const accountJobs = [
  { name: 'eraseDueAccounts', cron: '7 * * * *', run: eraseDueAccounts },
  { name: 'pruneAttempts', cron: '17 * * * *', run: pruneAttempts },
  { name: 'pruneSessions', cron: '27 1 * * *', run: pruneSessions },
];
