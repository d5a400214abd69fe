import { randomUUID } from 'node:crypto';
import { toIsoString } from '@komora/domain/time';
import { createTestSite } from './builders.js';

/** Returns shortcuts to the alarm routes of a backend from `startTestBackend`. */
export function createAlarmClient({ context, clock, requestAs }) {
  function buildEpisode(fields) {
    return {
      id: randomUUID(),
      source: 'bms',
      code: 'BMS_FAULT',
      severity: 'critical',
      ts: toIsoString(clock.now()),
      clearedAt: null,
      params: {},
      ...fields,
    };
  }

  async function uploadAlarm(gateway, fields) {
    const episode = buildEpisode(fields);
    await requestAs(gateway)
      .post('/gateway/alarms')
      .send({ alarms: [episode] })
      .expect(204);
    return episode;
  }

  async function getBody(user, path, query = {}) {
    const { body } = await requestAs(user).get(path).query(query).expect(200);
    return body;
  }

  async function registerInstallation(user, token = randomUUID()) {
    await requestAs(user).put('/me/installation').send({ token }).expect(204);
    return user;
  }

  return {
    buildEpisode,
    uploadAlarm,
    getBody,
    registerInstallation,
    /** Creates a site whose owner has a registered installation. */
    async createNotifiedSite() {
      const fixture = await createTestSite(context);
      await registerInstallation(fixture.owner);
      return fixture;
    },
    listAlarms: async (user, query) => (await getBody(user, '/alarms', query)).items,
    listNotifications: (user, query) => getBody(user, '/me/notifications', query),
    savePrefs: (user, changes) => requestAs(user).patch('/me/prefs').send(changes).expect(200),
  };
}

export function getCodes(alarms) {
  return alarms.map(alarm => alarm.code);
}
