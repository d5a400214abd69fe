import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { createTestSession } from '@komora/backend/__tests__/support/builders.js';
import { waitUntil } from '@komora/backend/__tests__/support/concurrency.js';
import { startStack } from '@komora/dev/stack/startStack.js';
import { getSlotEnergyKWh } from '@komora/domain/saving';
import { isSlotActive } from '@komora/domain/slots';
import { SECOND_MS } from '@komora/domain/time';

// One quarter hour of the night rate remains, so the plan's first slot is 06:45–07:00.
const START_TIME = '2027-01-12T06:41:00+02:00';
const CLOCK_STEP_MS = 20 * SECOND_MS;

/** Starts the real backend, worker and gateway on a clock that `runUntil` moves sample by sample. */
async function startSite(testContext) {
  let offsetMs = Date.parse(START_TIME) - Date.now();
  const clock = {
    now: () => Date.now() + offsetMs,
    monotonicNow: () => performance.now() + offsetMs,
  };
  const stack = await startStack({
    clock,
    simulatorState: { socPct: 50, fixedLoadKW: 0.6 },
    gatewayOptions: { readIntervalMs: 25, uploadIntervalMs: 25 },
    env: { LOG_LEVEL: 'silent', REQUESTS_PER_MINUTE: '100000' },
  });
  testContext.after(stack.stop);
  const owner = await createTestSession(stack.context, stack.users.owner);

  async function sendRequest(method, path, body) {
    const response = await fetch(`${stack.apiUrl}/sites/${stack.sites.home.site.id}${path}`, {
      method,
      headers: { Authorization: `Bearer ${owner.getToken()}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    assert.ok(response.ok, `${method} ${path} answered ${response.status}`);
    return response.json();
  }

  async function runUntil(instant) {
    while (clock.now() < Date.parse(instant)) {
      offsetMs += CLOCK_STEP_MS;
      const stepMs = clock.now() - SECOND_MS;
      await waitUntil(async () => Date.parse((await sendRequest('GET', '/telemetry')).ts) > stepMs);
    }
  }

  return { sendRequest, runUntil };
}

it('runs an automatically accepted slot and stores the energy that it planned', async testContext => {
  const { sendRequest, runUntil } = await startSite(testContext);
  const getFirstSlot = async () => (await sendRequest('GET', '/slots'))[0];
  await sendRequest('PATCH', '/plan-settings', { priceZone: 'twoZone', autoAcceptPlan: true });
  await sendRequest('POST', '/commands', { id: randomUUID(), type: 'setMode', mode: 'arbitrage' });
  const plannedSlot = await waitUntil(getFirstSlot);

  await runUntil(plannedSlot.end);

  await waitUntil(async () => !isSlotActive(await getFirstSlot()));
  const { status, message, energyKWh } = await getFirstSlot();
  assert.deepEqual({ status, message }, { status: 'done', message: null });
  assert.ok(
    Math.abs(energyKWh / getSlotEnergyKWh(plannedSlot) - 1) < 0.1,
    `measured ${energyKWh} kWh`,
  );
});
