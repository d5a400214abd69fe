import assert from 'node:assert/strict';

const SLIDER_THUMB_SIZE = 26;

/** What a user, or the phone around the app, can do. Locators match visible elements only. */
export function createAppDriver({ page, t, scenarioUrl }) {
  const getByRole = (role, name, options) => page.getByRole(role, { name, ...options }).last();
  // Hidden tabs stay in the DOM, under aria-hidden.
  const getByText = text =>
    page
      .getByText(text)
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .last();
  const pressButton = name => getByRole('button', name).click();

  async function signIn({ login, password }) {
    await page.locator('input').first().fill(login);
    await page.locator('input[type="password"]').fill(password);
    await page.keyboard.press('Enter');
    await page.locator('input[type="password"]').waitFor({ state: 'detached' });
  }

  async function setSlider(name, { value, min, max }) {
    const slider = getByRole('slider', name);
    const { width, height } = await slider.boundingBox();
    const x = SLIDER_THUMB_SIZE / 2 + ((value - min) / (max - min)) * (width - SLIDER_THUMB_SIZE);
    await slider.click({ position: { x, y: height / 2 } });
  }

  async function runScenario(scenarioId, body = {}) {
    const response = await fetch(`${scenarioUrl}/scenarios/${scenarioId}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    assert.ok(response.ok, `Scenario ${scenarioId} answered ${response.status}`);
  }

  return {
    page,
    t,
    getByRole,
    getByText,
    pressButton,
    signIn,
    setSlider,
    runScenario,
    waitForText: text => getByText(text).waitFor(),
    openTab: name => getByRole('tab', t(`common.tabs.${name}`)).click(),
    openSettings: () => pressButton(t('settings.title')),
    restartApp: () => page.reload(),
    setAirplaneMode: isOn => page.evaluate(value => window.phone.setAirplaneMode(value), isOn),
    /** Calls a method of a fake adapter, such as `('appState', 'setState', 'background')`. */
    callFake: (adapterName, methodName, ...values) =>
      page.evaluate(
        call => window.phone.platform[call.adapterName][call.methodName](...call.values),
        { adapterName, methodName, values },
      ),
  };
}
