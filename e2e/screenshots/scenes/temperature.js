import { openTemperature, selectRange, tapChart } from '../../support/historyActions.js';

function showScenario(scenarioId, scenarioBody) {
  return app => openTemperature(app, scenarioId, scenarioBody);
}

function showRange(range, handleRoute) {
  return async app => {
    await openTemperature(app);
    if (handleRoute) {
      await app.page.route(`**/history?range=${range}`, handleRoute);
    }
    await selectRange(app, range);
  };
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
    async arrange(app) {
      await showRange('7d')(app);
      await tapChart(app, 'temperature.chartLabel', 0.63);
    },
  },
  { name: 'Temperature, 30 d', arrange: showRange('30d') },
  { name: 'Temperature, uneven cells', arrange: showScenario('uneven-cells') },
  {
    name: 'Temperature, sensors and protection',
    async arrange(app) {
      await openTemperature(app, 'frost');
      await app.waitForText(app.t('history.statistics.mean'));
      await app.getByText(app.t('temperature.protection.note')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'Temperature, phone offline',
    async arrange(app) {
      await openTemperature(app);
      await app.waitForText(app.t('history.statistics.mean'));
      await app.setAirplaneMode(true);
    },
  },
  { name: 'Temperature, system offline', arrange: showScenario('site-offline') },
  { name: 'Temperature, chart loading', arrange: showRange('7d', () => {}) },
  {
    name: 'Temperature, chart failed',
    arrange: showRange('7d', route => route.fulfill({ status: 500 })),
  },
  {
    name: 'Temperature, empty range',
    arrange: showRange('7d', async route => {
      const history = await (await route.fetch()).json();
      await route.fulfill({ json: { ...history, points: [] } });
    }),
  },
];
