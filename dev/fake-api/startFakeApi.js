import { once } from 'node:events';

import { OPENAPI_VALIDATOR_OPTIONS } from '@komora/backend/src/config/openApi.js';
import { sendError } from '@komora/backend/src/middlewares/sendError.js';
import express from 'express';
import { middleware as validateAgainstOpenApi } from 'express-openapi-validator';

import { FEATURES } from './features/index.js';
import { addSignInRoutes } from './features/sessionFeature.js';
import { buildCoreState, HOME_SITE_ID } from './fixtures.js';
import { authenticateUser, authorizeSite, createHttpError } from './guards.js';

/** Restores the fixtures. Sessions are kept, so the app stays signed in. */
function resetState(context) {
  Object.assign(context.state, buildCoreState(context.clock.now()));
  for (const feature of FEATURES) {
    Object.assign(context.state, feature.buildState?.(context));
  }
}

function advanceState(context) {
  for (const feature of FEATURES) {
    feature.advanceState?.(context);
  }
}

const SCENARIOS = [
  ...FEATURES.flatMap(feature => feature.scenarios ?? []),
  { id: 'reset', label: 'Reset all data', group: 'Server', run: resetState },
];

function addScenarioRoutes(router, context) {
  router.get('/scenarios', (_request, response) => {
    response.json(SCENARIOS.map(({ id, label, group }) => ({ id, label, group })));
  });
  router.post('/scenarios/:scenarioId', ({ params, body = {} }, response) => {
    const scenario = SCENARIOS.find(({ id }) => id === params.scenarioId);
    const site = context.state.sites.find(({ id }) => id === (body.siteId ?? HOME_SITE_ID));
    if (!scenario || !site) {
      throw createHttpError(404, 'NOT_FOUND');
    }
    scenario.run(context, { site, body });
    advanceState(context);
    response.sendStatus(204);
  });
}

// Each validator loads and compiles the contract, so all instances in a process share them.
const validatorCache = new Map();

function getContractValidator(validateResponses) {
  if (!validatorCache.has(validateResponses)) {
    const options = { ...OPENAPI_VALIDATOR_OPTIONS, validateResponses };
    validatorCache.set(validateResponses, validateAgainstOpenApi(options));
  }
  return validatorCache.get(validateResponses);
}

function createFakeApp(context, { validateResponses }) {
  const app = express();
  app.request.context = { logger: console };
  app.set('etag', false);
  app.use(express.json());
  app.use((_request, response, next) => {
    advanceState(context);
    response.set({
      Date: new Date(context.clock.now()).toUTCString(),
      'Cache-Control': 'no-store',
    });
    next();
  });
  addScenarioRoutes(app, context);
  app.use(getContractValidator(validateResponses));
  addSignInRoutes(app, context);
  app.use(authenticateUser(context));
  app.use('/sites/:siteId', authorizeSite(context));
  for (const feature of FEATURES) {
    feature.addRoutes?.(app, context);
  }
  app.use((_request, _response, next) => next(createHttpError(404, 'NOT_FOUND')));
  app.use(sendError);
  return app;
}

/**
 * Serves the API from fresh in-memory fixtures on the loopback interface. `clock.now()` drives
 * telemetry, command resolution and the `Date` header. Requests are checked against openapi.yaml;
 * with `validateResponses`, a response that violates it becomes a 500.
 */
export async function startFakeApi({ port = 0, clock = Date, validateResponses = false } = {}) {
  const context = { state: { sessions: [] }, clock };
  resetState(context);
  const server = createFakeApp(context, { validateResponses }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    state: context.state,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
