import { HOUR_MS, MINUTE_MS } from '@komora/domain/time';
import { selectIsLockOfferDue } from '../../../src/store/slices/lockSlice';
import { enableLock } from '../../../src/store/thunks/lockPromptThunks';
import { declineLockOffer } from '../../../src/store/thunks/lockStateThunks';
import { signIn, signOut } from '../../../src/store/thunks/sessionThunks';
import { CREDENTIALS, startSignedInRuntime } from '../../support/startRuntime';

let app;

beforeEach(async () => {
  app = await startSignedInRuntime();
});

function spendTimeInState(appState, durationMs) {
  app.appState.setState(appState);
  app.clock.advance(durationMs);
}

function isLockedAfterResume() {
  app.appState.setState('active');
  return app.getState().lock.isLocked;
}

describe('with the lock enabled', () => {
  beforeEach(() => app.runThunk(enableLock()));

  it('locks at launch', async () => {
    expect((await app.restartRuntime()).getState().lock.isLocked).toBe(true);
  });

  it('locks at launch while the sensor is reported as unavailable', async () => {
    app.biometrics.setSensorType(null);

    const restarted = await app.restartRuntime({ biometrics: app.biometrics });

    expect(restarted.getState().lock.isLocked).toBe(true);
  });

  it.each([
    [5 * MINUTE_MS - 1, false],
    [5 * MINUTE_MS, true],
  ])('after %d ms in the background, isLocked is %s', (durationMs, expected) => {
    spendTimeInState('background', durationMs);

    expect(isLockedAfterResume()).toBe(expected);
  });

  it('locks although the phone clock was set back', () => {
    spendTimeInState('background', HOUR_MS);

    app.clock.shiftWallClock(-HOUR_MS);

    expect(isLockedAfterResume()).toBe(true);
  });

  it('does not restart the timer for a visit to the app switcher', () => {
    spendTimeInState('background', 3 * MINUTE_MS);
    spendTimeInState('inactive', 0);
    spendTimeInState('background', 3 * MINUTE_MS);

    expect(isLockedAfterResume()).toBe(true);
  });

  it('does not add up separate stays in the background', () => {
    spendTimeInState('background', 3 * MINUTE_MS);
    spendTimeInState('active', 0);
    spendTimeInState('background', 3 * MINUTE_MS);

    expect(isLockedAfterResume()).toBe(false);
  });

  it('is unlocked and still enabled after a password sign-in', async () => {
    await app.runThunk(signOut());

    await app.runThunk(signIn(CREDENTIALS));

    expect(app.getState().lock).toMatchObject({ isLocked: false, settings: { isEnabled: true } });
  });

  it('is disabled and offered again when another user signs in', async () => {
    await app.runThunk(signOut());
    app.server.routes['GET /me'] = { id: 'user-2', email: 'viewer@example.com' };

    await app.runThunk(signIn(CREDENTIALS));

    expect(app.getState().lock.settings).toMatchObject({ isEnabled: false, wasOffered: false });
  });
});

describe('with the lock disabled', () => {
  it('does not lock after the background', () => {
    spendTimeInState('background', HOUR_MS);

    expect(isLockedAfterResume()).toBe(false);
  });

  it('does not repeat a declined offer after the next sign-in', async () => {
    await app.runThunk(declineLockOffer());
    await app.runThunk(signOut());

    await app.runThunk(signIn(CREDENTIALS));

    expect(selectIsLockOfferDue(app.getState())).toBe(false);
  });
});
