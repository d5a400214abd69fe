import { once } from 'node:events';
import { SECOND_MS } from '@komora/domain/time';
import { createApp } from './app.js';

// Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 75 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 8 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 20;

/** Stops accepting connections and waits for the requests in progress. */
async function drainServer(server) {
  // close() ends only the connections that are idle at the time of the call.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Serves the API on the configured address and returns `{url, stop}`. */
export async function startApi(context, appOptions) {
  const { config, notifier } = context;
  const server = createApp(context, appOptions).listen(config.port, config.host);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  await notifier.start();

  return {
    url: `http://${config.host}:${server.address().port}`,
    async stop() {
      // Stopping the notifier answers the long polls.
      await Promise.all([drainServer(server), notifier.stop()]);
    },
  };
}
