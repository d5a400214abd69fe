import { EventEmitter } from 'node:events';
import { SECOND_MS } from '@komora/domain/time';
import pg from 'pg';

export const NOTIFY_CHANNEL = 'komora_topics';

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 5 * SECOND_MS;

/** Holds the process's one LISTEN connection and calls the subscribers of each published topic. */
export function createNotifier({ databaseUrl }, logger) {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client = null;
  let timer = null;
  let isStopped = false;

  function notifyAllSubscribers() {
    emitter.eventNames().forEach(topic => emitter.emit(topic));
  }

  async function openConnection() {
    const newClient = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    client = newClient;
    newClient.on('notification', ({ payload }) => emitter.emit(payload));
    newClient.on('error', error => replaceConnection(newClient, error));
    try {
      await newClient.connect();
      await sendHeartbeat(newClient);
      // Topics published while the connection was down are lost.
      notifyAllSubscribers();
    } catch (error) {
      replaceConnection(newClient, error);
    }
  }

  // LISTEN is idempotent. Repeating it detects a connection that died without a TCP reset.
  async function sendHeartbeat(activeClient) {
    await activeClient.query(`LISTEN ${NOTIFY_CHANNEL}`);
    timer = setTimeout(() => {
      sendHeartbeat(activeClient).catch(error => replaceConnection(activeClient, error));
    }, HEARTBEAT_INTERVAL_MS).unref();
  }

  function replaceConnection(failedClient, error) {
    if (isStopped || failedClient !== client) {
      return;
    }
    logger.warn({ error }, 'LISTEN connection lost');
    client = null;
    failedClient.end();
    clearTimeout(timer);
    timer = setTimeout(openConnection, RECONNECT_DELAY_MS);
  }

  return {
    start: openConnection,
    isStopped: () => isStopped,
    countSubscribers: topic => emitter.listenerCount(topic),

    /** Returns the function that unsubscribes `listener`. */
    subscribe(topic, listener) {
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },

    async stop() {
      isStopped = true;
      clearTimeout(timer);
      notifyAllSubscribers();
      await client?.end();
    },
  };
}
