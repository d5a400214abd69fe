import { fileURLToPath } from 'node:url';
import { loadEnvironment } from '@komora/backend/src/config/env.js';
import { startPreview } from './preview/startPreview.js';
import { DEV_SITES } from './seeds/devSites.js';
import { FEATURE_SEEDS } from './seeds/featureSeeds.js';
import { createCleanupStack } from './stack/createCleanupStack.js';
import { prepareDatabase } from './stack/prepareDatabase.js';
import { readFreePort } from './stack/readFreePort.js';
import { startMetro } from './stack/startMetro.js';
import { startStack } from './stack/startStack.js';
import { waitForStopRequest } from './stack/waitForStopRequest.js';
import { TEST_LOGINS } from './testLogins.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/komora';
const STATE_DIRECTORY = fileURLToPath(new URL('../.dev/gateways', import.meta.url));
const METRO_LOG_PATH = fileURLToPath(new URL('../.dev/metro.log', import.meta.url));

function printSummary({ stack, preview, metro }) {
  const printRow = (label, text) => console.log(`  ${label.padEnd(15)}${text}`);
  console.log('\nKomora is running. Press Ctrl-C to stop.\n');
  printRow('Preview', preview.url);
  printRow('API', stack.apiUrl);
  printRow('Metro', `${metro.url} (log in .dev/metro.log)`);
  console.log('\nSimulated inverters\n');
  for (const { site, simulator } of Object.values(stack.sites)) {
    const flags = Object.entries(simulator.deviceOptions).map(
      ([key, value]) => `--${key} ${value}`,
    );
    printRow(site.name, flags.join(' '));
  }
  console.log(`\nLogins, all with the password ${TEST_LOGINS.owner.password}\n`);
  for (const [userKey, { login }] of Object.entries(TEST_LOGINS)) {
    const userSites = Object.values(DEV_SITES).filter(({ roles }) => roles[userKey]);
    printRow(login, userSites.map(({ fields }) => fields.name).join(', ') || 'no sites');
  }
  console.log();
}

async function startDevServices(env, cleanups) {
  const apiPort = await readFreePort(env, 'API_PORT', 3000);
  const previewPort = await readFreePort(env, 'PREVIEW_PORT', 5173);
  const metroPort = await readFreePort(env, 'METRO_PORT', 8081);
  const databaseUrl = env.DATABASE_URL || DEFAULT_DATABASE_URL;
  await prepareDatabase(databaseUrl);

  console.log('Seeding the database and starting the services…');
  const stack = await startStack({
    databaseUrl,
    stateDirectory: STATE_DIRECTORY,
    siteKeys: Object.keys(DEV_SITES),
    seedFeatures: Object.keys(FEATURE_SEEDS),
    env: { PORT: String(apiPort), LOG_LEVEL: env.LOG_LEVEL || 'warn' },
  });
  cleanups.add(stack.stop);
  const { apiUrl, scenarioUrl } = stack;
  const preview = await startPreview({ apiUrl, scenarioUrl, port: previewPort });
  cleanups.add(preview.close);
  const metro = startMetro({ port: metroPort, logPath: METRO_LOG_PATH });
  cleanups.add(metro.stop);
  return { stack, preview, metro };
}

const stopRequest = waitForStopRequest();
const cleanups = createCleanupStack();
try {
  printSummary(await startDevServices(loadEnvironment(), cleanups));
  await stopRequest;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await cleanups.run();
}
