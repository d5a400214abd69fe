import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { ALARM_SOURCES, isAlarmOpen } from '@komora/domain/alarmCodes';
import { MINUTE_MS, toIsoString } from '@komora/domain/time';
import { setMemberRole } from '../../src/services/memberService.js';
import { storeSamples } from '../../src/services/telemetryService.js';
import { createAlarmClient, getCodes } from '../support/alarms.js';
import { createTestSite, createTestUser } from '../support/builders.js';
import { buildSample } from '../support/samples.js';
import { startTestBackend } from '../support/testBackend.js';

const backend = await startTestBackend();
const { context, clock, requestAs } = backend;
const { getBody, listAlarms, uploadAlarm } = createAlarmClient(backend);
after(backend.stop);

const FAN_WARNING = { source: 'pcs', code: 'PCS_FAN_FAULT', severity: 'warning' };

describe('GET /alarms', () => {
  it('lists the newest alarm first', async () => {
    const { owner, gateway } = await createTestSite(context);
    await uploadAlarm(gateway);
    await uploadAlarm(gateway, { ...FAN_WARNING, ts: toIsoString(clock.now() - MINUTE_MS) });

    assert.deepEqual(getCodes(await listAlarms(owner)), ['BMS_FAULT', 'PCS_FAN_FAULT']);
  });

  it("omits the alarms of another account's site, also when siteId names it", async () => {
    const { owner } = await createTestSite(context);
    const { site, gateway } = await createTestSite(context);
    await uploadAlarm(gateway);

    assert.deepEqual(await listAlarms(owner, { siteId: site.id }), []);
  });

  it('filters by source', async () => {
    const { owner, gateway } = await createTestSite(context);
    await uploadAlarm(gateway);
    await uploadAlarm(gateway, FAN_WARNING);

    assert.deepEqual(getCodes(await listAlarms(owner, { source: 'pcs' })), ['PCS_FAN_FAULT']);
  });

  it('filters by site', async () => {
    const { owner, gateway } = await createTestSite(context);
    const second = await createTestSite(context);
    const siteId = second.site.id;
    await setMemberRole(context, { siteId, userId: owner.id, role: 'operator' });
    await uploadAlarm(gateway);
    await uploadAlarm(second.gateway, FAN_WARNING);

    assert.deepEqual(getCodes(await listAlarms(owner, { siteId })), ['PCS_FAN_FAULT']);
  });

  it('pages through alarms with equal timestamps without a gap or a repeat', async () => {
    const { owner, gateway } = await createTestSite(context);
    await Promise.all(Array.from({ length: 4 }, () => uploadAlarm(gateway)));

    const firstPage = await getBody(owner, '/alarms', { limit: 2 });
    const lastPage = await getBody(owner, '/alarms', { limit: 2, cursor: firstPage.nextCursor });

    assert.deepEqual([...firstPage.items, ...lastPage.items], await listAlarms(owner));
    assert.equal(lastPage.nextCursor, null);
  });

  it('merges more sites than a page has items without a gap or a repeat', async () => {
    const operator = await createTestUser(context);
    for (const agesMin of [[1, 2, 9], [2], [2, 3], [2, 8], [5]]) {
      const { site, gateway } = await createTestSite(context);
      await setMemberRole(context, { siteId: site.id, userId: operator.id, role: 'operator' });
      for (const ageMin of agesMin) {
        await uploadAlarm(gateway, { ts: toIsoString(clock.now() - ageMin * MINUTE_MS) });
      }
    }

    const pagedAlarms = [];
    let cursor;
    do {
      const page = await getBody(operator, '/alarms', { limit: 1, cursor });
      pagedAlarms.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);

    assert.equal(pagedAlarms.length, 9);
    assert.deepEqual(pagedAlarms, await listAlarms(operator));
  });

  it('names the field of a malformed cursor', async () => {
    const { owner } = await createTestSite(context);

    const { body } = await requestAs(owner).get('/alarms?cursor=abc').expect(400);

    assert.equal(body.error.details.field, 'cursor');
  });
});

describe('GET /alarms/{alarmId}', () => {
  it('returns the alarm with the name of its site', async () => {
    const { owner, gateway } = await createTestSite(context, { name: 'Bakery' });
    const { id } = await uploadAlarm(gateway);

    assert.equal((await getBody(owner, `/alarms/${id}`)).siteName, 'Bakery');
  });

  it('answers 404 to a user outside the site', async () => {
    const { gateway } = await createTestSite(context);
    const { id } = await uploadAlarm(gateway);
    const otherUser = await createTestUser(context);

    await requestAs(otherUser).get(`/alarms/${id}`).expect(404);
  });
});

