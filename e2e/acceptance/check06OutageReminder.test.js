import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { TEST_LOGINS } from '@komora/dev/testLogins.js';
import { MINUTE_MS } from '@komora/domain/time';
import { openTestApp } from '../support/openTestApp.js';

// The app opens at 13:20 in Kyiv.
const WINDOW_START_MS = Date.parse('2027-01-12T14:05:00+02:00');

async function listDisplayedReminders(app) {
  const notifications = await app.callFake('localNotifications', 'listDisplayed');
  return notifications.filter(({ channelId }) => channelId === 'outageReminder');
}

async function chooseGroupAndLead(app) {
  await app.openTab('outages');
  await app.pressButton('Choose region');
  await app.pressButton('60 groups');
  await app.getByRole('radio', '3.1', { exact: true }).click();
  await app.pressButton('Save group 3.1');
  await app.getByRole('radio', '30 minutes before').click();
}

describe('Check 6: outage reminder', () => {
  for (const timezone of ['Europe/Kyiv', 'America/Vancouver']) {
    it(`arrives 30 minutes before the window on a phone in ${timezone}`, async testContext => {
      const app = await openTestApp(testContext, { timezone, login: null });
      const startsInMin = (WINDOW_START_MS - app.clock.now()) / MINUTE_MS;
      await app.runScenario('outage-soon', { startsInMin });
      await app.runScenario('outage-no-region');
      await app.signIn(TEST_LOGINS.owner);
      await chooseGroupAndLead(app);
      await app.waitForText('14:05–\u206017:35');

      await app.advanceClock(16 * MINUTE_MS);

      const reminders = (await listDisplayedReminders(app)).map(reminder => ({
        title: reminder.title,
        leadMin: Math.round((WINDOW_START_MS - reminder.displayedAtMs) / MINUTE_MS),
      }));
      assert.deepEqual(reminders, [{ title: 'Power goes off at 14:05', leadMin: 30 }]);
    });
  }
});
