import { setTimeout } from 'node:timers/promises';
import { TEST_LOGINS } from '@komora/dev/testLogins.js';
import { openAppWithFakeApi, VIEWPORT_HEIGHTS } from '../support/openApp.js';
import { auditPage } from './auditPage.js';

// Covers the replies in flight and the transitions that ignore reduced motion.
const TRANSITION_DURATION_MS = 600;
// A resize takes a frame each to measure, to render and to paint.
const RELAYOUT_FRAME_COUNT = 4;
const MAX_CAPTURE_HEIGHT = 2000;

function waitForRelayout(page) {
  return page.evaluate(async frameCount => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, RELAYOUT_FRAME_COUNT);
}

/** Returns the height of the content that the frontmost screen or sheet can scroll to. */
function measureScrollRange(page) {
  return page.evaluate(() => {
    const root = document.querySelector('[aria-modal]') ?? document.body;
    const scrollRanges = [...root.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...scrollRanges);
  });
}

/** Sets the width, and a height at which nothing is left to scroll to. */
async function fitViewport(page, width) {
  const screenHeight = VIEWPORT_HEIGHTS[width];
  await page.setViewportSize({ width, height: screenHeight });
  await waitForRelayout(page);
  const height = Math.min(screenHeight + (await measureScrollRange(page)), MAX_CAPTURE_HEIGHT);
  await page.setViewportSize({ width, height });
  if (await page.locator('[aria-modal]').count()) {
    await setTimeout(TRANSITION_DURATION_MS);
  }
  return screenHeight;
}

/**
 * Brings the app into the state of `scene` once, then captures and audits it at its full length, at
 * every width and in every theme. A scene is `{name, options?, prepare?(app), arrange?(app)}`:
 * `options` are those of `openApp`, `prepare` runs before sign-in and `arrange` after it.
 * An optional `expectedViolation` pattern exempts findings of the audit.
 */
export async function captureScene(
  browser,
  scene,
  { language, themes, widths, fontScale, pixelRatio },
) {
  const { login = TEST_LOGINS.owner, phoneSettings, ...appOptions } = scene.options ?? {};
  const app = await openAppWithFakeApi(browser, {
    ...appOptions,
    login: null,
    language,
    pixelRatio,
    phoneSettings: { ...phoneSettings, ...(fontScale !== 1 && { fontScale }) },
  });
  try {
    await scene.prepare?.(app);
    if (login) {
      await app.signIn(login);
    }
    await scene.arrange?.(app);
    await setTimeout(TRANSITION_DURATION_MS);

    const captures = [];
    for (const width of widths.map(Number)) {
      const screenHeight = await fitViewport(app.page, width);
      const violations = (await auditPage(app.page)).filter(
        violation => !scene.expectedViolation?.test(violation),
      );
      for (const theme of themes) {
        await app.page.emulateMedia({ colorScheme: theme });
        await waitForRelayout(app.page);
        captures.push({
          name: scene.name,
          variant: `${language}-${theme}-${width}${fontScale === 1 ? '' : `-x${fontScale}`}`,
          width,
          screenHeight,
          image: await app.page.screenshot(),
          violations,
        });
      }
    }
    return captures;
  } finally {
    await app.close();
  }
}
