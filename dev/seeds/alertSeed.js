import {
  acknowledgeAlarm,
  insertAlarms,
} from '@komora/backend/src/repositories/alarmRepository.js';

import { buildAlarmHistory } from '../fake-api/alarmFixtures.js';

export const alertSeed = {
  /** Stores the fake API's five alarms. Their ids are fixed, so a second run changes nothing. */
  async seedData({ pool, clock }, { users, sites }) {
    const alarms = sites.home ? buildAlarmHistory(clock.now()) : [];
    for (const alarm of alarms) {
      const userId = users.owner.id;
      await insertAlarms(pool, [
        { ...alarm, siteId: sites.home.id, userId: alarm.userId && userId },
      ]);
      if (alarm.acknowledged) {
        const nowMs = Date.parse(alarm.acknowledgedAt);
        await acknowledgeAlarm(pool, { alarmId: alarm.id, userId, nowMs });
      }
    }
  },
};
