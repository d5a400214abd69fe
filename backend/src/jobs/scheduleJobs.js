import { refreshDayAheadPrices } from '../services/priceService.js';
import { deleteExpiredSlots, failUnreportedSlots } from '../services/slotResultService.js';
import { replanAutomaticSites, replanSite } from '../services/suggestedPlanService.js';

export const scheduleJobs = [
  { name: 'refreshDayAheadPrices', run: refreshDayAheadPrices, cron: '*/10 * * * *' },
  { name: 'replanSite', run: replanSite },
  { name: 'replanAutomaticSites', run: replanAutomaticSites, cron: '48 * * * *' },
  { name: 'failUnreportedSlots', run: failUnreportedSlots, cron: '*/5 * * * *' },
  { name: 'deleteExpiredSlots', run: deleteExpiredSlots, cron: '23 2 * * *' },
];
