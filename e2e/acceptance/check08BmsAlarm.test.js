import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { openNotification } from '../support/notificationTray.js';
import { PUSH_TARGETS } from '../support/pushTargets.js';

// The fake API reports over-temperature; the simulator's fault register names no cause.
const TITLE_PATTERN = /^Battery (is too hot|fault)/;

describe('acceptance check 8: BMS alarm', () => {
  for (const [origin, openTarget] of Object.entries(PUSH_TARGETS)) {
    it(`pushes, opens and acknowledges a critical alarm from ${origin}`, async testContext => {
      const app = await openTarget(testContext);

      await app.runScenario('bms-alarm');
      await openNotification(app, TITLE_PATTERN);
      await app.waitForText('Critical · still active');
      await app.waitForText(/^BMS_/);
      await app.pressButton('Acknowledge');
      await app.waitForText(/^Acknowledged$/);
      await app.pressButton('Back');

      const rowLabel = await app.getByRole('button', TITLE_PATTERN).getAttribute('aria-label');
      assert.match(rowLabel, /\. Acknowledged$/);
    });
  }
});
