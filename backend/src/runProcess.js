import { once } from 'node:events';
import { loadEnvironment } from './config/env.js';
import { closeContext, createContext } from './context.js';
import { migrateDatabase } from './db/migrate.js';
import { startMetrics } from './startMetrics.js';
import { describeError } from './utils/describeError.js';

async function runUntilSignal({ name, readConfig, startService }) {
  const config = readConfig(loadEnvironment());
  const appliedMigrations = await migrateDatabase(config.databaseUrl);
  const context = createContext({ config });
  const metricsServer = config.metricsPort === undefined ? null : await startMetrics(context);
  const service = await startService(context);
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  context.logger.info(
    { url: service.url, metricsUrl: metricsServer?.url, appliedMigrations },
    `${name} started`,
  );

  await stopSignal;
  await service.stop();
  await metricsServer?.stop();
  await closeContext(context);
  context.logger.info(`${name} stopped`);
}

/** Migrates the database, runs a service until SIGTERM or SIGINT, then stops it gracefully. */
export async function runProcess(options) {
  try {
    await runUntilSignal(options);
  } catch (error) {
    console.error(`${options.name} failed: ${describeError(error)}`);
    process.exit(1);
  }
}
