import { TEST_LOGINS } from '@komora/dev/testLogins.js';
import { ACCOUNT_DELETION_PERIOD_DAYS } from '@komora/domain/account';
import { enableLock, LOCK_OPTIONS } from '../../support/lockSteps.js';

async function openSettingsRow(app, titleKey) {
  await app.openSettings();
  await app.pressButton(app.t(titleKey));
}

async function openDevices(app) {
  await app.runScenario('other-devices');
  await openSettingsRow(app, 'access.devices.title');
}

async function openDeletionConfirmation(app) {
  await openSettingsRow(app, 'access.deletion.request');
  await app.page.locator('input[type="password"]').fill(TEST_LOGINS.owner.password);
  await app.pressButton(app.t('access.deletion.submit'));
}

function openMembersWithRoute(handleRoute) {
  return async app => {
    await app.page.route('**/members', handleRoute);
    await openSettingsRow(app, 'access.members.title');
  };
}

export default [
  {
    name: 'Settings, security',
    options: LOCK_OPTIONS,
    async arrange(app) {
      await enableLock(app);
      await app.openSettings();
    },
  },
  { name: 'Sign-out confirmation', arrange: app => openSettingsRow(app, 'access.signOut.action') },
  { name: 'Devices', arrange: openDevices },
  { name: 'Devices, only this one', arrange: app => openSettingsRow(app, 'access.devices.title') },
  {
    name: 'Devices, offline',
    async arrange(app) {
      await openDevices(app);
      await app.waitForText(app.t('access.devices.others'));
      await app.setAirplaneMode(true);
    },
  },
  { name: 'People with access', arrange: app => openSettingsRow(app, 'access.members.title') },
  {
    name: 'People, removal',
    async arrange(app) {
      await openSettingsRow(app, 'access.members.title');
      await app.pressButton(app.t('access.members.removeNamed', { name: 'Viewer' }));
    },
  },
  { name: 'People, loading', arrange: openMembersWithRoute(() => {}) },
  {
    name: 'People, failed',
    arrange: openMembersWithRoute(route => route.fulfill({ status: 500 })),
  },
  { name: 'Change password', arrange: app => openSettingsRow(app, 'access.password.title') },
  {
    name: 'Change password, invalid',
    async arrange(app) {
      await openSettingsRow(app, 'access.password.title');
      await app.page.locator('input[type="password"]').nth(1).fill('short');
      await app.pressButton(app.t('access.password.submit'));
    },
  },
  { name: 'Account deletion', arrange: app => openSettingsRow(app, 'access.deletion.request') },
  { name: 'Account deletion, confirmation', arrange: openDeletionConfirmation },
  {
    name: 'Account deletion, scheduled',
    async arrange(app) {
      const period = app.t('access.deletion.period', { count: ACCOUNT_DELETION_PERIOD_DAYS });
      await openDeletionConfirmation(app);
      await app.pressButton(app.t('access.deletion.confirm', { period }));
    },
  },
];
