import { TEST_LOGINS } from '@komora/dev/testLogins.js';
import { enableLock, LOCK_OPTIONS, resumeAfterMinutes } from '../../support/lockSteps.js';
import { advanceToNextPoll, failRequests, waitForText } from '../sceneSteps.js';

const SIGNED_OUT_OPTIONS = { login: null };

async function submitWrongPassword(app) {
  await app.page.locator('input').first().fill(TEST_LOGINS.owner.email);
  await app.page.locator('input').last().fill('wrong-password');
  await app.pressButton(app.t('access.signIn.submit'));
}

function resumeWithOutcome(outcome) {
  return async app => {
    await enableLock(app);
    await app.callFake('biometrics', 'setOutcome', outcome);
    await resumeAfterMinutes(app, 6);
  };
}

export default [
  { name: 'Sign-in', options: SIGNED_OUT_OPTIONS, arrange: waitForText('access.signIn.submit') },
  { name: 'Sign-in, wrong password', options: SIGNED_OUT_OPTIONS, arrange: submitWrongPassword },
  {
    name: 'Sign-in, rate limited',
    options: SIGNED_OUT_OPTIONS,
    prepare: failRequests('**/auth/login', {
      status: 429,
      json: { error: { code: 'RATE_LIMITED', details: { retryAfterSeconds: 840 } } },
    }),
    arrange: submitWrongPassword,
  },
  {
    name: 'Sign-in, above a keyboard',
    options: SIGNED_OUT_OPTIONS,
    arrange: app => app.page.addStyleTag({ content: '#root { height: 60% !important }' }),
  },
  {
    name: 'Sign-in, biometrics changed',
    options: LOCK_OPTIONS,
    arrange: resumeWithOutcome('enrollmentChanged'),
  },
  { name: 'Lock offer', options: { phoneSettings: { sensorType: 'face' } } },
  {
    name: 'Lock, prompt cancelled',
    options: LOCK_OPTIONS,
    arrange: resumeWithOutcome('cancelled'),
  },
  { name: 'Lock, after one failure', options: LOCK_OPTIONS, arrange: resumeWithOutcome('failed') },
  {
    name: 'Pin mismatch',
    async arrange(app) {
      await app.waitForText(app.t('common.status.live'));
      await app.callFake('tlsPinning', 'setMismatch', true);
      await advanceToNextPoll(app);
    },
  },
  {
    name: 'Crash recovery',
    async arrange(app) {
      await app.openSettings();
      await app.page.route('**/members', () => {});
      await app.page.evaluate(() => {
        window.phone.platform.Skeleton = () => {
          throw new Error('Simulated render failure');
        };
      });
      await app.pressButton(app.t('access.members.title'));
    },
  },
];
