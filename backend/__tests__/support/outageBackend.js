import { after, beforeEach } from 'node:test';
import { startFakeOutageSources } from '@komora/dev/fake-sources/startFakeOutageSources.js';
import { refreshOutageSources } from '../../src/services/outageRefreshService.js';
import { createTestSite } from './builders.js';
import { startTestBackend } from './testBackend.js';

const START_TIME = '2026-01-15T12:00:00+02:00';

/** Starts a backend on the fake sources. Each test begins at noon, after one successful fetch. */
export async function startOutageBackend() {
  const sourceClock = { now: () => Date.parse(START_TIME) };
  const sources = await startFakeOutageSources({ clock: sourceClock });
  const backend = await startTestBackend({ env: { ...sources.env, DTEK_ODESA_URL: '' } });
  sourceClock.now = backend.clock.now;

  async function refreshSources() {
    await refreshOutageSources(backend.context);
    await backend.runQueuedJobs();
  }

  /** Changes what the sources serve, and fetches them. */
  function runScenario(scenarioId, body) {
    sources.scenarios.find(({ id }) => id === scenarioId).run(body);
    return refreshSources();
  }

  async function createSite(fields = { regionId: 'kyiv', outageGroup: '3.1' }) {
    const { site, owner, gateway } = await createTestSite(backend.context, fields);
    const getBody = async (caller, path) =>
      (await backend.requestAs(caller).get(path).expect(200)).body;
    return {
      path: `/sites/${site.id}`,
      requestAsOwner: () => backend.requestAs(owner),
      getOutages: () => getBody(owner, `/sites/${site.id}/outages`),
      listAlarms: async () => (await getBody(owner, '/alarms')).items,
      getGatewayConfig: async () => (await getBody(gateway, '/gateway/config')).config,
    };
  }

  beforeEach(async () => {
    await backend.context.pool.query(
      'DELETE FROM sites; DELETE FROM outage_regions; DELETE FROM source_statuses',
    );
    backend.clock.setTime(START_TIME);
    await runScenario('outage-usual');
  });
  after(() => Promise.all([backend.stop(), sources.close()]));

  return { ...backend, createSite, refreshSources, runScenario };
}
