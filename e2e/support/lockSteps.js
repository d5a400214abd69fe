import { MINUTE_MS } from '@komora/domain/time';

/** Options for a phone with a sensor, on which the lock is offered after sign-in. */
export const LOCK_OPTIONS = { phoneSettings: { sensorType: 'fingerprint' } };

export async function enableLock(app) {
  await app.pressButton(app.t('access.offer.accept'));
  await app.waitForText(app.t('common.status.live'));
}

export async function resumeAfterMinutes(app, minutes) {
  await app.callFake('appState', 'setState', 'background');
  await app.advanceClock(minutes * MINUTE_MS);
  await app.callFake('appState', 'setState', 'active');
}
