import { once } from 'node:events';
import express from 'express';
import { buildOutageScenarioState, listFakeDays, OUTAGE_SCENARIOS } from './fakeOutageSchedule.js';
import * as formats from './outageFormats.js';

const ROUTES = [
  ['/yasno/regions/25/dsos/902/planned-outages', 'kyiv', formats.renderYasnoReply],
  ['/yasno/regions/3/dsos/301/planned-outages', 'dnipro', formats.renderYasnoReply],
  ['/yasno/regions/3/dsos/303/planned-outages', 'dniproCek', formats.renderYasnoReply],
  ['/dtek-oem/ua/shutdowns', 'odesa', formats.renderDtekPage],
  ['/dtek-krem/ua/shutdowns', 'kyivOblast', formats.renderDtekPage],
  ['/kharkiv', 'kharkiv', formats.renderKharkivPage],
  ['/lviv/menus', 'lviv', formats.renderLvivMenus],
  ['/lviv/menu_items/238', 'lviv', days => formats.renderLvivItem(days[0], 'Today')],
  ['/lviv/menu_items/256', 'lviv', days => formats.renderLvivItem(days[1], 'Tomorrow')],
  ['/mykolaiv/v2/schedule/active', 'mykolaiv', formats.renderMykolaivSchedule],
  ['/mykolaiv/outage-queue/by-type/3', 'mykolaiv', formats.renderMykolaivQueues],
  ['/mykolaiv/schedule/time-series', 'mykolaiv', formats.renderMykolaivTimeSeries],
];

/**
 * Serves every outage source in its real format on the loopback interface, for the date of `clock`.
 * `env` holds the backend settings that point at it.
 */
export async function startFakeOutageSources({ clock = Date } = {}) {
  const state = buildOutageScenarioState(clock.now());
  const app = express();
  for (const [path, regionId, renderReply] of ROUTES) {
    app.get(path, (_request, response) => {
      const days = listFakeDays(state, { regionId, nowMs: clock.now() });
      response.send(state.blockedSinceMs ? formats.CHALLENGE_PAGE : renderReply(days));
    });
  }
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    env: {
      YASNO_URL: `${url}/yasno`,
      DTEK_ODESA_URL: `${url}/dtek-oem/ua/shutdowns`,
      DTEK_KYIV_OBLAST_URL: `${url}/dtek-krem/ua/shutdowns`,
      KHARKIV_CHANNEL_URL: `${url}/kharkiv`,
      LVIV_API_URL: `${url}/lviv`,
      MYKOLAIV_API_URL: `${url}/mykolaiv`,
    },
    scenarios: OUTAGE_SCENARIOS.map(({ getChanges, ...scenario }) => ({
      ...scenario,
      run: body => Object.assign(state, getChanges(clock.now(), body)),
    })),
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
