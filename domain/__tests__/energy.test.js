import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { estimateActionResult } from '../src/energy.js';

const SITE = { capacityKWh: 10, exportAllowed: true };
const TELEMETRY = { socPct: 50, socMin: 20, socMax: 90, loadPowerKW: 0.6 };

describe('estimateActionResult', () => {
  it('deducts the conversion loss from a charge', () => {
    const { finalSocPct } = estimateActionResult(
      { type: 'charge', powerKW: 3, durationMin: 30 },
      { site: SITE, telemetry: TELEMETRY },
    );
    assert.equal(finalSocPct.toFixed(2), '64.25');
  });

  it('caps a discharge at the load without export permission', () => {
    const { energyKWh } = estimateActionResult(
      { type: 'discharge', powerKW: 3, durationMin: 60 },
      { site: { ...SITE, exportAllowed: false }, telemetry: TELEMETRY },
    );
    assert.equal(energyKWh, 0.6);
  });

  it('never passes a SOC limit', () => {
    const requestArbitrary = fc.record({
      type: fc.constantFrom('charge', 'discharge'),
      powerKW: fc.integer({ min: 1, max: 20 }),
      durationMin: fc.integer({ min: 15, max: 240 }),
    });
    const property = fc.property(requestArbitrary, request => {
      const { finalSocPct } = estimateActionResult(request, { site: SITE, telemetry: TELEMETRY });
      assert.ok(finalSocPct > 19.999 && finalSocPct < 90.001);
    });
    fc.assert(property, { seed: 4 });
  });
});
