import { once } from 'node:events';
import express from 'express';

function sendError(error, _request, response, _next) {
  const status = error instanceof RangeError ? 400 : (error.status ?? 500);
  response.status(status).json({ error: { message: error.message } });
}

/** Serves the scenario list and `runScenario(id, body)` to the preview's panel, on loopback. */
export async function startScenarioServer({ scenarios, runScenario }) {
  const app = express().use(express.json());
  app.get('/scenarios', (_request, response) => {
    response.json(scenarios.map(({ id, label, group }) => ({ id, label, group })));
  });
  app.post('/scenarios/:scenarioId', async ({ params, body }, response) => {
    await runScenario(params.scenarioId, body);
    response.sendStatus(204);
  });
  const server = app.use(sendError).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
