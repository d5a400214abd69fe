import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startOutageBackend } from '../support/outageBackend.js';

const { createSite, runScenario } = await startOutageBackend();

const EVENING_WINDOW = { start: '2026-01-15T14:00:00.000Z', end: '2026-01-15T17:30:00.000Z' };

async function getAsUser(path) {
  return (await createSite()).requestAsOwner().get(path);
}

function patchSettings(site, settings) {
  return site.requestAsOwner().patch(`${site.path}/outage-settings`).send(settings);
}

function postWindow(site, window = EVENING_WINDOW) {
  return site.requestAsOwner().post(`${site.path}/outage-windows`).send(window);
}

describe('GET /regions', () => {
  it('lists the groups that the source reports', async () => {
    const { body } = await getAsUser('/regions');

    assert.equal(body.find(region => region.id === 'kyiv').groups.length, 60);
  });

  it('marks a DTEK region without a URL as not connected', async () => {
    const { body } = await getAsUser('/regions');

    assert.equal(body.find(region => region.id === 'odesa').sourceConnected, false);
  });
});

describe('GET /outages', () => {
  it('returns windows with their source and fetch time', async () => {
    const { body } = await getAsUser('/outages?region=kyiv&group=3.1');

    assert.deepEqual(body.windows[1], {
      ...EVENING_WINDOW,
      kind: 'planned',
      regionId: 'kyiv',
      group: '3.1',
      sourceName: 'YASNO',
      fetchedAt: '2026-01-15T10:00:00.000Z',
    });
  });

  it('tells no outages from an unpublished day', async () => {
    await runScenario('outage-none');

    const { body } = await getAsUser('/outages?region=kyiv&group=3.1');

    assert.deepEqual(
      body.days.map(day => day.status),
      ['noOutages', 'unpublished'],
    );
  });

  it('answers 404 for a group that the source does not list', async () => {
    assert.equal((await getAsUser('/outages?region=kyiv&group=61.1')).status, 404);
  });
});

describe('GET /sites/{siteId}/outages', () => {
  it('has no region before one is chosen', async () => {
    const site = await createSite({});

    assert.equal((await site.getOutages()).region, null);
  });

  it('asks for confirmation after a renumbering, also if the group still exists', async () => {
    const site = await createSite();

    await runScenario('outage-renumbering');

    assert.equal((await site.getOutages()).groupNeedsConfirmation, true);
  });
});

describe('PATCH /sites/{siteId}/outage-settings', () => {
  it('saves the region and group', async () => {
    const site = await createSite({});

    const { body } = await patchSettings(site, { regionId: 'lviv', outageGroup: '6.2' }).expect(
      200,
    );

    assert.deepEqual([body.regionId, body.outageGroup], ['lviv', '6.2']);
  });

  it('confirms the group after a renumbering', async () => {
    const site = await createSite();
    await runScenario('outage-renumbering');

    await patchSettings(site, { regionId: 'kyiv', outageGroup: '3.1' }).expect(200);

    assert.equal((await site.getOutages()).groupNeedsConfirmation, false);
  });

  const refusals = [
    [{ regionId: 'kyiv', outageGroup: '6.2' }, 'OUTAGE_GROUP_UNKNOWN'],
    [{ regionId: 'kyiv', outageGroup: null }, 'OUTAGE_GROUP_UNKNOWN'],
    [{ regionId: 'atlantis', outageGroup: null }, 'REGION_UNKNOWN'],
    [{ outageGroup: '3.1' }, 'VALIDATION_FAILED'],
  ];
  for (const [settings, expectedCode] of refusals) {
    it(`refuses ${JSON.stringify(settings)} with ${expectedCode}`, async () => {
      const { body } = await patchSettings(await createSite(), settings);

      assert.equal(body.error.code, expectedCode);
    });
  }
});

describe('/sites/{siteId}/outage-windows', () => {
  it('serves a marked window as a planned outage', async () => {
    const site = await createSite({ regionId: 'odesa' });

    await postWindow(site).expect(201);

    const [{ start, end, kind }] = (await site.getOutages()).windows;
    assert.deepEqual({ start, end, kind }, { ...EVENING_WINDOW, kind: 'planned' });
  });

  it('accepts only one of two simultaneous overlapping windows', async () => {
    const site = await createSite({ regionId: 'other' });

    const responses = await Promise.all([postWindow(site), postWindow(site)]);

    assert.deepEqual(responses.map(response => response.status).sort(), [201, 422]);
  });

  it('refuses a window where a source is connected', async () => {
    const { body } = await postWindow(await createSite()).expect(409);

    assert.equal(body.error.code, 'OUTAGE_SOURCE_CONNECTED');
  });

  it('removes a marked window', async () => {
    const site = await createSite({ regionId: 'other' });
    const { body } = await postWindow(site);

    await site.requestAsOwner().delete(`${site.path}/outage-windows/${body.id}`).expect(204);

    assert.deepEqual((await site.getOutages()).windows, []);
  });

  it("answers 404 for another site's window", async () => {
    const { body } = await postWindow(await createSite({ regionId: 'other' }));
    const site = await createSite({ regionId: 'other' });

    await site.requestAsOwner().delete(`${site.path}/outage-windows/${body.id}`).expect(404);
  });
});

describe('outages in the gateway configuration', () => {
  it('lists only planned windows that have not ended', async () => {
    const { outages } = await (await createSite()).getGatewayConfig();

    assert.deepEqual(
      outages.windows.map(window => window.start),
      [EVENING_WINDOW.start, '2026-01-16T06:00:00.000Z', '2026-01-16T16:30:00.000Z'],
    );
  });

  it('lists marked windows', async () => {
    const site = await createSite({ regionId: 'other' });

    await postWindow(site);

    assert.deepEqual((await site.getGatewayConfig()).outages.windows, [EVENING_WINDOW]);
  });

  it('carries the end of an emergency', async () => {
    const site = await createSite();

    await runScenario('outage-emergency');

    assert.equal(
      (await site.getGatewayConfig()).outages.emergencyUntil,
      '2026-01-15T22:00:00.000Z',
    );
  });
});
