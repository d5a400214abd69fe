import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startStack } from '@komora/dev/stack/startStack.js';
import { openTestApp } from '../support/openTestApp.js';

const GRID_CHARGE_CURRENT_ADDRESS = 128;
const SLOT_SOC_ADDRESS = 166;
const SLOT_FLAGS_ADDRESS = 172;

/** Opens Control on the real backend and gateway, with a Deye three-phase simulator at 50 %. */
async function openControl(testContext) {
  const stack = await startStack({
    simulatorState: { socPct: 50, fixedLoadKW: 0.6 },
    env: { LOG_LEVEL: 'silent' },
  });
  const { apiUrl, scenarioUrl } = stack;
  // Registered after the app's cleanup, so that the app closes before its backend does.
  const app = await openTestApp(testContext, { apiUrl, scenarioUrl }).finally(() =>
    testContext.after(stack.stop),
  );
  await app.openTab('control');
  return { app, simulator: stack.sites.home.simulator };
}

function readTimeOfUseSlots(simulator) {
  return Array.from({ length: 6 }, (_, index) => ({
    socPct: simulator.getRegister(SLOT_SOC_ADDRESS + index),
    chargesFromGrid: simulator.getRegister(SLOT_FLAGS_ADDRESS + index) === 1,
  }));
}

async function sendCharge(app) {
  await app.pressButton('Charge for 30');
  await app.pressButton('Start charging');
}

describe('from Control to the inverter and back', () => {
  it('writes a charge to the registers and shows the measured power', async t => {
    const { app, simulator } = await openControl(t);

    await sendCharge(app);

    await app.waitForText(/Charging at 3(\.0)?\skW/);
    // 3 kW at 52.3 V.
    assert.equal(simulator.getRegister(GRID_CHARGE_CURRENT_ADDRESS), 57);
    assert.equal(readTimeOfUseSlots(simulator).find(slot => slot.chargesFromGrid).socPct, 90);
  });

  it('returns every slot to self-consumption after Stop', async t => {
    const { app, simulator } = await openControl(t);
    await sendCharge(app);

    await app.pressButton('Stop');

    await app.getByRole('radio', 'Self-consumption', { checked: true }).waitFor();
    const expectedSlots = Array(6).fill({ socPct: 20, chargesFromGrid: false });
    assert.deepEqual(readTimeOfUseSlots(simulator), expectedSlots);
  });

  it('shows a rejection when the inverter ignores a write', async t => {
    const { app, simulator } = await openControl(t);
    simulator.setRegisterFaults({ ignoredWriteAddresses: [GRID_CHARGE_CURRENT_ADDRESS] });

    await sendCharge(app);

    await app.waitForText('The inverter did not accept the settings');
    assert.ok(readTimeOfUseSlots(simulator).every(slot => !slot.chargesFromGrid));
  });
});
