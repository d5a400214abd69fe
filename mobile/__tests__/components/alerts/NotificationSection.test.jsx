import { SECOND_MS } from '@komora/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSite } from '../../support/builders';
import { replyWithError } from '../../support/createMockServer';
import { renderAlerts } from '../../support/renderAlerts';
import { advanceTime, flushUpdates, pressByRole } from '../../support/renderApp';

const SAVE_ROUTE = 'PATCH /me/prefs';
const TOGGLE_NAME = /Schedule results/;

async function openSettings(routes) {
  const app = await renderAlerts({ routes });
  await pressByRole('button', 'Settings');
  return app;
}

const getToggle = () => screen.getByRole('switch', { name: TOGGLE_NAME });

describe('notification settings', () => {
  it('saves a toggle on the first tap', async () => {
    const { server } = await openSettings();

    await pressByRole('switch', TOGGLE_NAME);

    expect(server.listRequests(SAVE_ROUTE).map(({ body }) => body)).toEqual([{ schedule: false }]);
  });

  it('reverts the toggle with a toast when the save fails', async () => {
    await openSettings({ [SAVE_ROUTE]: replyWithError(500) });

    await pressByRole('switch', TOGGLE_NAME);

    expect(getToggle()).toBeChecked();
    expect(screen.getByText('Could not save the setting')).toBeOnTheScreen();
  });

  it.each([
    [2, true],
    [3, false],
  ])(
    'after %s rapid taps ends as %s on the server and on screen',
    async (tapCount, expectedValue) => {
      const { server, savedPrefs } = await openSettings();
      // Earlier requests take longer, so parallel ones would be applied in reverse order.
      const delaysMs = [3 * SECOND_MS, 2 * SECOND_MS, SECOND_MS];
      server.routes[SAVE_ROUTE] = async ({ body }) => {
        await new Promise(resolve => setTimeout(resolve, delaysMs.shift()));
        return Object.assign(savedPrefs, body);
      };

      for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
        await pressByRole('switch', TOGGLE_NAME);
      }
      await advanceTime(7 * SECOND_MS);

      expect(savedPrefs.schedule).toBe(expectedValue);
      expect(
        screen.getByRole('switch', { name: TOGGLE_NAME, checked: expectedValue }),
      ).toBeOnTheScreen();
    },
  );

  it('disables the toggles offline', async () => {
    const { platform } = await openSettings();

    act(() => platform.connectivity.setConnected(false));

    expect(getToggle()).toBeDisabled();
  });

  it('saves the low-SOC threshold', async () => {
    const { savedPrefs } = await openSettings();

    fireEvent(screen.getByLabelText('Warn me below'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await flushUpdates();

    expect(savedPrefs.lowSocThreshold).toBe(21);
  });

  it('mutes one of several sites', async () => {
    const sites = [buildSite(), buildSite({ id: 'site-2', name: 'Bakery' })];
    const { savedPrefs } = await openSettings({ 'GET /sites': sites });

    await pressByRole('button', /Alerts by site/);
    await pressByRole('switch', /Bakery/);

    expect(savedPrefs.mutedSiteIds).toEqual(['site-2']);
  });

  it("saves the chosen language as the account's locale", async () => {
    const { savedPrefs } = await openSettings();

    await pressByRole('radio', 'Українська');

    expect(savedPrefs.locale).toBe('uk');
  });
});
