import { createFakeBiometrics } from '@komora/dev/fakes/createFakeBiometrics';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SITE_ID, USER_ID } from '../support/builders';
import { replyWithError } from '../support/createMockServer';
import { pressByRole, renderApp } from '../support/renderApp';

const DEVICE_TIMES = { createdAt: '2027-01-02T08:00:00Z', lastUsedAt: '2027-01-11T08:00:00Z' };
const ACCOUNT = { id: USER_ID, email: 'owner@example.com', deletionScheduledFor: null };

const ROUTES = {
  'GET /me/devices': [
    { id: 'device-1', deviceName: 'Test phone', current: true, ...DEVICE_TIMES },
    { id: 'device-2', deviceName: 'Old phone', current: false, ...DEVICE_TIMES },
  ],
  'DELETE /me/devices/device-2': {},
  [`GET /sites/${SITE_ID}/members`]: [
    { userId: USER_ID, name: 'Owner', email: 'owner@example.com', role: 'owner' },
    { userId: 'user-2', name: 'Viewer', email: 'viewer@example.com', role: 'viewer' },
  ],
  [`DELETE /sites/${SITE_ID}/members/user-2`]: {},
  'POST /me/password': {},
  'POST /me/deletion-request': { ...ACCOUNT, deletionScheduledFor: '2027-01-26T11:20:00Z' },
  'DELETE /me/deletion-request': ACCOUNT,
};

async function pressButtons(...names) {
  for (const name of names) {
    await pressByRole('button', name);
  }
}

async function openSettings(options) {
  const app = await renderApp({ routes: ROUTES, ...options });
  await pressButtons('Settings');
  return app;
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('Settings', () => {
  it('hides the lock toggle on a phone without biometrics', async () => {
    await openSettings();

    expect(screen.queryByText('Biometric lock')).toBeNull();
  });

  it('enables the lock while offline', async () => {
    const { platform } = await renderApp({ platform: { biometrics: createFakeBiometrics() } });
    await pressButtons('Not now', 'Settings');
    act(() => platform.connectivity.setConnected(false));

    await pressByRole('switch', /Biometric lock/);

    expect(screen.getByRole('switch', { name: /Biometric lock/ })).toBeChecked();
  });

  it('hides People with access from an operator', async () => {
    await openSettings({ site: { role: 'operator' } });

    expect(screen.queryByText('People with access')).toBeNull();
  });

  it('signs out after a confirmation', async () => {
    await openSettings();

    await pressButtons(/Sign out/, 'Sign out of this phone');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('Signed-in devices', () => {
  it.each([
    ['now', {}],
    ['by another phone', replyWithError(404, 'NOT_FOUND')],
  ])('removes a device that was revoked %s', async (_description, reply) => {
    const { server } = await openSettings();
    server.routes['DELETE /me/devices/device-2'] = reply;

    await pressButtons(/Signed-in devices/, 'Sign out Old phone', 'Sign it out');

    expect(screen.getByText('No other phones')).toBeOnTheScreen();
  });

  it('explains a failed revocation in the sheet', async () => {
    const { server } = await openSettings();
    server.routes['DELETE /me/devices/device-2'] = replyWithError(500);

    await pressButtons(/Signed-in devices/, 'Sign out Old phone', 'Sign it out');

    expect(screen.getByText('That didn’t work')).toBeOnTheScreen();
  });

  it('disables revocation while offline', async () => {
    const { platform } = await openSettings();
    await pressButtons(/Signed-in devices/);

    act(() => platform.connectivity.setConnected(false));

    expect(screen.getByRole('button', { name: 'Sign out Old phone' })).toBeDisabled();
  });
});

describe('People with access', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButtons(/People with access/);
  });

  it('removes a member after a confirmation', async () => {
    const memberEmail = screen.getByText('viewer@example.com');

    await pressButtons('Remove Viewer', 'Remove access');

    expect(memberEmail).not.toBeOnTheScreen();
  });

  it('does not offer to remove the signed-in owner', () => {
    expect(screen.queryByRole('button', { name: 'Remove Owner' })).toBeNull();
  });
});

describe('Change password', () => {
  async function submitPasswords(newPassword, repeatedPassword = newPassword) {
    await pressButtons('Change password');
    fillField('Current password', 'current-password');
    fillField('New password', newPassword);
    fillField('Repeat password', repeatedPassword);
    await pressButtons('Save new password');
  }

  it('sends the current and the new password', async () => {
    const { server } = await openSettings();

    await submitPasswords('новий довгий пароль');

    expect(server.listRequests('POST /me/password')[0].body).toEqual({
      currentPassword: 'current-password',
      newPassword: 'новий довгий пароль',
    });
  });

  it.each([
    ['Use 10 to 128 characters', ['too-short']],
    ['Choose a password that differs from the current one', ['current-password']],
    ['The passwords don’t match', ['another-password', 'another-passwrod']],
    ['Password changed', ['another-password']],
  ])('shows "%s" for %j', async (expectedText, passwords) => {
    await openSettings();

    await submitPasswords(...passwords);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says when the current password is wrong', async () => {
    const { server } = await openSettings();
    server.routes['POST /me/password'] = replyWithError(422, 'PASSWORD_INCORRECT');

    await submitPasswords('another-password');

    expect(screen.getByText('Wrong password')).toBeOnTheScreen();
  });
});

describe('Account deletion', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await openSettings());
    await pressButtons('Request account deletion');
    fillField('Current password', 'current-password');
    await pressButtons('Request deletion');
  });

  it('sends nothing before the confirmation', () => {
    expect(server.listRequests('POST /me/deletion-request')).toHaveLength(0);
  });

  it('shows the scheduled time in Settings', async () => {
    await pressButtons('Delete in 14 days');
    server.routes['GET /me'] = ROUTES['POST /me/deletion-request'];

    await pressButtons('Back');

    expect(screen.getByText('Will be erased 26 Jan, 13:20')).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    await pressButtons('Delete in 14 days', 'Keep my account');

    expect(screen.getByText('Request account deletion')).toBeOnTheScreen();
  });
});
