import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { selectActionRequest } from '../../src/control/actionRequest.js';
import {
  buildManualAction,
  buildSlot,
  buildSnapshot,
  buildWindow,
} from '../support/controlBuilders.js';

const USER_SLOT = buildSlot({ action: 'discharge' });
const OPTIMISER_SLOT = buildSlot({ action: 'discharge', origin: 'optimiser' });
const NEXT_OUTAGE = { windows: [buildWindow(60, 180)], loadProfileKW: Array(24).fill(1.5) };
const PAST_OUTAGE = { socBeforeOutagePct: 70 };

function selectRequest(fields, previousRequest) {
  return selectActionRequest(buildSnapshot({ mode: 'arbitrage', ...fields }), previousRequest);
}

describe('precedence', () => {
  const cases = [
    ['manual', 'userSlot', { manualAction: buildManualAction('idle'), slots: [USER_SLOT] }],
    ['userSlot', 'outageRecharge', { slots: [USER_SLOT], grid: PAST_OUTAGE }],
    ['userSlot', 'outagePrecharge', { slots: [USER_SLOT], outages: NEXT_OUTAGE }],
    ['userSlot', 'optimiserSlot', { slots: [OPTIMISER_SLOT, USER_SLOT] }],
    ['outageRecharge', 'optimiserSlot', { slots: [OPTIMISER_SLOT], grid: PAST_OUTAGE }],
    ['outagePrecharge', 'optimiserSlot', { slots: [OPTIMISER_SLOT], outages: NEXT_OUTAGE }],
    ['optimiserSlot', 'the mode default', { slots: [OPTIMISER_SLOT] }],
  ];
  for (const [expectedOrigin, otherOrigin, fields] of cases) {
    it(`selects ${expectedOrigin} over ${otherOrigin}`, () => {
      assert.equal(selectRequest(fields).origin, expectedOrigin);
    });
  }

  it('ignores a manual action at its deadline', () => {
    const request = selectRequest({ manualAction: buildManualAction('charge'), minute: 240 });
    assert.equal(request.origin, null);
  });

  it('ignores a slot at its end', () => {
    assert.equal(selectRequest({ slots: [USER_SLOT], minute: 60 }).origin, null);
  });

  it('ignores slots outside arbitrage mode', () => {
    assert.equal(selectRequest({ slots: [USER_SLOT], mode: 'manual' }).origin, null);
  });
});

describe('mode defaults', () => {
  const actionByMode = {
    selfConsumption: 'selfConsumption',
    backupReserve: 'charge',
    arbitrage: 'idle',
    manual: 'idle',
  };
  for (const [mode, expectedAction] of Object.entries(actionByMode)) {
    it(`requests ${expectedAction} in ${mode} mode`, () => {
      assert.equal(selectRequest({ mode }).action, expectedAction);
    });
  }
});

describe('charging before an outage', () => {
  const precharge = selectRequest({ outages: NEXT_OUTAGE });

  it('targets socMax during emergency outages', () => {
    const outages = { emergencyUntil: buildWindow(0, 600).end };
    assert.equal(selectRequest({ outages }).targetSocPct, 90);
  });

  it('continues when a warmer reading would postpone its start', () => {
    const outages = { ...NEXT_OUTAGE, windows: [buildWindow(240, 360)] };
    const coldRequest = selectRequest({ outages, telemetry: { tempC: 3 } });
    assert.equal(selectRequest({ outages }).origin, null);
    assert.equal(selectRequest({ outages }, coldRequest).origin, 'outagePrecharge');
  });

  it('ends when its window is cancelled', () => {
    assert.equal(selectRequest({}, precharge).origin, null);
  });

  it('ends when the owner switches it off', () => {
    const outages = { ...NEXT_OUTAGE, chargeBeforeOutages: false };
    assert.equal(selectRequest({ outages }, precharge).origin, null);
  });

  it('ends when solar power has charged well past the reserve', () => {
    const telemetry = { socPct: precharge.targetSocPct + 6 };
    assert.equal(selectRequest({ outages: NEXT_OUTAGE, telemetry }, precharge).origin, null);
  });

  it('yields to an optimiser charge slot once the reserve is reached', () => {
    const fields = {
      outages: NEXT_OUTAGE,
      slots: [buildSlot({ origin: 'optimiser' })],
      telemetry: { socPct: precharge.targetSocPct },
    };
    assert.equal(selectRequest(fields, precharge).origin, 'optimiserSlot');
  });
});
