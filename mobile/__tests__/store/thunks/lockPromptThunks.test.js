import {
  disableLock,
  enableLock,
  unlockWithBiometrics,
  unlockWithPasscode,
} from '../../../src/store/thunks/lockPromptThunks';
import { signIn, signOut } from '../../../src/store/thunks/sessionThunks';
import { CREDENTIALS, flushPromises, startSignedInRuntime } from '../../support/startRuntime';

let app;

beforeEach(async () => {
  app = await startSignedInRuntime();
});

const getLock = () => app.getState().lock;

async function runPrompts(createThunk, ...outcomes) {
  for (const outcome of outcomes) {
    app.biometrics.setOutcome(outcome);
    await app.runThunk(createThunk());
  }
}

describe('enableLock', () => {
  it.each([
    ['success', true],
    ['cancelled', false],
    ['failed', false],
  ])('after the outcome %s, isEnabled is %s', async (outcome, expected) => {
    await runPrompts(enableLock, outcome);

    expect(getLock().settings.isEnabled).toBe(expected);
  });

  it('leaves the lock disabled when the setting cannot be stored', async () => {
    jest.spyOn(app.secureStorage, 'setItem').mockRejectedValue(new Error('I/O error.'));

    await runPrompts(enableLock, 'success');

    expect(getLock().settings.isEnabled).toBe(false);
  });
});

describe('disableLock', () => {
  beforeEach(() => runPrompts(enableLock, 'success'));

  it.each([
    ['success', false],
    ['cancelled', true],
    ['failed', true],
    ['lockedOut', true],
  ])('after the outcome %s, isEnabled is %s', async (outcome, expected) => {
    await runPrompts(disableLock, outcome);

    expect(getLock().settings.isEnabled).toBe(expected);
  });

  it('deletes the key', async () => {
    const deleteKey = jest.spyOn(app.biometrics, 'deleteKey');

    await runPrompts(disableLock, 'success');

    expect(deleteKey).toHaveBeenCalled();
  });

  it('accepts the passcode while biometrics are unavailable', async () => {
    await runPrompts(disableLock, 'unavailable');

    expect(getLock().settings.isEnabled).toBe(false);
  });
});

describe('while locked', () => {
  beforeEach(async () => {
    await runPrompts(enableLock, 'success');
    app = await app.restartRuntime();
  });

  it.each(['failed', 'cancelled', 'lockedOut', 'unavailable', 'interrupted'])(
    'stays locked after the outcome %s',
    async outcome => {
      await runPrompts(unlockWithBiometrics, outcome);

      expect(getLock().isLocked).toBe(true);
    },
  );

  it('stays locked when the native module throws', async () => {
    jest.spyOn(app.biometrics, 'verifyBiometrics').mockRejectedValue(new Error('Not linked'));

    await app.runThunk(unlockWithBiometrics());

    expect(getLock().isLocked).toBe(true);
  });

  it('shows one prompt at a time', async () => {
    await Promise.all([app.runThunk(unlockWithBiometrics()), app.runThunk(unlockWithBiometrics())]);

    expect(app.biometrics.getPromptCount()).toBe(1);
  });

  it('signs out at the third failure, counted across a restart', async () => {
    await runPrompts(unlockWithBiometrics, 'failed', 'failed');
    app = await app.restartRuntime();

    await runPrompts(unlockWithBiometrics, 'failed');

    expect(app.getState().session.signOutReason).toBe('tooManyFailures');
  });

  it('resets the failure count on success', async () => {
    await runPrompts(unlockWithBiometrics, 'failed', 'failed', 'success');

    expect((await app.restartRuntime()).getState().lock.settings.failureCount).toBe(0);
  });

  it('does not count a cancel', async () => {
    await runPrompts(unlockWithBiometrics, 'cancelled');

    expect(getLock().settings.failureCount).toBe(0);
  });

  it.each([
    ['active', 1],
    ['background', 0],
  ])('when a rejection is followed by %s, failureCount is %d', async (appState, expectedCount) => {
    app.biometrics.verifyBiometrics = async () => {
      app.appState.setState('inactive');
      return 'failed';
    };
    app.runThunk(unlockWithBiometrics());
    await flushPromises();

    app.appState.setState(appState);
    await flushPromises();

    expect(getLock().settings.failureCount).toBe(expectedCount);
  });

  it('signs out when the enrollment has changed', async () => {
    await runPrompts(unlockWithBiometrics, 'enrollmentChanged');

    expect(app.getState().session.signOutReason).toBe('biometricsChanged');
  });

  it('disables the lock when the enrollment has changed', async () => {
    await runPrompts(unlockWithBiometrics, 'enrollmentChanged');

    await app.runThunk(signIn(CREDENTIALS));

    expect(getLock().settings.isEnabled).toBe(false);
  });

  it('keeps the lock enabled when the session expires during the prompt', async () => {
    app.biometrics.verifyBiometrics = () =>
      new Promise(resolve => setTimeout(resolve, 500, 'failed'));
    app.runThunk(unlockWithBiometrics());
    await app.runThunk(signOut({ reason: 'sessionExpired' }));
    await jest.advanceTimersByTimeAsync(500);

    await app.runThunk(signIn(CREDENTIALS));

    expect(getLock().settings.isEnabled).toBe(true);
  });

  it('unlocks with the passcode after a biometric prompt', async () => {
    await runPrompts(unlockWithBiometrics, 'lockedOut');

    await app.runThunk(unlockWithPasscode());

    expect(getLock().isLocked).toBe(false);
  });

  it('refuses the passcode until the enrollment is checked again after a resume', async () => {
    await runPrompts(unlockWithBiometrics, 'cancelled');
    app.appState.setState('background');
    app.appState.setState('active');

    await app.runThunk(unlockWithPasscode());

    expect(getLock().isLocked).toBe(true);
  });

  it('counts a rejected passcode as a failure', async () => {
    await runPrompts(unlockWithBiometrics, 'cancelled');
    app.biometrics.setPasscodeOutcome('failed');

    await app.runThunk(unlockWithPasscode());

    expect(getLock().settings.failureCount).toBe(1);
  });
});
