import {
  announceOutageChange,
  deleteExpiredOutages,
  refreshOutageSources,
} from '../services/outageRefreshService.js';

export const outageJobs = [
  { name: 'refreshOutageSources', run: refreshOutageSources, cron: '*/5 * * * *' },
  { name: 'announceOutageChange', run: announceOutageChange },
  { name: 'deleteExpiredOutages', run: deleteExpiredOutages, cron: '41 2 * * *' },
];
