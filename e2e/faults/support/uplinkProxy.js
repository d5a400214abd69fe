import { EventEmitter, once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/**
 * Forwards the gateway's requests to `getBackendUrl()`. The link is 'open', 'cut' (connections are
 * reset), 'stalled' (replies wait) or 'losingReplies' (requests arrive, replies do not).
 */
export async function startUplinkProxy(getBackendUrl) {
  const events = new EventEmitter();
  const acknowledgedUploads = [];
  let linkState = 'open';

  async function forwardRequest(request, response) {
    const { url: path, method, headers } = request;
    const body = await readText(request);
    const backendRequest = createRequest(getBackendUrl() + path, { method, headers });
    const [reply] = await once(backendRequest.end(body), 'response');
    backendRequest.on('error', () => response.destroy());
    const replyBody = await readText(reply);
    if (linkState === 'stalled') {
      await once(events, 'change');
    }
    if (linkState !== 'open') {
      return response.destroy();
    }
    if (reply.statusCode === 204) {
      acknowledgedUploads.push({ path, ...JSON.parse(body) });
    }
    return response.writeHead(reply.statusCode).end(replyBody);
  }

  const server = createServer((request, response) =>
    linkState === 'cut'
      ? response.destroy()
      : forwardRequest(request, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    listAcknowledged: field => acknowledgedUploads.flatMap(upload => upload[field] ?? []),
    findCommandResult: ({ id }) => acknowledgedUploads.find(({ path }) => path.includes(id)),
    setLinkState(state) {
      linkState = state;
      events.emit('change');
      if (state === 'cut') {
        server.closeAllConnections();
      }
    },
    close: () => server.close().closeAllConnections(),
  };
}
