import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { readApiConfig } from '../../src/config/env.js';
import { closeContext, createContext } from '../../src/context.js';
import { createLogger } from '../../src/logger.js';
import { startApi } from '../../src/startApi.js';
import { createRunnerOptions } from '../../src/startWorker.js';
import { createFakeClock } from './fakeClock.js';
import { createTestDatabase } from './testDatabase.js';

export const TEST_ENVIRONMENT = {
  ACCESS_TOKEN_SECRET: 'test-secret-of-at-least-32-characters',
  PORT: '0',
  REQUESTS_PER_MINUTE: '1000000',
};

/** Starts one API process's worth of state: a pool, a LISTEN connection and a listener. */
export async function startTestReplica({ config, clock, logger }) {
  const context = createContext({ config, clock, logger });
  const api = await startApi(context, { validateResponses: true });
  return {
    context,
    url: api.url,
    request: supertest(api.url),

    /** Returns a supertest agent that authenticates as a user or a gateway from builders.js. */
    requestAs: caller => supertest.agent(api.url).auth(caller.getToken(), { type: 'bearer' }),

    async stop() {
      await api.stop();
      await closeContext(context);
    },
  };
}

/**
 * Starts the API on a database of its own, with a fake clock. A response that violates
 * openapi.yaml becomes a 500, whose cause is printed. `config` overrides parsed settings.
 */
export async function startTestBackend({
  startTime,
  env,
  config,
  logger = createLogger('error', process.stderr),
} = {}) {
  const database = await createTestDatabase();
  const clock = createFakeClock(startTime);
  const baseConfig = readApiConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: database.url, ...env });
  const replica = await startTestReplica({ config: { ...baseConfig, ...config }, clock, logger });

  return {
    ...replica,
    clock,
    database,

    /** Runs the queued jobs that are due by the database's clock. */
    runQueuedJobs: () => runOnce(createRunnerOptions(replica.context)),

    async stop() {
      await replica.stop();
      await database.drop();
    },
  };
}
