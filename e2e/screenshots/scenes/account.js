import { TEST_LOGINS } from '@komora/dev/testLogins.js';
import { ACCOUNT_DELETION_PERIOD_DAYS } from '@komora/domain/account';
import { enableLock, LOCK_OPTIONS } from '../../support/lockSteps.js';
import {
  chainSteps,
  enableAirplaneMode,
  failRequests,
  openSettings,
  pressButton,
  runScenario,
  stallRequests,
  waitForText,
} from '../sceneSteps.js';

function openSettingsRow(titleKey) {
  return chainSteps(openSettings, pressButton(titleKey));
}

const openDevices = openSettingsRow('access.devices.title');
const openMembers = openSettingsRow('access.members.title');
const openDeletionConfirmation = chainSteps(
  openSettingsRow('access.deletion.request'),
  app => app.page.locator('input[type="password"]').fill(TEST_LOGINS.owner.password),
  pressButton('access.deletion.submit'),
);

function confirmDeletion(app) {
  const period = app.t('access.deletion.period', { count: ACCOUNT_DELETION_PERIOD_DAYS });
  return app.pressButton(app.t('access.deletion.confirm', { period }));
}

export default [
  {
    name: 'Settings, security',
    options: LOCK_OPTIONS,
    arrange: chainSteps(enableLock, openSettings),
  },
  { name: 'Sign-out confirmation', arrange: openSettingsRow('access.signOut.action') },
  { name: 'Devices', arrange: chainSteps(runScenario('other-devices'), openDevices) },
  {
    name: 'Devices, only this one, offline',
    arrange: chainSteps(openDevices, waitForText('access.devices.others'), enableAirplaneMode),
  },
  { name: 'People with access', arrange: openMembers },
  {
    name: 'People, removal',
    arrange: chainSteps(openMembers, pressButton('access.members.removeNamed', { name: 'Viewer' })),
  },
  { name: 'People, loading', prepare: stallRequests('**/members'), arrange: openMembers },
  { name: 'People, failed', prepare: failRequests('**/members'), arrange: openMembers },
  { name: 'Change password', arrange: openSettingsRow('access.password.title') },
  {
    name: 'Change password, invalid',
    arrange: chainSteps(
      openSettingsRow('access.password.title'),
      app => app.page.locator('input[type="password"]').nth(1).fill('short'),
      pressButton('access.password.submit'),
    ),
  },
  { name: 'Account deletion', arrange: openSettingsRow('access.deletion.request') },
  { name: 'Account deletion, confirmation', arrange: openDeletionConfirmation },
  {
    name: 'Account deletion, scheduled',
    arrange: chainSteps(openDeletionConfirmation, confirmDeletion),
  },
];
