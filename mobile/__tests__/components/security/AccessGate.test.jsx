import { createFakeBiometrics } from '@komora/dev/fakes/createFakeBiometrics';
import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { act, render, screen } from '@testing-library/react-native';
import App from '../../../src/App';
import { advanceTime, flushUpdates, pressByRole, renderApp } from '../../support/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function setAppState({ appState }, state) {
  act(() => appState.setState(state));
  await flushUpdates();
}

describe('lock offer', () => {
  it('leads to the Dashboard when declined', async () => {
    await renderApp({ platform: { biometrics: createFakeBiometrics() } });

    await pressByRole('button', 'Not now');

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('explains a failed prompt', async () => {
    const { platform } = await renderApp({ platform: { biometrics: createFakeBiometrics() } });
    platform.biometrics.setOutcome('failed');

    await pressByRole('button', 'Turn on biometric lock');

    expect(screen.getByText('The lock is still off')).toBeOnTheScreen();
  });
});

describe('with the lock enabled', () => {
  let platform, store;

  beforeEach(async () => {
    ({ platform, store } = await renderApp({ platform: { biometrics: createFakeBiometrics() } }));
    await pressByRole('button', 'Turn on biometric lock');
    platform.biometrics.setOutcome('cancelled');
  });

  async function lockApp() {
    await setAppState(platform, 'background');
    platform.clock.advance(6 * MINUTE_MS);
    await setAppState(platform, 'active');
  }

  it('covers the app in the background', async () => {
    await setAppState(platform, 'background');

    expect(screen.getByTestId('background-cover')).toBeOnTheScreen();
  });

  it('renders no reading while locked, not even a hidden one', async () => {
    await lockApp();

    expect(screen.queryByText('50%', INCLUDE_HIDDEN)).toBeNull();
  });

  it('hides the content of an open sheet in the background', async () => {
    await pressByRole('button', 'Settings');
    await pressByRole('button', /Sign out/);

    await setAppState(platform, 'background');

    expect(screen.getByTestId('sheet-content', INCLUDE_HIDDEN)).toHaveStyle({ opacity: 0 });
  });

  it('removes an open sheet when it locks', async () => {
    await pressByRole('button', 'Settings');
    await pressByRole('button', /Sign out/);
    const sheetTitle = screen.getByText('Sign out?', INCLUDE_HIDDEN);

    await lockApp();

    expect(sheetTitle).not.toBeOnTheScreen();
  });

  it('does not prompt again when the system prompt closes', async () => {
    await lockApp();
    const promptCount = platform.biometrics.getPromptCount();

    await setAppState(platform, 'inactive');
    await setAppState(platform, 'active');

    expect(platform.biometrics.getPromptCount()).toBe(promptCount);
  });

  it('shows the app after the device passcode', async () => {
    await lockApp();

    await pressByRole('button', 'Use device passcode');

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('returns to the open screen after unlocking', async () => {
    await pressByRole('button', 'Settings');
    platform.biometrics.setOutcome('success');

    await lockApp();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('returns to the open tab, not to that of an earlier notification', async () => {
    const { localNotifications } = platform;
    await localNotifications.display({ id: 'summary', data: { target: 'alerts' } });
    act(() => localNotifications.tapNotification('summary'));
    await pressByRole('tab', /Control/);
    platform.biometrics.setOutcome('success');

    await lockApp();

    expect(screen.getByRole('tab', { name: /Control/ })).toBeSelected();
  });

  it('locks a launch that reuses the running process', async () => {
    screen.unmount();

    render(<App runtime={{ platform, store }} />);
    await flushUpdates();

    expect(screen.getByText('Komora is locked')).toBeOnTheScreen();
  });
});

describe('pin mismatch', () => {
  let platform;

  beforeEach(async () => {
    ({ platform } = await renderApp());
    platform.tlsPinning.setMismatch(true);
    await advanceTime(10 * SECOND_MS);
  });

  it('has a screen of its own', () => {
    expect(screen.getByRole('heading', { name: 'Unsafe connection' })).toBeOnTheScreen();
  });

  it('offers the cached data under a warning', async () => {
    await pressByRole('button', 'Show saved data');

    expect(screen.getByText('Unsafe connection · cached at 13:20')).toBeOnTheScreen();
  });

  it('returns to the app once a retry is verified', async () => {
    platform.tlsPinning.setMismatch(false);

    await pressByRole('button', 'Try again');

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });
});
