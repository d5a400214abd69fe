import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, it } from 'node:test';
import { createFakeClock } from '@komora/backend/__tests__/support/fakeClock.js';
import { operations } from '@komora/backend/__tests__/support/openApiOperations.js';
import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { HOME_SITE_ID } from '../../fake-api/fixtures.js';
import { startFakeApi } from '../../fake-api/startFakeApi.js';
import { TEST_LOGINS } from '../../testLogins.js';

const SITE_PATH = `/sites/${HOME_SITE_ID}`;
const READ_PATHS = [
  '/me',
  '/me/prefs',
  '/me/notifications',
  '/sites',
  '/site-summaries',
  '/alarms',
  '/alarm-summary',
  `${SITE_PATH}/telemetry`,
  `${SITE_PATH}/commands`,
];

let accessToken;
const clock = createFakeClock();
const fakeApi = await startFakeApi({ clock, validateResponses: true });

async function sendRequest(method, path, body) {
  const response = await fetch(fakeApi.url + path, {
    method,
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: response.status === 204 ? null : await response.json() };
}

async function getBody(path) {
  const { status, body } = await sendRequest('GET', path);
  assert.equal(status, 200, `GET ${path}`);
  return body;
}

async function signIn({ login, password }) {
  accessToken = (await sendRequest('POST', '/auth/login', { login, password })).body.accessToken;
}

function runScenario(id) {
  return sendRequest('POST', `/scenarios/${id}`);
}

function sendDischarge() {
  const command = { id: randomUUID(), type: 'discharge', powerKW: 2, durationMin: 30 };
  return sendRequest('POST', `${SITE_PATH}/commands`, command);
}

beforeEach(async () => {
  await runScenario('reset');
  await signIn(TEST_LOGINS.owner);
});
after(fakeApi.close);

describe('contract', () => {
  const appOperations = operations.filter(
    ({ accessRule }) => !['public', 'gateway'].includes(accessRule),
  );
  for (const { title, method, path, exampleQuery, exampleBody } of appOperations) {
    const sitePath = path.replace('{siteId}', HOME_SITE_ID);
    if (sitePath.includes('{')) {
      continue;
    }
    it(`serves the example of ${title}`, async () => {
      const url = `${sitePath}?${new URLSearchParams(exampleQuery)}`;

      const { status } = await sendRequest(method.toUpperCase(), url, exampleBody);

      // An example can violate a rule in the fixtures' state.
      assert.ok(status < 300 || [409, 422].includes(status), `Unexpected status ${status}`);
    });
  }

  it('answers within openapi.yaml after every scenario', async () => {
    for (const { id } of await getBody('/scenarios')) {
      assert.equal((await runScenario(id)).status, 204, id);
      await signIn(TEST_LOGINS.owner);
      await Promise.all(READ_PATHS.map(getBody));
    }
  });

  it('turns a response that violates openapi.yaml into a 500', async t => {
    t.mock.method(console, 'error', () => {});
    fakeApi.state.sites[0].capacityKWh = 'ten';

    assert.equal((await sendRequest('GET', '/sites')).status, 500);
  });
});

describe('telemetry', () => {
  it('changes between two polls', async () => {
    const { currentA } = await getBody(`${SITE_PATH}/telemetry`);
    clock.advance(10 * SECOND_MS);

    assert.notEqual((await getBody(`${SITE_PATH}/telemetry`)).currentA, currentA);
  });
});

describe('commands', () => {
  for (const [scenarioId, elapsedSeconds, expectedStatus] of [
    ['command-confirmed', 0, 'pending'],
    ['command-confirmed', 1, 'confirmed'],
    ['command-rejected', 1, 'rejected'],
    ['command-unconfirmed', 20, 'timedOut'],
  ]) {
    it(`is ${expectedStatus} after ${elapsedSeconds} s in scenario ${scenarioId}`, async () => {
      await runScenario(scenarioId);
      const { body } = await sendDischarge();
      clock.advance(elapsedSeconds * SECOND_MS);

      assert.equal((await getBody(`/commands/${body.id}`)).status, expectedStatus);
    });
  }

  it('returns to the prior mode when the duration ends', async () => {
    await sendDischarge();
    clock.advance(31 * MINUTE_MS);

    assert.equal((await getBody(`${SITE_PATH}/telemetry`)).mode, 'arbitrage');
  });

  it("refuses discharge below socMin with the domain's code", async () => {
    await runScenario('low-soc');

    assert.equal((await sendDischarge()).body.error.code, 'SOC_AT_MINIMUM');
  });

  it('answers 403 to a viewer', async () => {
    await signIn(TEST_LOGINS.viewer);

    assert.equal((await sendDischarge()).status, 403);
  });
});

describe('scenarios', () => {
  it('answers 401 after access-token-expired', async () => {
    await runScenario('access-token-expired');

    assert.equal((await sendRequest('GET', '/me')).status, 401);
  });

  it('gives the operator 50 sites after fifty-sites', async () => {
    await signIn(TEST_LOGINS.operator);
    await runScenario('fifty-sites');

    assert.equal((await getBody('/sites')).length, 50);
  });

  it('restores the fixtures and keeps the session after reset', async () => {
    await runScenario('low-soc');
    await runScenario('reset');

    assert.equal((await getBody(`${SITE_PATH}/telemetry`)).socPct, 72);
  });
});
