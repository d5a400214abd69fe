import { startStack } from '@komora/dev/stack/startStack.js';
import { waitForPushRegistration } from './notificationTray.js';
import { openTestApp } from './openTestApp.js';

async function openOnFakeApi(testContext) {
  const app = await openTestApp(testContext);
  await waitForPushRegistration(app);
  return app;
}

async function openOnStack(testContext) {
  const { apiUrl, scenarioUrl, stop } = await startStack({
    gatewayOptions: { readIntervalMs: 200, uploadIntervalMs: 500 },
  });
  try {
    const app = await openTestApp(testContext, { apiUrl, scenarioUrl });
    await waitForPushRegistration(app);
    return app;
  } finally {
    // Hooks run in the order of registration, and the app must close before its server.
    testContext.after(stop);
  }
}

/** Functions that open the app with the production PushGateway, by the origin of its alarms. */
export const PUSH_TARGETS = {
  'the fake API': openOnFakeApi,
  "the simulator's registers": openOnStack,
};
