import { TEST_LOGINS } from '@komora/dev/testLogins.js';
import { COMMAND_TIMEOUT_MS } from '@komora/domain/commands';
import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import {
  chainSteps,
  changeHomeSite,
  enableAirplaneMode,
  failRequests,
  openTab,
  pressButton,
  runScenario,
  selectOption,
  stallRequests,
  VIEWER_OPTIONS,
  waitForText,
} from '../sceneSteps.js';

const openControl = chainSteps(openTab('control'), waitForText('control.history.title'));

function openConfirmation(type) {
  return chainSteps(
    openControl,
    selectOption(`common.actions.${type}`),
    pressButton(`control.manual.submit.${type}`, { duration: '30' }),
  );
}

const sendCharge = chainSteps(
  openConfirmation('charge'),
  pressButton('control.confirm.submit.charge'),
);

export default [
  { name: 'Control', arrange: openControl },
  { name: 'Command pending', prepare: runScenario('command-unconfirmed'), arrange: sendCharge },
  {
    name: 'Command running',
    arrange: chainSteps(sendCharge, waitForText('control.running.stop'), app =>
      app.advanceClock(6 * MINUTE_MS),
    ),
  },
  {
    name: 'Command timed out',
    prepare: runScenario('command-unconfirmed'),
    arrange: chainSteps(sendCharge, waitForText('control.outcome.pending'), app =>
      app.advanceClock(COMMAND_TIMEOUT_MS + SECOND_MS),
    ),
  },
  {
    name: 'Command rejected',
    prepare: runScenario('command-rejected'),
    arrange: chainSteps(sendCharge, waitForText('control.outcome.rejected')),
  },
  { name: 'Confirming a charge', arrange: openConfirmation('charge') },
  {
    name: 'Confirming a risky discharge',
    prepare: chainSteps(
      runScenario('outage-soon', { startsInMin: 40 }),
      runScenario('set-soc', { socPct: 22 }),
    ),
    arrange: openConfirmation('discharge'),
  },
  {
    name: 'Command history',
    arrange: chainSteps(openControl, pressButton('control.history.seeAll')),
  },
  { name: 'Control, loading', prepare: stallRequests('**/telemetry'), arrange: openTab('control') },
  {
    name: 'Control, new site',
    options: { login: TEST_LOGINS.noSites },
    prepare: runScenario('new-site'),
    arrange: openTab('control'),
  },
  {
    name: 'Invalid limits',
    arrange: chainSteps(openControl, app =>
      app.setSlider(app.t('control.limits.socMin'), { value: 85, min: 5, max: 100 }),
    ),
  },
  { name: 'Control, outage', prepare: runScenario('grid-outage'), arrange: openControl },
  { name: 'Control, phone offline', arrange: chainSteps(openControl, enableAirplaneMode) },
  { name: 'Control, system offline', prepare: runScenario('site-offline'), arrange: openControl },
  { name: 'Control, stale', prepare: runScenario('stale-telemetry'), arrange: openControl },
  { name: 'Control, viewer', options: VIEWER_OPTIONS, arrange: openControl },
  {
    name: 'Monitoring only, no commands',
    prepare: chainSteps(runScenario('monitoring-only'), app =>
      app.fakeApi.state.commands.splice(0),
    ),
    arrange: openControl,
  },
  {
    name: 'Settings conflict, history failed',
    prepare: chainSteps(
      changeHomeSite({ battery: { controlState: 'conflict', runningAction: null } }),
      failRequests('**/commands*'),
    ),
    arrange: openControl,
  },
  { name: 'Control, failed', prepare: failRequests('**/telemetry'), arrange: openTab('control') },
];
