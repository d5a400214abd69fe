import { TEST_LOGINS } from '@komora/dev/testLogins.js';
import { openHistory, selectRange, tapChart } from '../../support/historyActions.js';

async function showRange(app, range) {
  await openHistory(app);
  await selectRange(app, range);
  await app.waitForText(app.t('history.statistics.mean'));
}

function buildRoutedScene(name, handleRoute) {
  return {
    name,
    options: { login: null },
    async arrange(app) {
      await app.page.route(/\/(history|energy)\?/, handleRoute);
      await app.signIn(TEST_LOGINS.owner);
      await openHistory(app);
    },
  };
}

export default [
  { name: 'History, 24 h', arrange: app => showRange(app, '24h') },
  { name: 'History, 7 d', arrange: app => showRange(app, '7d') },
  { name: 'History, 30 d', arrange: app => showRange(app, '30d') },
  {
    name: 'History, energy and health',
    async arrange(app) {
      await showRange(app, '30d');
      await app.getByText(app.t('history.health.title')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'History, selected day',
    async arrange(app) {
      await showRange(app, '7d');
      await app.getByText(app.t('history.health.title')).scrollIntoViewIfNeeded();
      await tapChart(app, 'history.energy.title', 0.55);
    },
  },
  {
    name: 'History, phone offline',
    async arrange(app) {
      await showRange(app, '24h');
      await app.setAirplaneMode(true);
    },
  },
  buildRoutedScene('History, loading', () => {}),
  buildRoutedScene('History, failed', route => route.fulfill({ status: 500 })),
  buildRoutedScene('History, empty', route =>
    route.request().url().includes('energy') ? route.fulfill({ json: [] }) : route.continue(),
  ),
];
