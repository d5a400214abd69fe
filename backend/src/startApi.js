import { once } from 'node:events';
import { SECOND_MS } from '@komora/domain/time';
import { createApp } from './app.js';
import { createHttpServer } from './utils/createHttpServer.js';
import { prepareDraining } from './utils/drainServer.js';

// Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 75 * SECOND_MS;
// Thousands of gateways reconnect together after a restart; Node's default is 511.
const LISTEN_BACKLOG = 4096;

/** Serves the API on the configured address and returns `{url, stop}`. */
export async function startApi(context, appOptions) {
  const { config, notifier } = context;
  const server = createHttpServer(createApp(context, appOptions));
  server.listen(config.port, config.host, LISTEN_BACKLOG);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  const drainServer = prepareDraining(server);
  await once(server, 'listening');
  await notifier.start();

  return {
    url: `http://${config.host}:${server.address().port}`,
    async stop() {
      // Stopping the notifier answers the long polls.
      await Promise.all([drainServer(), notifier.stop()]);
    },
  };
}
