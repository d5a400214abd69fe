import { openHistory, tapChart } from '../../support/historyActions.js';
import {
  chainSteps,
  enableAirplaneMode,
  failRequests,
  selectOption,
  stallRequests,
  waitForText,
} from '../sceneSteps.js';

const HISTORY_URL_PATTERN = /\/(history|energy)\?/;

function showRange(range) {
  return chainSteps(
    openHistory,
    selectOption(`history.ranges.${range}`),
    waitForText('history.statistics.mean'),
  );
}

export default [
  { name: 'History, 24 h', arrange: showRange('24h') },
  {
    name: 'History, 7 d with a selected day',
    arrange: chainSteps(showRange('7d'), app => tapChart(app, 'history.energy.title', 0.55)),
  },
  { name: 'History, 30 d', arrange: showRange('30d') },
  { name: 'History, phone offline', arrange: chainSteps(showRange('24h'), enableAirplaneMode) },
  { name: 'History, loading', prepare: stallRequests(HISTORY_URL_PATTERN), arrange: openHistory },
  { name: 'History, failed', prepare: failRequests(HISTORY_URL_PATTERN), arrange: openHistory },
  {
    name: 'History, empty',
    prepare: app => app.page.route('**/energy?*', route => route.fulfill({ json: [] })),
    arrange: openHistory,
  },
];
