import { once } from 'node:events';
import { SECOND_MS } from '@komora/domain/time';

const DRAIN_TIMEOUT_MS = 8 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 20;

/** Returns a function that closes `server` and resolves once its open requests are answered. */
export function prepareDraining(server) {
  const sockets = new Set();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeIdleSockets() {
    server.closeIdleConnections();
    // Node does not count a connection as idle before its first request.
    [...sockets].filter(socket => socket.bytesRead === 0).forEach(socket => socket.destroy());
  }

  return async function drainServer() {
    // close() ends only the connections that are idle at the time of the call.
    const idleTimer = setInterval(closeIdleSockets, IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  };
}
