import { accountJobs } from './accountJobs.js';
import { alertJobs } from './alertJobs.js';
import { historyJobs } from './historyJobs.js';
import { outageJobs } from './outageJobs.js';
import { scheduleJobs } from './scheduleJobs.js';

/** Each job is `{name, run(context, payload), cron?}`; `cron` is a crontab pattern in UTC. */
export const jobs = [...accountJobs, ...historyJobs, ...alertJobs, ...outageJobs, ...scheduleJobs];
