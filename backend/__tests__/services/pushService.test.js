import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { withTransaction } from '../../src/db/transaction.js';
import { raiseAlarm, storeGatewayAlarms } from '../../src/services/alarmService.js';
import { removeMember } from '../../src/services/memberService.js';
import { getNotificationTopic } from '../../src/services/pushService.js';
import { createAlarmClient, getCodes } from '../support/alarms.js';
import { createTestSession, createTestSite, createTestUser } from '../support/builders.js';
import { waitUntil } from '../support/concurrency.js';
import { startTestBackend, startTestReplica } from '../support/testBackend.js';

const backend = await startTestBackend();
const { context, clock, requestAs } = backend;
const client = createAlarmClient(backend);
const { createNotifiedSite, listNotifications, registerInstallation, savePrefs, uploadAlarm } =
  client;
after(backend.stop);

async function receiveNotifications(user) {
  const alarms = await listNotifications(user);
  const alarmIds = alarms.map(alarm => alarm.id);
  await requestAs(user).post('/me/notifications/receipts').send({ alarmIds }).expect(204);
  return getCodes(alarms);
}

/** Resolves, once the server holds the poll, to `{reply}`: the promise of its alarms. */
async function startLongPoll(user, waitSeconds) {
  const reply = listNotifications(user, { waitSeconds });
  await waitUntil(() => context.notifier.countSubscribers(getNotificationTopic(user.sessionId)));
  return { reply };
}

describe('notification delivery', () => {
  it('repeats a notification until its receipt arrives', async () => {
    const { owner, gateway } = await createNotifiedSite();
    await uploadAlarm(gateway);
    await listNotifications(owner);

    assert.deepEqual(await receiveNotifications(owner), ['BMS_FAULT']);
    assert.deepEqual(await receiveNotifications(owner), []);
  });

  it('does not notify again when the gateway repeats the episode', async () => {
    const { owner, gateway } = await createNotifiedSite();
    const episode = await uploadAlarm(gateway);
    await receiveNotifications(owner);

    await uploadAlarm(gateway, episode);

    assert.deepEqual(await receiveNotifications(owner), []);
  });

  it("keeps a separate queue for each of a user's installations", async () => {
    const { owner, gateway } = await createNotifiedSite();
    const secondPhone = await registerInstallation(await createTestSession(context, owner));
    await uploadAlarm(gateway);

    await receiveNotifications(owner);

    assert.deepEqual(await receiveNotifications(secondPhone), ['BMS_FAULT']);
  });

  it('delivers an alarm that commits after a newer one was received', async () => {
    const { site, owner, gateway } = await createNotifiedSite();
    const olderAlarm = { siteId: site.id, code: 'SLOT_DONE', severity: 'info' };

    await withTransaction(context.pool, async db => {
      await raiseAlarm(db, { ...olderAlarm, nowMs: clock.now() - 1 });
      await uploadAlarm(gateway);
      await receiveNotifications(owner);
    });

    assert.deepEqual(await receiveNotifications(owner), ['SLOT_DONE']);
  });

  it('wakes a long poll when another replica stores the alarm', async t => {
    const { site, owner } = await createNotifiedSite();
    const replica = await startTestReplica(context);
    t.after(replica.stop);
    const { reply } = await startLongPoll(owner, 8);

    await storeGatewayAlarms(replica.context, { siteId: site.id, alarms: [client.buildEpisode()] });

    assert.deepEqual(getCodes(await reply), ['BMS_FAULT']);
  });

  it('keeps the queue when the app registers its token again', async () => {
    const { owner, gateway } = await createTestSite(context);
    const token = randomUUID();
    await registerInstallation(owner, token);
    await uploadAlarm(gateway);

    await registerInstallation(owner, token);

    assert.deepEqual(await receiveNotifications(owner), ['BMS_FAULT']);
  });
});

describe('notification recipients', () => {
  it('silences the push but keeps the list entry when the toggle is off', async () => {
    const { owner, gateway } = await createNotifiedSite();
    await savePrefs(owner, { alarms: false });

    await uploadAlarm(gateway);

    assert.deepEqual(await receiveNotifications(owner), []);
    assert.deepEqual(getCodes(await client.listAlarms(owner)), ['BMS_FAULT']);
  });

  it('silences a muted site, whatever the case of its id', async () => {
    const { site, owner, gateway } = await createNotifiedSite();
    await savePrefs(owner, { mutedSiteIds: [site.id.toUpperCase()] });

    await uploadAlarm(gateway);

    assert.deepEqual(await receiveNotifications(owner), []);
  });

  it('sends an operator equipment alarms but no outages by default', async () => {
    const { site, gateway } = await createTestSite(context);
    const operator = await createTestUser(context, { site, role: 'operator' });
    await registerInstallation(operator);

    await uploadAlarm(gateway);
    await uploadAlarm(gateway, { source: 'outage', code: 'GRID_LOST', severity: 'warning' });

    assert.deepEqual(await receiveNotifications(operator), ['BMS_FAULT']);
  });

  it('gives nothing to the held poll of a revoked device', async () => {
    const { owner, gateway } = await createNotifiedSite();
    const revokedPhone = await registerInstallation(await createTestSession(context, owner));
    const { reply } = await startLongPoll(revokedPhone, 1);

    await requestAs(owner).delete(`/me/devices/${revokedPhone.sessionId}`).expect(204);
    await uploadAlarm(gateway);

    assert.deepEqual(await reply, []);
  });

  it('withholds a queued alarm from a member who was removed', async () => {
    const { site, gateway } = await createTestSite(context);
    const viewer = await createTestUser(context, { site, role: 'viewer' });
    await registerInstallation(viewer);
    await uploadAlarm(gateway);

    await removeMember(context, { siteId: site.id, userId: viewer.id });

    assert.deepEqual(await receiveNotifications(viewer), []);
  });

  it('stops queuing for an earlier session once its token moves to a new one', async () => {
    const { owner, gateway } = await createTestSite(context);
    const token = randomUUID();
    await registerInstallation(owner, token);
    await registerInstallation(await createTestUser(context), token);

    await uploadAlarm(gateway);

    assert.deepEqual(await receiveNotifications(owner), []);
  });
});
