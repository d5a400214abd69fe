import { setTimeout } from 'node:timers/promises';
import { openAppWithFakeApi } from '../support/openApp.js';

// Covers a relayout and the transitions that ignore reduced motion.
const SETTLE_DURATION_MS = 400;

/**
 * Brings the app into the state of `scene`, `{name, options?, arrange?(app)}`, and captures it at
 * every width and theme.
 */
export async function captureScene(
  browser,
  scene,
  { language, themes, widths, fontScale, pixelRatio },
) {
  const phoneSettings = { ...scene.options?.phoneSettings, ...(fontScale !== 1 && { fontScale }) };
  const captures = [];
  for (const width of widths.map(Number)) {
    const app = await openAppWithFakeApi(browser, {
      ...scene.options,
      language,
      width,
      pixelRatio,
      phoneSettings,
    });
    try {
      await scene.arrange?.(app);

      for (const theme of themes) {
        await app.page.emulateMedia({ colorScheme: theme });
        await setTimeout(SETTLE_DURATION_MS);
        const variant = `${theme}-${width}${fontScale === 1 ? '' : `-x${fontScale}`}`;
        captures.push({ name: scene.name, variant, width, image: await app.page.screenshot() });
      }
    } finally {
      await app.close();
    }
  }
  return captures;
}
