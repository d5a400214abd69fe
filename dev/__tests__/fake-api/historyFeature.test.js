import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { getTemperatureStatus } from '@komora/domain/temperature';
import { getTelemetry } from '../../fake-api/fakeBattery.js';
import { startFakeApi } from '../../fake-api/startFakeApi.js';

describe('temperature scenarios of the fake API', () => {
  let fakeApi;
  before(async () => {
    fakeApi = await startFakeApi();
  });
  after(() => fakeApi.close());

  function runScenario(scenarioId) {
    return fetch(`${fakeApi.url}/scenarios/${scenarioId}`, { method: 'POST' });
  }

  const statusByScenario = { frost: 'tooCold', overheating: 'tooHot', 'sensor-failure': null };
  for (const [scenarioId, expectedStatus] of Object.entries(statusByScenario)) {
    it(`${scenarioId} gives the status ${expectedStatus}`, async () => {
      await runScenario(scenarioId);

      const [site] = fakeApi.state.sites;
      const telemetry = getTelemetry(fakeApi.state, site);
      assert.equal(getTemperatureStatus(telemetry, site.temperatureThresholds), expectedStatus);
    });
  }

  it('clears the heat alarm when the temperature returns to normal', async () => {
    await runScenario('warm-battery');

    await runScenario('temperature-normal');

    assert.ok(fakeApi.state.alarms.findLast(({ code }) => code === 'TEMPERATURE_HIGH').clearedAt);
  });
});
