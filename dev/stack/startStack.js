import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestDatabase } from '@komora/backend/__tests__/support/testDatabase.js';
import { readApiConfig } from '@komora/backend/src/config/env.js';
import { closeContext, createContext } from '@komora/backend/src/context.js';
import { startApi } from '@komora/backend/src/startApi.js';
import { startWorker } from '@komora/backend/src/startWorker.js';
import { systemClock } from '@komora/gateway/src/systemClock.js';
import { DEV_SITES } from '../seeds/devSites.js';
import { FEATURE_SEEDS } from '../seeds/featureSeeds.js';
import { seedAccounts } from '../seeds/seedAccounts.js';
import { BATTERY_SCENARIOS } from './batteryScenarios.js';
import { createCleanupStack } from './createCleanupStack.js';
import { startScenarioServer } from './startScenarioServer.js';
import { startSimulatedSite } from './startSimulatedSite.js';

const ACCESS_TOKEN_SECRET = 'development-only-access-token-secret';

async function createTemporaryDatabase(cleanups) {
  const database = await createTestDatabase();
  cleanups.add(database.drop);
  return database.url;
}

async function createTemporaryDirectory(cleanups) {
  const directory = await mkdtemp(path.join(tmpdir(), 'komora-stack-'));
  cleanups.add(() => rm(directory, { recursive: true }));
  return directory;
}

async function startFakeSources(clock, cleanups) {
  const env = {};
  const scenarios = [];
  for (const seed of Object.values(FEATURE_SEEDS).filter(({ startSources }) => startSources)) {
    const sources = await seed.startSources({ clock });
    cleanups.add(sources.close);
    Object.assign(env, sources.env);
    scenarios.push(...(sources.scenarios ?? []));
  }
  return { env, scenarios };
}

/** A source without a fake would keep its production URL, and the worker would call it. */
function assertLoopbackSources(config) {
  const [remoteUrl] = JSON.stringify(config).match(/https?:\/\/(?!127\.0\.0\.1[:/])[^"]+/) ?? [];
  if (remoteUrl) {
    throw new Error(`The stack has no fake for the source ${remoteUrl}`);
  }
}

function createScenarioRunner({ scenarios, context, sites }) {
  return async function runScenario(scenarioId, body = {}) {
    const scenario = scenarios.find(({ id }) => id === scenarioId);
    const target = Object.values(sites).find(({ site }) => !body.siteId || site.id === body.siteId);
    if (!scenario || !target) {
      const subject = scenario ? `siteId ${body.siteId}` : `Scenario ${scenarioId}`;
      throw Object.assign(new Error(`${subject} does not exist`), { status: 404 });
    }
    await scenario.run({ ...target, context, body });
  };
}

async function startServices(options, cleanups) {
  const { clock = systemClock, siteKeys = ['home'], seedFeatures = [] } = options;
  const sources = await startFakeSources(clock, cleanups);
  const config = readApiConfig({
    DATABASE_URL: options.databaseUrl ?? (await createTemporaryDatabase(cleanups)),
    ACCESS_TOKEN_SECRET,
    PORT: '0',
    LOG_LEVEL: 'error',
    ...sources.env,
    ...options.env,
  });
  assertLoopbackSources(config);
  const context = createContext({ config, clock });
  cleanups.add(() => closeContext(context));

  const accounts = await seedAccounts(context, siteKeys);
  for (const featureName of seedFeatures) {
    await FEATURE_SEEDS[featureName].seedData?.(context, accounts);
  }
  const api = await startApi(context);
  cleanups.add(api.stop);
  cleanups.add((await startWorker(context)).stop);

  const stateDirectory = options.stateDirectory ?? (await createTemporaryDirectory(cleanups));
  const sites = {};
  for (const [siteKey, site] of Object.entries(accounts.sites)) {
    sites[siteKey] = await startSimulatedSite(context, {
      site,
      simulatorOptions: DEV_SITES[siteKey].simulator,
      stateOverrides: options.simulatorState,
      gatewayOptions: { backendUrl: api.url, ...options.gatewayOptions },
      stateDirectory,
      cleanups,
    });
  }

  const scenarios = [...BATTERY_SCENARIOS, ...sources.scenarios];
  const runScenario = createScenarioRunner({ scenarios, context, sites });
  const scenarioServer = await startScenarioServer({ scenarios, runScenario });
  cleanups.add(scenarioServer.stop);
  const { users } = accounts;
  return { apiUrl: api.url, scenarioUrl: scenarioServer.url, context, users, sites, runScenario };
}

/**
 * Starts the real API, worker and gateways with simulators and fake sources, in this process and
 * on loopback. It resolves once every site has reported. docs/development.md lists the options.
 */
export async function startStack(options = {}) {
  const cleanups = createCleanupStack();
  try {
    return { ...(await startServices(options, cleanups)), stop: cleanups.run };
  } catch (error) {
    await cleanups.run();
    throw error;
  }
}