describe('POST /alarms/{alarmId}/ack', () => {
  it('keeps the first user and time when repeated', async () => {
    const { site, owner, gateway } = await createTestSite(context);
    const operator = await createTestUser(context, { site, role: 'operator' });
    const { id } = await uploadAlarm(gateway);
    const expectedTime = toIsoString(clock.now());
    await requestAs(owner).post(`/alarms/${id}/ack`).expect(200);
    clock.advance(MINUTE_MS);

    const { body } = await requestAs(operator).post(`/alarms/${id}/ack`).expect(200);

    assert.equal(body.acknowledged, true);
    assert.equal(body.acknowledgedAt, expectedTime);
    assert.deepEqual(body.acknowledgedBy, { id: owner.id, name: 'Owner' });
  });

  it("answers 403 to a viewer for a site's alarm", async () => {
    const { site, gateway } = await createTestSite(context);
    const viewer = await createTestUser(context, { site, role: 'viewer' });
    const { id } = await uploadAlarm(gateway);

    await requestAs(viewer).post(`/alarms/${id}/ack`).expect(403);
  });

  it("accepts a viewer's own low-SOC alarm", async () => {
    const { site } = await createTestSite(context);
    const viewer = await createTestUser(context, { site, role: 'viewer' });
    const samples = [buildSample(clock.now(), { socPct: 18 })];
    await storeSamples(context, { siteId: site.id, samples });
    const [{ id }] = await listAlarms(viewer);

    await requestAs(viewer).post(`/alarms/${id}/ack`).expect(200);
  });
});

describe('POST /alarm-acknowledgements', () => {
  async function listUnacknowledgedAfterRequest(user, fields) {
    const body = { until: toIsoString(clock.now()), ...fields };
    await requestAs(user).post('/alarm-acknowledgements').send(body).expect(204);
    return getCodes((await listAlarms(user)).filter(alarm => !alarm.acknowledged));
  }

  it('acknowledges everything except an active critical alarm', async () => {
    const { owner, gateway } = await createTestSite(context);
    await uploadAlarm(gateway);
    await uploadAlarm(gateway, FAN_WARNING);

    assert.deepEqual(await listUnacknowledgedAfterRequest(owner), ['BMS_FAULT']);
  });

  for (const [title, role, fields] of [
    ['alarms after until', 'owner', { until: '2026-01-01T00:00:00Z' }],
    ['alarms of another source', 'owner', { source: 'bms' }],
    ['sites that the caller only views', 'viewer', {}],
  ]) {
    it(`skips ${title}`, async () => {
      const { site, gateway } = await createTestSite(context);
      const user = await createTestUser(context, { site, role });
      await uploadAlarm(gateway, FAN_WARNING);

      assert.deepEqual(await listUnacknowledgedAfterRequest(user, fields), ['PCS_FAN_FAULT']);
    });
  }
});

describe('GET /alarm-summary', () => {
  it("counts the same alarms as the domain's isAlarmOpen", async () => {
    const { owner, gateway } = await createTestSite(context);
    for (const source of ALARM_SOURCES) {
      for (const severity of ['info', 'warning', 'critical']) {
        await uploadAlarm(gateway, { source, severity });
      }
    }
    const { id } = await uploadAlarm(gateway);
    await requestAs(owner).post(`/alarms/${id}/ack`);

    const { openAlarmCount } = await getBody(owner, '/alarm-summary');

    assert.equal(openAlarmCount, (await listAlarms(owner)).filter(isAlarmOpen).length);
  });

  it('lists only the critical alarms that are still active', async () => {
    const { owner, gateway } = await createTestSite(context);
    await uploadAlarm(gateway);
    await uploadAlarm(gateway, FAN_WARNING);
    await uploadAlarm(gateway, { code: 'SOC_STUCK', clearedAt: toIsoString(clock.now()) });

    const { criticalAlarms } = await getBody(owner, '/alarm-summary');

    assert.deepEqual(getCodes(criticalAlarms), ['BMS_FAULT']);
  });
});

describe('GET /site-summaries', () => {
  it('combines the latest sample with the open alarm count', async () => {
    const { site, owner, gateway } = await createTestSite(context);
    const samples = [buildSample(clock.now(), { socPct: 64, gridOnline: false })];
    await storeSamples(context, { siteId: site.id, samples });
    await uploadAlarm(gateway);

    assert.deepEqual(await getBody(owner, '/site-summaries'), [
      { siteId: site.id, socPct: 64, online: true, gridOnline: false, openAlarmCount: 1 },
    ]);
  });

  it('reports a site without telemetry as offline with unknown readings', async () => {
    const { site, owner } = await createTestSite(context);

    assert.deepEqual(await getBody(owner, '/site-summaries'), [
      { siteId: site.id, socPct: null, online: false, gridOnline: null, openAlarmCount: 0 },
    ]);
  });
});
