import { openTemperature, tapChart } from '../../support/historyActions.js';
import {
  chainSteps,
  enableAirplaneMode,
  failRequests,
  pressButton,
  selectOption,
  stallRequests,
  waitForText,
} from '../sceneSteps.js';

const WEEK_URL_PATTERN = '**/history?range=7d';

function showScenario(scenarioId) {
  return app => openTemperature(app, scenarioId);
}

function showRange(range) {
  return chainSteps(openTemperature, selectOption(`history.ranges.${range}`));
}

function removeWeekPoints(app) {
  return app.page.route(WEEK_URL_PATTERN, async route => {
    const history = await (await route.fetch()).json();
    await route.fulfill({ json: { ...history, points: [] } });
  });
}

export default [
  { name: 'Temperature, warm', arrange: showScenario('warm-battery') },
  { name: 'Temperature, normal', arrange: openTemperature },
  { name: 'Temperature, frost', arrange: showScenario('frost') },
  { name: 'Temperature, overheating', arrange: showScenario('overheating') },
  { name: 'Temperature, sensor failure', arrange: showScenario('sensor-failure') },
  { name: 'Temperature, 1 h', arrange: showRange('1h') },
  {
    name: 'Temperature, scrubbing 7 d',
    arrange: chainSteps(showRange('7d'), app => tapChart(app, 'temperature.chartLabel', 0.63)),
  },
  { name: 'Temperature, 30 d', arrange: showRange('30d') },
  { name: 'Temperature, uneven cells', arrange: showScenario('uneven-cells') },
  {
    name: 'Temperature, phone offline',
    arrange: chainSteps(
      openTemperature,
      waitForText('history.statistics.mean'),
      enableAirplaneMode,
    ),
  },
  { name: 'Temperature, system offline', arrange: showScenario('site-offline') },
  {
    name: 'Temperature, chart loading',
    prepare: stallRequests(WEEK_URL_PATTERN),
    arrange: showRange('7d'),
  },
  {
    name: 'Temperature, chart failed',
    prepare: failRequests(WEEK_URL_PATTERN),
    arrange: showRange('7d'),
  },
  { name: 'Temperature, empty range', prepare: removeWeekPoints, arrange: showRange('7d') },
  {
    name: 'Temperature, failed',
    prepare: failRequests('**/telemetry'),
    arrange: pressButton('temperature.battery'),
  },
];
