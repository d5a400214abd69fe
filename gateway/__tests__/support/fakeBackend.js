import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { toIsoString } from '@komora/domain/time';

/**
 * Serves the gateway protocol on loopback. `uploads` lists each accepted `{path, body}`. While
 * `state.getFailureStatus(path, body)` returns a status, a request is answered with it.
 */
export async function startFakeBackend({ clock, config }) {
  const events = new EventEmitter();
  const uploads = [];
  const state = { config, command: null, getFailureStatus: () => null };

  function hasUpdates(searchParams) {
    const configVersion = Number(searchParams.get('configVersion'));
    return state.command !== null || configVersion !== state.config.version;
  }

  async function handleRequest(request, response) {
    const { pathname: path, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const body = request.method === 'POST' ? await readJson(request) : null;
    if (!body && !hasUpdates(searchParams)) {
      await once(events, 'change');
    }
    const failureStatus = state.getFailureStatus(path, body);
    if (failureStatus) {
      return response.writeHead(failureStatus).end();
    }
    if (!body) {
      const serverTime = toIsoString(clock.now());
      return response.end(
        JSON.stringify({ serverTime, config: state.config, command: state.command }),
      );
    }
    uploads.push({ path, body });
    if (path.endsWith('/result')) {
      state.command = null;
    }
    return response.writeHead(204).end();
  }

  const server = createServer((request, response) =>
    handleRequest(request, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    uploads,
    listUploaded: field => uploads.flatMap(upload => upload.body[field] ?? []),
    setState(changes) {
      Object.assign(state, changes);
      events.emit('change');
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
