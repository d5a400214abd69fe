import { readApiConfig } from './config/env.js';
import { runProcess } from './runProcess.js';
import { startApi } from './startApi.js';

await runProcess({ name: 'API', readConfig: readApiConfig, startService: startApi });
