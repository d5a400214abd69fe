import { createFakeAppState } from '@komora/dev/fakes/createFakeAppState';
import { createFakeBiometrics } from '@komora/dev/fakes/createFakeBiometrics';
import { createFakePlatform } from '@komora/dev/fakes/createFakePlatform';
import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { act, screen } from '@testing-library/react-native';
import { createRuntime } from '../../../src/createRuntime';
import { createPushGateway } from '../../../src/platform/createPushGateway';
import { selectSite } from '../../../src/store/selectors/siteSelectors';
import { signOut } from '../../../src/store/thunks/sessionThunks';
import { buildAlarm } from '../../support/alarmBuilders';
import { buildSite } from '../../support/builders';
import { replyWithError } from '../../support/createMockServer';
import { renderAlerts } from '../../support/renderAlerts';
import { advanceTime, flushUpdates, pressByRole, restartApp } from '../../support/renderApp';

async function runAndFlush(action) {
  await act(async () => action());
  await flushUpdates();
}

/** Renders the app and pushes `alarm` to it. */
async function renderWithPush(alarm, options) {
  const app = await renderAlerts({ alarms: [alarm], ...options });
  const { localNotifications, pushGateway } = app.platform;
  await runAndFlush(() => pushGateway.emitAlarms([alarm]));
  return {
    ...app,
    tapNotification: () => runAndFlush(() => localNotifications.tapNotification(alarm.id)),
  };
}

const queryDetail = () => screen.queryByText('BMS_FAULT', { includeHiddenElements: true });

describe('tapping a notification', () => {
  it('opens the detail in the foreground', async () => {
    const { tapNotification } = await renderWithPush(buildAlarm());

    await tapNotification();

    expect(queryDetail()).toBeOnTheScreen();
  });

  it('opens the detail when the app returns from the background', async () => {
    const { platform, tapNotification } = await renderWithPush(buildAlarm());
    await runAndFlush(() => platform.appState.setState('background'));

    await tapNotification();
    await runAndFlush(() => platform.appState.setState('active'));

    expect(queryDetail()).toBeOnTheScreen();
  });

  it('opens the detail after a cold start', async () => {
    const alarm = buildAlarm();
    const { platform } = await renderWithPush(alarm);
    const { localNotifications } = createFakePlatform();
    await localNotifications.display(platform.localNotifications.listDisplayed()[0]);
    localNotifications.tapNotification(alarm.id);

    await restartApp(platform, { localNotifications });
    await flushUpdates();

    expect(queryDetail()).toBeOnTheScreen();
  });

  it('opens the detail only after the lock is passed', async () => {
    const biometrics = createFakeBiometrics();
    const { platform, tapNotification } = await renderWithPush(buildAlarm(), {
      platform: { biometrics },
    });
    await pressByRole('button', /Turn on/);
    await runAndFlush(() => platform.appState.setState('background'));
    platform.clock.advance(6 * MINUTE_MS);
    biometrics.setOutcome('failed');
    await tapNotification();
    await runAndFlush(() => platform.appState.setState('active'));
    expect(queryDetail()).not.toBeOnTheScreen();

    biometrics.setOutcome('success');
    await pressByRole('button', 'Try again');

    expect(queryDetail()).toBeOnTheScreen();
  });

  it("opens the detail on the alarm's site", async () => {
    const sites = [buildSite(), buildSite({ id: 'site-2' })];
    const { store, tapNotification } = await renderWithPush(buildAlarm({ siteId: 'site-2' }), {
      routes: { 'GET /sites': sites },
    });

    await tapNotification();

    expect(selectSite(store.getState()).id).toBe('site-2');
    expect(queryDetail()).toBeOnTheScreen();
  });

  it('closes a sheet that would cover the detail', async () => {
    const { tapNotification } = await renderWithPush(buildAlarm());
    await pressByRole('tab', /Control/);
    await pressByRole('button', /Charge for/);
    const confirmButton = screen.getByRole('button', { name: 'Start charging' });

    await tapNotification();
    await advanceTime(SECOND_MS);

    expect(confirmButton).not.toBeOnTheScreen();
  });

  it('ignores data whose alarmId is not a UUID', async () => {
    const { platform } = await renderAlerts();
    const data = { target: 'alarm', alarmId: '../me' };
    await platform.localNotifications.display({ id: 'foreign', data });

    await runAndFlush(() => platform.localNotifications.tapNotification('foreign'));

    expect(screen.getByRole('tab', { name: /Dashboard/ })).toBeSelected();
  });
});

describe('launch', () => {
  it("creates the notification channels in the app's language", async () => {
    const platform = createFakePlatform({ deviceLocale: { getLanguageCode: () => 'uk' } });
    const configureChannels = jest.spyOn(platform.localNotifications, 'configureChannels');

    await createRuntime(platform).restoration;

    const [getChannelName] = configureChannels.mock.lastCall;
    expect(getChannelName('lowSoc')).toBe('Низький заряд');
  });
});

describe('sign-out', () => {
  it('cancels displayed and scheduled notifications', async () => {
    const { platform, store } = await renderWithPush(buildAlarm());
    const { localNotifications } = platform;
    await localNotifications.schedule({ id: 'reminder', fireAtMs: Date.now() + MINUTE_MS });

    await runAndFlush(() => store.dispatch(signOut()));

    expect([...localNotifications.listDisplayed(), ...localNotifications.listScheduled()]).toEqual(
      [],
    );
  });

  it('shows no alarm that arrives afterwards', async () => {
    const { platform, store } = await renderAlerts();
    await runAndFlush(() => store.dispatch(signOut()));

    await runAndFlush(() => platform.pushGateway.emitAlarms([buildAlarm()]));

    expect(platform.localNotifications.listDisplayed()).toEqual([]);
  });
});

describe('headless background fetch', () => {
  /** Signs in, closes the app, and runs one fetch in a new process that mounts no component. */
  async function runHeadlessFetch(routes) {
    const { platform, server } = await renderAlerts({
      routes: { 'PUT /me/installation': {}, 'POST /me/notifications/receipts': {}, ...routes },
    });
    screen.unmount();
    platform.appState.setState('background');
    const { cacheStorage, secureStorage } = platform;
    const appState = createFakeAppState('background');
    const headlessPlatform = createFakePlatform({
      appState,
      cacheStorage,
      secureStorage,
      createPushGateway,
    });
    createRuntime(headlessPlatform);
    await Promise.all([headlessPlatform.backgroundFetch.triggerFetch(), advanceTime(1)]);
    return { server, displayed: headlessPlatform.localNotifications.listDisplayed() };
  }

  it('refreshes an expired token and shows the queued alarm', async () => {
    const { displayed } = await runHeadlessFetch({
      'GET /me/notifications': jest
        .fn(() => [buildAlarm()])
        .mockImplementationOnce(replyWithError(401)),
      'POST /auth/refresh': { accessToken: 'new-access-token', refreshToken: 'new-refresh-token' },
    });

    expect(displayed.map(({ title }) => title)).toEqual(['Battery fault · Home']);
  });

  it('sends no request after the task has finished', async () => {
    const { server } = await runHeadlessFetch({ 'GET /me/notifications': [buildAlarm()] });
    const requestCount = server.requests.length;

    await advanceTime(29 * MINUTE_MS);

    expect(server.requests).toHaveLength(requestCount);
  });
});
