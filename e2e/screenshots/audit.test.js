import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { launchBrowser } from '../support/launchBrowser.js';
import { captureScene } from './captureScene.js';

const SCENE_NAMES_BY_FILE = {
  dashboard: 'Dashboard, long name, large system',
  control: 'Invalid limits',
  temperature: 'Temperature, warm',
  schedule: 'Slot sheet, picking a time',
  outages: 'Picker, groups',
  alerts: 'Notification settings',
};
const CAPTURE_OPTIONS = { language: 'uk', themes: ['light'], widths: [320], fontScale: 1 };

describe('in Ukrainian at 320 dp', () => {
  let browser;
  before(async () => {
    browser = await launchBrowser();
  });
  after(() => browser.close());

  for (const [fileName, sceneName] of Object.entries(SCENE_NAMES_BY_FILE)) {
    it(`"${sceneName}" has accessible controls and text that fits`, async () => {
      const { default: scenes } = await import(`./scenes/${fileName}.js`);
      const scene = scenes.find(({ name }) => name === sceneName);

      const [capture] = await captureScene(browser, scene, CAPTURE_OPTIONS);

      assert.deepEqual(capture.violations, []);
    });
  }
});
