// Starting the API takes longer than most fault tests, so the tests of one file share this process.
import { after } from 'node:test';
import { getScriptPath } from '@komora/backend/__tests__/support/runScript.js';
import { createTestDatabase } from '@komora/backend/__tests__/support/testDatabase.js';
import { readApiConfig } from '@komora/backend/src/config/env.js';
import { closeContext, createContext } from '@komora/backend/src/context.js';
import { startRestartableProcess } from './restartableProcess.js';

export const database = await createTestDatabase();

const environment = {
  DATABASE_URL: database.url,
  ACCESS_TOKEN_SECRET: 'fault-test-secret-of-32-characters',
  PORT: '0',
  REQUESTS_PER_MINUTE: '1000000',
};

export const context = createContext({
  config: readApiConfig({ ...environment, LOG_LEVEL: 'silent' }),
});
export const backend = await startRestartableProcess(getScriptPath('server.js'), environment);

after(async () => {
  await backend.kill();
  await closeContext(context);
  await database.drop();
});
