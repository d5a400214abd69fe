import { once } from 'node:events';
import express from 'express';
import { collectDefaultMetrics } from 'prom-client';

/** Serves Prometheus metrics on a listener of their own, which the TLS proxy does not forward to. */
export async function startMetrics({ config, metrics: { registry } }) {
  collectDefaultMetrics({ register: registry });
  const app = express();
  app.get('/metrics', async (_req, res) => {
    res.type(registry.contentType).send(await registry.metrics());
  });
  const server = app.listen(config.metricsPort, config.metricsHost);
  await once(server, 'listening');
  return {
    url: `http://${config.metricsHost}:${server.address().port}`,
    stop: () => once(server.close(), 'close'),
  };
}
