import { startFakeApi } from '@komora/dev/fake-api/startFakeApi.js';
import { servePreviewBuild } from '@komora/dev/preview/startPreview.js';
import { TEST_LOGINS } from '@komora/dev/testLogins.js';
import { createAppDriver } from './createAppDriver.js';
import { loadTranslator } from './loadTranslator.js';

// 13:20 in Kyiv.
const DEFAULT_START_TIME = '2027-01-12T11:20:00Z';
export const VIEWPORT_HEIGHTS = { 320: 640, 360: 780, 390: 844, 430: 932 };
const SAFE_AREA_INSETS = { top: 36, bottom: 16 };

/**
 * Opens the built preview against `apiUrl`, signed in as `login` (null stays on Sign-in).
 * `phoneSettings` are those of dev/preview/appEntry.jsx. `startTime` installs a controllable clock.
 */
export async function openApp(
  browser,
  {
    apiUrl,
    scenarioUrl,
    login = TEST_LOGINS.owner,
    language = 'en',
    theme = 'light',
    width = 390,
    pixelRatio = 1,
    timezone = 'Europe/Kyiv',
    phoneSettings = {},
    startTime,
  },
) {
  const preview = await servePreviewBuild({ apiUrl, scenarioUrl });
  const context = await browser.newContext({
    viewport: { width, height: VIEWPORT_HEIGHTS[width] },
    deviceScaleFactor: pixelRatio,
    colorScheme: theme,
    locale: language,
    timezoneId: timezone,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  page.on('pageerror', error => console.error('Uncaught error in the app:', error));
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  if (startTime) {
    await page.clock.install({ time: startTime });
  }

  const app = {
    ...createAppDriver({ page, t: await loadTranslator(language), scenarioUrl }),
    async close() {
      await context.close();
      await preview.close();
    },
  };
  try {
    await page.goto(`${preview.url}/app.html?${new URLSearchParams(phoneSettings)}`);
    if (login) {
      await app.signIn(login);
    }
    return app;
  } catch (error) {
    await app.close();
    throw error;
  }
}

/** Opens the app on a fake API of its own. `advanceClock` moves the phone and the server together. */
export async function openAppWithFakeApi(
  browser,
  { startTime = DEFAULT_START_TIME, ...options } = {},
) {
  let offsetMs = Date.parse(startTime) - Date.now();
  const clock = { now: () => Date.now() + offsetMs };
  const fakeApi = await startFakeApi({ clock });
  const app = await openApp(browser, {
    ...options,
    apiUrl: fakeApi.url,
    scenarioUrl: fakeApi.url,
    startTime,
  }).catch(async error => {
    await fakeApi.close();
    throw error;
  });

  return {
    ...app,
    clock,
    fakeApi,
    async advanceClock(durationMs) {
      offsetMs += durationMs;
      await app.page.clock.fastForward(durationMs);
    },
    async close() {
      await app.close();
      await fakeApi.close();
    },
  };
}
