import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import { waitUntil } from '@komora/backend/__tests__/support/concurrency.js';
import { createTestDatabase } from '@komora/backend/__tests__/support/testDatabase.js';
import { listUserSites } from '@komora/backend/src/services/siteService.js';
import { getLatestTelemetry } from '@komora/backend/src/services/telemetryService.js';
import { DEV_SITES } from '../../seeds/devSites.js';
import { FEATURE_SEEDS } from '../../seeds/featureSeeds.js';
import { startStack } from '../../stack/startStack.js';

const SITE_KEYS = Object.keys(DEV_SITES);

describe('a running stack', () => {
  let stack;

  before(async () => {
    stack = await startStack({
      siteKeys: SITE_KEYS,
      gatewayOptions: { readIntervalMs: 200, uploadIntervalMs: 200 },
    });
  });
  afterEach(() => stack.runScenario('battery-normal'));
  after(() => stack.stop());

  function postScenario(scenarioId, body) {
    return fetch(`${stack.scenarioUrl}/scenarios/${scenarioId}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  function getTelemetry(siteKey) {
    return getLatestTelemetry(stack.context, { siteId: stack.sites[siteKey].site.id });
  }

  const expectedMemberships = {
    owner: ['Home: owner'],
    operator: ['Bakery: operator', 'Dental clinic: operator', 'Home: operator'],
    viewer: ['Home: viewer'],
    noSites: [],
  };
  for (const [userKey, expectedRoles] of Object.entries(expectedMemberships)) {
    it(`gives the ${userKey} login its sites`, async () => {
      const sites = await listUserSites(stack.context, { userId: stack.users[userKey].id });
      assert.deepEqual(
        sites.map(({ name, role }) => `${name}: ${role}`),
        expectedRoles,
      );
    });
  }

  for (const siteKey of SITE_KEYS) {
    it(`has ${siteKey} online and under control with limits 20/90`, async () => {
      const { online, controlState, socMin, socMax } = await getTelemetry(siteKey);
      assert.deepEqual([online, controlState, socMin, socMax], [true, 'enabled', 20, 90]);
    });
  }

  const scenarioCases = [
    ['low-soc', 'socPct', 18],
    ['set-soc', 'socPct', 50],
    ['grid-outage', 'gridOnline', false],
    ['frost', 'tempC', -3],
    ['overheating', 'tempC', 47],
    ['sensor-failure', 'tempC', null],
    ['bms-alarm', 'dischargeLimitKW', 0],
  ];
  for (const [scenarioId, field, expectedValue] of scenarioCases) {
    it(`reports ${field} ${expectedValue} after scenario ${scenarioId}`, async () => {
      assert.equal((await postScenario(scenarioId)).status, 204);
      await waitUntil(async () => (await getTelemetry('home'))[field] === expectedValue);
    });
  }

  it('runs a scenario on the site that siteId names', async () => {
    const { home, bakery } = stack.sites;
    await postScenario('inverter-fault', { siteId: bakery.site.id });
    const faults = [home, bakery].map(({ simulator }) => simulator.getState().inverterFault);
    assert.deepEqual(faults, [false, true]);
  });

  it('answers 404 for an unknown scenario', async () => {
    assert.equal((await postScenario('flood')).status, 404);
  });

  it('answers 400 for an socPct above 100', async () => {
    assert.equal((await postScenario('set-soc', { socPct: 101 })).status, 400);
  });
});

describe('startStack', () => {
  it('reuses the seeded sites on a second start', async t => {
    const database = await createTestDatabase();
    t.after(database.drop);
    const options = { databaseUrl: database.url, seedFeatures: Object.keys(FEATURE_SEEDS) };
    const firstStack = await startStack(options);
    await firstStack.stop();
    const secondStack = await startStack(options);
    await secondStack.stop();
    assert.equal(secondStack.sites.home.site.id, firstStack.sites.home.site.id);
  });
});
