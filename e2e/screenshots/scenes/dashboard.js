import { TEST_LOGINS } from '@komora/dev/testLogins.js';
import { MINUTE_MS } from '@komora/domain/time';
import {
  advanceToNextPoll,
  chainSteps,
  changeHomeSite,
  DURING_OUTAGE_OPTIONS,
  enableAirplaneMode,
  failRequests,
  OPERATOR_OPTIONS,
  pressButton,
  runScenario,
  stallRequests,
  waitForText,
} from '../sceneSteps.js';

const waitForLiveData = waitForText('common.status.live');
const openSwitcher = pressButton('common.status.live');

function searchSites(query) {
  return chainSteps(openSwitcher, app => app.page.locator('input').fill(query));
}

export default [
  { name: 'Dashboard, live', options: OPERATOR_OPTIONS, arrange: waitForLiveData },
  {
    name: 'Dashboard, outage',
    options: DURING_OUTAGE_OPTIONS,
    prepare: runScenario('grid-outage'),
  },
  {
    name: 'Dashboard, outage with low charge',
    options: DURING_OUTAGE_OPTIONS,
    prepare: chainSteps(runScenario('grid-outage'), runScenario('low-soc')),
  },
  { name: 'Dashboard, unscheduled outage', prepare: runScenario('grid-outage') },
  {
    name: 'Dashboard, long name, large system',
    expectedViolation: /Стоматологічна.*is truncated/,
    options: OPERATOR_OPTIONS,
    prepare: changeHomeSite({
      site: {
        name: 'Стоматологічна клініка на Великій Васильківській',
        capacityKWh: 60,
        maxPowerKW: 30,
      },
      battery: {
        mode: 'selfConsumption',
        socPct: 100,
        socMin: 50,
        socMax: 100,
        loadPowerKW: 12.4,
        runningAction: null,
      },
    }),
  },
  {
    name: 'Dashboard, phone offline',
    arrange: chainSteps(waitForLiveData, enableAirplaneMode, app =>
      app.advanceClock(33 * MINUTE_MS),
    ),
  },
  { name: 'Dashboard, system offline', prepare: runScenario('site-offline') },
  { name: 'Dashboard, stale', prepare: runScenario('stale-telemetry') },
  {
    name: 'Dashboard, server unreachable',
    arrange: chainSteps(
      waitForLiveData,
      failRequests('**/api/**', { status: 503 }),
      advanceToNextPoll,
    ),
  },
  {
    name: 'Dashboard, new site',
    options: { login: TEST_LOGINS.noSites },
    prepare: runScenario('new-site'),
  },
  { name: 'Dashboard, loading', prepare: stallRequests('**/telemetry') },
  { name: 'Dashboard, failed', prepare: failRequests('**/api/sites/*/**') },
  {
    name: 'Dashboard, offline without cache',
    prepare: stallRequests('**/api/sites/*/**'),
    arrange: chainSteps(waitForText('common.status.updating'), enableAirplaneMode),
  },
  { name: 'No sites', options: { login: TEST_LOGINS.noSites } },
  { name: 'Sites, failed', prepare: failRequests('**/api/sites') },
  { name: 'Site switcher', options: OPERATOR_OPTIONS, arrange: openSwitcher },
  {
    name: 'Site switcher, phone offline',
    options: OPERATOR_OPTIONS,
    arrange: chainSteps(openSwitcher, app => app.waitForText('46'), enableAirplaneMode),
  },
  {
    name: 'Search among 50 sites',
    options: OPERATOR_OPTIONS,
    prepare: runScenario('fifty-sites'),
    arrange: searchSites('work'),
  },
  {
    name: 'Search without a match',
    options: OPERATOR_OPTIONS,
    prepare: runScenario('fifty-sites'),
    arrange: searchSites('garage'),
  },
];
