import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { openTemperature } from '../support/historyActions.js';
import { openTestApp } from '../support/openTestApp.js';

const DRAG_STEP_COUNT = 10;

/** Drags a finger from the middle of the chart and reports the effect. */
async function dragOnChart(testContext, { deltaX = 0, deltaY = 0 }) {
  const app = await openTestApp(testContext);
  await openTemperature(app);
  const chart = app.getByRole('slider', 'Temperature chart');
  await chart.locator('svg').waitFor();
  await app.waitForText(/in the last hour/);
  const { x, y, width, height } = await chart.boundingBox();

  const devTools = await app.page.context().newCDPSession(app.page);
  const sendTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    const point = { x: x + width / 2 + progress * deltaX, y: y + height / 2 + progress * deltaY };
    await sendTouch(step === 0 ? 'touchStart' : 'touchMove', [point]);
  }
  await sendTouch('touchEnd', []);

  return {
    hasScrolled: (await chart.boundingBox()).y !== y,
    hasSelection: await app.getByRole('button', 'Show the whole period').isVisible(),
  };
}

describe('a drag that starts on a chart', () => {
  it('scrubs when it is mostly horizontal', async t => {
    const result = await dragOnChart(t, { deltaX: 100, deltaY: -20 });

    assert.deepEqual(result, { hasScrolled: false, hasSelection: true });
  });

  it('scrolls when it is mostly vertical', async t => {
    const result = await dragOnChart(t, { deltaX: 20, deltaY: -120 });

    assert.deepEqual(result, { hasScrolled: true, hasSelection: false });
  });
});
