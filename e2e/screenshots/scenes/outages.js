import {
  chainSteps,
  DURING_OUTAGE_OPTIONS,
  enableAirplaneMode,
  failRequests,
  openTab,
  pressButton,
  runScenario,
  stallRequests,
  VIEWER_OPTIONS,
  waitForText,
} from '../sceneSteps.js';

const OUTAGES_URL_PATTERN = '**/api/sites/*/outages';

const openOutages = openTab('outages');
const openRegionList = chainSteps(openOutages, pressButton('outages.changeGroup'));
const openUnconnectedRegion = chainSteps(openRegionList, pressButton('outages.picker.manual'));
const openMarkingSheet = chainSteps(
  openUnconnectedRegion,
  pressButton('outages.picker.save'),
  pressButton('outages.marking.title'),
);

export default [
  { name: 'Outages, schedule', arrange: openOutages },
  {
    name: 'Outages, underway with low charge',
    options: DURING_OUTAGE_OPTIONS,
    prepare: chainSteps(runScenario('grid-outage'), runScenario('low-soc')),
    arrange: openOutages,
  },
  { name: 'Outages, emergency', prepare: runScenario('outage-emergency'), arrange: openOutages },
  {
    name: 'Outages, none, viewer',
    options: VIEWER_OPTIONS,
    prepare: runScenario('outage-none'),
    arrange: openOutages,
  },
  {
    name: 'Outages, stale and renumbered',
    prepare: chainSteps(runScenario('outage-sources-blocked'), runScenario('outage-renumbering')),
    arrange: openOutages,
  },
  {
    name: 'Inexact reminders, monitoring only',
    options: { phoneSettings: { exactAlarms: 'denied' } },
    prepare: runScenario('monitoring-only'),
    arrange: openOutages,
  },
  {
    name: 'Outages, phone offline',
    arrange: chainSteps(openOutages, waitForText('outages.changeGroup'), enableAirplaneMode),
  },
  { name: 'Outages, no region', prepare: runScenario('outage-no-region'), arrange: openOutages },
  { name: 'Outages, loading', prepare: stallRequests(OUTAGES_URL_PATTERN), arrange: openOutages },
  { name: 'Outages, failed', prepare: failRequests(OUTAGES_URL_PATTERN), arrange: openOutages },
  { name: 'Picker, regions', arrange: openRegionList },
  {
    name: 'Picker, groups',
    arrange: chainSteps(openRegionList, pressButton('outages.picker.groupCount', { count: 60 })),
  },
  { name: 'Picker, no source', arrange: openUnconnectedRegion },
  { name: 'Marking, sheet', arrange: openMarkingSheet },
  {
    name: 'Marking, saved',
    arrange: chainSteps(openMarkingSheet, pressButton('outages.marking.save'), app =>
      app.getByRole('radiogroup', app.t('common.day')).waitFor({ state: 'detached' }),
    ),
  },
];
