import pLimit from 'p-limit';
import { createNotifier } from './db/notifier.js';
import { createPool } from './db/pool.js';
import { createLogger } from './logger.js';
import { createMetrics } from './metrics.js';
import { createGatewayKeyLoader } from './repositories/gatewayKeyLoader.js';
import { createSessionAccessLoader } from './repositories/sessionAccessLoader.js';

// One outage or schedule change makes thousands of gateways call at once. Each kind of such work
// gets this many connections, so that the pool stays available to other requests.
const BURST_CONCURRENCY = 3;

const systemClock = { now: () => Date.now() };

/** Builds the dependencies that every service receives as its first argument. */
export function createContext({
  config,
  clock = systemClock,
  logger = createLogger(config.logLevel),
}) {
  const pool = createPool(config, logger);
  const notifier = createNotifier(config, logger);
  return {
    config,
    clock,
    logger,
    pool,
    notifier,
    metrics: createMetrics(pool),
    gatewayKeyLoader: createGatewayKeyLoader(pool, clock),
    sessionAccessLoader: createSessionAccessLoader(pool),
    queueConfigBuild: pLimit(BURST_CONCURRENCY),
    queueAlarmUpload: pLimit(BURST_CONCURRENCY),
  };
}

export async function closeContext({ pool }) {
  await pool.end();
}
