import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { waitForNotification } from '../support/notificationTray.js';
import { PUSH_TARGETS } from '../support/pushTargets.js';

describe('acceptance check 7: low SOC alert', () => {
  for (const [origin, openTarget] of Object.entries(PUSH_TARGETS)) {
    it(`pushes and lists a drop to 18 % from ${origin}`, async testContext => {
      const app = await openTarget(testContext);

      await app.runScenario('low-soc');

      const notification = await waitForNotification(app, /^Charge fell to 18\s%/);
      assert.match(notification.body, /below your warning level of 20\s%/);
      await app.openTab('alerts');
      await app.waitForText('Charge fell to 18 %');
    });
  }
});
