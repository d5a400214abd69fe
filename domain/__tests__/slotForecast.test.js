import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  findOutageUncoveredBySlot,
  forecastSlots,
  getForecastSocPct,
} from '../src/slotForecast.js';
import {
  buildFlatProfile,
  buildScenario,
  buildSlot,
  buildWindow,
  getHourMs,
} from './support/scheduleFixtures.js';

// A load of 0.95 kW takes 10 SOC points an hour from the 10 kWh battery.
const outages = { windows: [buildWindow(16, 19)], loadProfileKW: buildFlatProfile(0.95) };
const telemetry = { socPct: 70 };

function forecastSocAt(hour, overrides) {
  return Math.round(getForecastSocPct(forecastSlots(buildScenario(overrides)), getHourMs(hour)));
}

describe('forecastSlots', () => {
  it('applies the efficiency to a charge', () => {
    assert.equal(forecastSocAt(3, { slots: [buildSlot('charge', 2, 3)] }), 39);
  });

  it('stops a charge at socMax', () => {
    assert.equal(forecastSocAt(6, { telemetry, slots: [buildSlot('charge', 2, 6)] }), 90);
  });

  it('caps a discharge by the load without export permission', () => {
    const slots = [buildSlot('discharge', 2, 4)];
    const site = { exportAllowed: false };
    assert.equal(forecastSocAt(4, { site, telemetry, outages, slots }), 50);
  });

  it('supplies the load instead of charging during an outage', () => {
    assert.equal(
      forecastSocAt(19, { telemetry, outages, slots: [buildSlot('charge', 16, 19)] }),
      40,
    );
  });

  it('recharges after an outage to the SOC that it began with', () => {
    assert.equal(forecastSocAt(22, { telemetry, outages }), 70);
  });
});

describe('findOutageUncoveredBySlot', () => {
  const deepDischarge = buildSlot('discharge', 8, 12);

  it('returns the window that a discharge leaves uncovered', () => {
    const scenario = buildScenario({ telemetry, outages });
    assert.equal(findOutageUncoveredBySlot(deepDischarge, scenario), outages.windows[0]);
  });

  it('returns null when a later slot recharges in time', () => {
    const scenario = buildScenario({ telemetry, outages, slots: [buildSlot('charge', 12, 15)] });
    assert.equal(findOutageUncoveredBySlot(deepDischarge, scenario), null);
  });

  it('returns null when the gateway charges before the outage', () => {
    const scenario = buildScenario({
      telemetry,
      outages: { ...outages, chargeBeforeOutages: true },
    });
    assert.equal(findOutageUncoveredBySlot(deepDischarge, scenario), null);
  });

  it('returns the window when an idle slot displaces the optimiser charge', () => {
    const slots = [buildSlot('charge', 12, 15, { origin: 'optimiser' })];
    const scenario = buildScenario({ outages, slots });
    assert.equal(
      findOutageUncoveredBySlot(buildSlot('idle', 12, 15), scenario),
      outages.windows[0],
    );
  });

  it('returns null when the window is equally uncovered without the slot', () => {
    assert.equal(findOutageUncoveredBySlot(deepDischarge, buildScenario({ outages })), null);
  });
});
