import { accountRoutes } from './accountRoutes.js';
import { alertRoutes } from './alertRoutes.js';
import { commandRoutes } from './commandRoutes.js';
import { gatewayRoutes } from './gatewayRoutes.js';
import { healthRoutes } from './healthRoutes.js';
import { historyRoutes } from './historyRoutes.js';
import { outageRoutes } from './outageRoutes.js';
import { scheduleRoutes } from './scheduleRoutes.js';
import { siteRoutes } from './siteRoutes.js';

// Express tries the routers in order, so the busiest come first.
export const routers = [
  historyRoutes,
  gatewayRoutes,
  alertRoutes,
  commandRoutes,
  siteRoutes,
  outageRoutes,
  scheduleRoutes,
  accountRoutes,
  healthRoutes,
];
