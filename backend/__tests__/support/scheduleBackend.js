import { after, beforeEach } from 'node:test';
import { createTestSite } from './builders.js';
import { buildSample } from './samples.js';
import { startTestBackend } from './testBackend.js';

const START_TIME = '2026-01-15T00:10:00+02:00';

/** Converts a Kyiv time on the test day, such as '02:00', to an ISO instant. */
export function toInstant(time) {
  return new Date(`2026-01-15T${time}:00+02:00`).toISOString();
}

export function buildSlotBody(startTime, endTime, overrides) {
  const [start, end] = [startTime, endTime].map(toInstant);
  return { start, end, action: 'charge', powerKW: 2, ...overrides };
}

/** Creates a two-zone site in Arbitrage mode, with functions that call the API for it. */
async function createScheduleSite({ context, requestAs }, { fields, sample } = {}) {
  // Odesa has no outage source by default, so the owner can mark windows.
  const region = { regionId: 'odesa', outageGroup: '1.1' };
  const siteFields = { priceZone: 'twoZone', exportAllowed: true, ...region, ...fields };
  const { site, owner, gateway } = await createTestSite(context, siteFields);
  const sendAsOwner = (method, path, body) =>
    requestAs(owner)[method](`/sites/${site.id}${path}`).send(body);
  const sendAsGateway = (path, body) => requestAs(gateway).post(path).send(body).expect(204);
  const uploadSample = overrides =>
    sendAsGateway('/gateway/telemetry', {
      samples: [buildSample(context.clock.now(), { mode: 'arbitrage', ...overrides })],
    });
  await uploadSample(sample);

  return {
    site,
    sendAsOwner,
    uploadSample,
    addSlot: (...slotArguments) => sendAsOwner('post', '/slots', buildSlotBody(...slotArguments)),
    listSlots: async () => (await sendAsOwner('get', '/slots').expect(200)).body,
    reportResult: result =>
      sendAsGateway('/gateway/slot-results', {
        results: [{ ts: new Date(context.clock.now()), energyKWh: null, reason: null, ...result }],
      }),
    getGatewayConfig: async () => (await requestAs(gateway).get('/gateway/config')).body.config,
    async listScheduleAlarms() {
      const { body } = await requestAs(owner).get('/alarms').expect(200);
      return body.items.filter(({ source }) => source === 'schedule');
    },
  };
}

/** Starts a backend for the calling test file; each test begins at 00:10 on the test day. */
export async function startScheduleBackend() {
  const backend = await startTestBackend({ config: { priceSourceUrl: null } });
  beforeEach(() => backend.clock.setTime(START_TIME));
  after(backend.stop);
  return { ...backend, createSite: options => createScheduleSite(backend, options) };
}
