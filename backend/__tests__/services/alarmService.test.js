import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DAY_MS, MINUTE_MS, toIsoString } from '@komora/domain/time';
import { withTransaction } from '../../src/db/transaction.js';
import { pruneAlarms, raiseAlarm, storeGatewayAlarms } from '../../src/services/alarmService.js';
import { createAlarmClient, getCodes } from '../support/alarms.js';
import { runConcurrently } from '../support/concurrency.js';
import { startTestBackend } from '../support/testBackend.js';

const backend = await startTestBackend();
const { context, clock } = backend;
const { buildEpisode, createNotifiedSite, getBody, listAlarms, listNotifications, uploadAlarm } =
  createAlarmClient(backend);
after(backend.stop);

const getNowInstant = () => toIsoString(clock.now());

describe('storeGatewayAlarms', () => {
  it('stores one alarm for a repeated upload', async () => {
    const { owner, gateway } = await createNotifiedSite();
    const episode = await uploadAlarm(gateway);

    await uploadAlarm(gateway, episode);

    assert.equal((await listAlarms(owner)).length, 1);
  });

  it('leaves pool connections free during a burst of uploads', async () => {
    const { site } = await createNotifiedSite();

    await runConcurrently(30, () =>
      storeGatewayAlarms(context, { siteId: site.id, alarms: [buildEpisode()] }),
    );

    assert.ok(context.pool.totalCount < context.config.databasePoolSize);
  });

  it('keeps an episode cleared when its start is uploaded again', async () => {
    const { owner, gateway } = await createNotifiedSite();
    const episode = await uploadAlarm(gateway);
    clock.advance(MINUTE_MS);
    await uploadAlarm(gateway, { ...episode, clearedAt: getNowInstant() });

    await uploadAlarm(gateway, episode);

    assert.equal((await listAlarms(owner))[0].clearedAt, getNowInstant());
  });

  it("does not let a gateway clear another site's alarm", async () => {
    const { owner, gateway } = await createNotifiedSite();
    const other = await createNotifiedSite();
    const episode = await uploadAlarm(gateway);

    await uploadAlarm(other.gateway, { ...episode, clearedAt: getNowInstant() });

    assert.equal((await listAlarms(owner))[0].clearedAt, null);
  });

  it('notifies of an episode that arrives already cleared', async () => {
    const { owner, gateway } = await createNotifiedSite();

    await uploadAlarm(gateway, { clearedAt: getNowInstant() });

    assert.deepEqual(getCodes(await listNotifications(owner)), ['BMS_FAULT']);
  });

  it('accepts a code that is not in the catalogue', async () => {
    const { owner, gateway } = await createNotifiedSite();

    await uploadAlarm(gateway, { code: 'BMS_FUTURE_CODE' });

    assert.deepEqual(getCodes(await listAlarms(owner)), ['BMS_FUTURE_CODE']);
  });

  for (const ts of ['1970-01-01T00:00:10Z', '2099-01-01T00:00:00Z']) {
    it(`replaces the implausible ts ${ts} with the time of receipt`, async () => {
      const { owner, gateway } = await createNotifiedSite();

      await uploadAlarm(gateway, { ts });

      assert.equal((await listAlarms(owner))[0].ts, getNowInstant());
    });
  }

  it('ends earlier episodes when the gateway has lost its state', async () => {
    const { owner, gateway } = await createNotifiedSite();
    const { id } = await uploadAlarm(gateway);
    clock.advance(MINUTE_MS);

    await uploadAlarm(gateway, { code: 'GATEWAY_STATE_RESET', clearedAt: getNowInstant() });

    assert.equal((await getBody(owner, `/alarms/${id}`)).clearedAt, getNowInstant());
  });
});

describe('raiseAlarm', () => {
  function raiseSlotResult(db, site) {
    return raiseAlarm(db, {
      siteId: site.id,
      code: 'SLOT_DONE',
      severity: 'info',
      nowMs: clock.now(),
    });
  }

  it('stores an event with clearedAt equal to ts', async () => {
    const { site, owner } = await createNotifiedSite();

    await withTransaction(context.pool, db => raiseSlotResult(db, site));

    const [alarm] = await listAlarms(owner);
    assert.equal(alarm.clearedAt, alarm.ts);
  });

  it('leaves neither alarm nor notification when the transaction rolls back', async () => {
    const { site, owner } = await createNotifiedSite();

    const transaction = withTransaction(context.pool, async db => {
      await raiseSlotResult(db, site);
      throw new Error('Failure after raiseAlarm');
    });

    await assert.rejects(transaction, /Failure after raiseAlarm/);
    assert.deepEqual(await listAlarms(owner), []);
    assert.deepEqual(await listNotifications(owner), []);
  });
});

describe('pruneAlarms', () => {
  it('drops a notification that no device has collected in 7 days', async () => {
    const { owner, gateway } = await createNotifiedSite();
    await uploadAlarm(gateway);
    clock.advance(8 * DAY_MS);

    await pruneAlarms(context);

    assert.deepEqual(await listNotifications(owner), []);
  });

  it('deletes alarms 400 days after their end and keeps active ones', async () => {
    const { owner, gateway } = await createNotifiedSite();
    await uploadAlarm(gateway);
    await uploadAlarm(gateway, { code: 'BMS_ALARM', clearedAt: getNowInstant() });
    clock.advance(401 * DAY_MS);

    await pruneAlarms(context);

    assert.deepEqual(getCodes(await listAlarms(owner)), ['BMS_FAULT']);
  });
});
