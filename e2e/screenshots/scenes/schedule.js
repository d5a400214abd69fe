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

const openSchedule = chainSteps(openTab('schedule'), waitForText('schedule.automationPlan'));
const openTomorrow = chainSteps(openSchedule, selectOption('common.tomorrow'));
const openPlan = chainSteps(openSchedule, pressButton('schedule.plan.title'));
const addSlot = pressButton('schedule.addSlot');
const toggleStartPicker = pressButton('common.timeRange.startMinute');

function openSlot(startTime) {
  return chainSteps(openSchedule, app => app.pressButton(new RegExp(`^${startTime}`)));
}

export default [
  { name: 'Schedule & prices', arrange: openSchedule },
  {
    name: 'Prices unpublished, no slots',
    prepare: chainSteps(runScenario('prices-unpublished'), runScenario('slots-empty')),
    arrange: openTomorrow,
  },
  {
    name: 'Three-zone tariff, not in Arbitrage',
    prepare: changeHomeSite({
      site: { priceZone: 'threeZone' },
      battery: { mode: 'selfConsumption' },
    }),
    arrange: openTomorrow,
  },
  { name: 'Schedule, phone offline', arrange: chainSteps(openSchedule, enableAirplaneMode) },
  { name: 'Schedule, viewer', options: VIEWER_OPTIONS, arrange: openTomorrow },
  {
    name: 'Slot sheet with an overlap',
    arrange: chainSteps(
      openTomorrow,
      addSlot,
      toggleStartPicker,
      app => app.getByRole('radio', '03', { exact: true }).click(),
      toggleStartPicker,
    ),
  },
  {
    name: 'Slot sheet, picking a time',
    arrange: chainSteps(openSchedule, addSlot, toggleStartPicker),
  },
  {
    name: 'Slot that leaves an outage uncovered',
    prepare: changeHomeSite({ site: { exportAllowed: true, chargeBeforeOutages: false } }),
    arrange: chainSteps(openSchedule, addSlot, selectOption('common.actions.discharge'), app =>
      app.setSlider(app.t('common.power'), { value: 4, min: 0.1, max: 5 }),
    ),
  },
  { name: 'Slot detail', arrange: openSlot('20:00') },
  {
    name: 'Slot deletion',
    arrange: chainSteps(openSlot('20:00'), pressButton('schedule.detail.delete')),
  },
  { name: 'Failed slot', prepare: runScenario('slots-failed'), arrange: openSlot('02:00') },
  {
    name: 'Electricity tariff',
    arrange: chainSteps(openSchedule, pressButton('schedule.tariff.title')),
  },
  {
    name: 'System offline, prices failed',
    prepare: chainSteps(runScenario('site-offline'), failRequests('**/prices?*')),
    arrange: openSchedule,
  },
  { name: 'Schedule, loading', prepare: stallRequests('**/slots'), arrange: openTab('schedule') },
  {
    name: 'Schedule, offline without cache',
    prepare: stallRequests('**/slots'),
    arrange: chainSteps(openTab('schedule'), enableAirplaneMode),
  },
  { name: 'Suggested plan', arrange: openPlan },
  {
    name: 'Plan with a reserve shortfall',
    prepare: changeHomeSite({ site: { gridImportLimitKW: 1 }, battery: { socPct: 22 } }),
    arrange: openPlan,
  },
  { name: 'Plan unavailable', prepare: runScenario('site-offline'), arrange: openPlan },
  { name: 'Plan, loading', prepare: stallRequests('**/suggested-plan'), arrange: openPlan },
];
