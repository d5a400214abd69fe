import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { openTestApp } from '../support/openTestApp.js';

const UKRAINIAN_TAB_NAMES = {
  dashboard: 'Огляд',
  control: 'Керування',
  schedule: 'Розклад',
  outages: 'Світло',
  alerts: 'Сповіщення',
};
// Names from the fixtures, brands, abbreviations and the language selector's own label.
const UNTRANSLATED_PATTERN = /\S+@\S+|Home|[Oo]wner|Operator|Komora|iPhone|English|[A-Z]{3,}/g;

async function switchToUkrainian(app) {
  await app.openTab('dashboard');
  await app.openSettings();
  await app.getByRole('radio', 'Українська').click();
  await app.getByRole('heading', 'Налаштування').waitFor();
}

async function listEnglishWords({ page }) {
  const texts = await page
    .locator('[dir="auto"]:not([aria-hidden="true"] *)')
    .filter({ visible: true })
    .allInnerTexts();
  assert.notEqual(texts.length, 0);
  return (
    texts
      .join(' ')
      .replace(UNTRANSLATED_PATTERN, '')
      .match(/[a-z]{2,}/gi) ?? []
  );
}

describe('acceptance check 11: language switch', () => {
  it('changes every label of Settings and of the tabs that were open before', async testContext => {
    const app = await openTestApp(testContext);
    for (const tabKey of Object.keys(UKRAINIAN_TAB_NAMES)) {
      await app.openTab(tabKey);
    }

    await switchToUkrainian(app);

    assert.deepEqual(await listEnglishWords(app), []);
    await app.pressButton('Назад');
    for (const tabName of Object.values(UKRAINIAN_TAB_NAMES)) {
      await app.getByRole('tab', tabName).click();
      await app.getByRole('tab', tabName, { selected: true }).waitFor();
      assert.deepEqual(await listEnglishWords(app), []);
    }
  });

  it('renders "5 alerts" with the Ukrainian plural', async testContext => {
    const app = await openTestApp(testContext);
    await app.openTab('alerts');
    await app.waitForText('5 alerts · 2 need attention');

    await switchToUkrainian(app);
    await app.pressButton('Назад');
    await app.getByRole('tab', UKRAINIAN_TAB_NAMES.alerts).click();

    assert.equal(await app.getByText(/^5 спов/).innerText(), '5 сповіщень · 2 потребують уваги');
  });
});
