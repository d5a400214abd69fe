import { readConfig } from './config/env.js';
import { runProcess } from './runProcess.js';
import { startWorker } from './startWorker.js';

await runProcess({ name: 'Worker', readConfig, startService: startWorker });
