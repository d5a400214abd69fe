import { EventEmitter, once } from 'node:events';
import { request as createRequest } from 'node:http';
import { createServer } from 'node:https';
import { text as readText } from 'node:stream/consumers';
import selfsigned from 'selfsigned';

const HOST = '127.0.0.1';
const IP_ADDRESS_NAME_TYPE = 7;

async function createTlsIdentity() {
  const altNames = [{ type: IP_ADDRESS_NAME_TYPE, ip: HOST }];
  const { cert, private: key } = await selfsigned.generate([{ name: 'commonName', value: HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  return { cert, key };
}

/**
 * Terminates TLS and forwards requests to `getBackendUrl()`. The link is 'open', 'cut' (connections
 * are reset), 'stalled' (replies wait) or 'losingReplies' (requests arrive, replies do not).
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

  const identity = await createTlsIdentity();
  const server = createServer(identity, (request, response) =>
    linkState === 'cut'
      ? response.destroy()
      : forwardRequest(request, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, HOST), 'listening');

  return {
    url: `https://${HOST}:${server.address().port}`,
    certificate: identity.cert,
    listAcknowledged: field => acknowledgedUploads.flatMap(upload => upload[field] ?? []),
    findCommandResult: ({ id }) => acknowledgedUploads.find(({ path }) => path.includes(id)),
    setLinkState(state) {
      linkState = state;
      events.emit('change');
      if (state === 'cut') {
        server.closeAllConnections();
      }
    },
    /** Presents another certificate. Resolves to whether the next handshake succeeds. */
    async replaceCertificate() {
      server.setSecureContext(await createTlsIdentity());
      server.closeAllConnections();
      return Promise.race([
        once(server, 'secureConnection').then(() => true),
        once(server, 'tlsClientError').then(() => false),
      ]);
    },
    close: () => server.close().closeAllConnections(),
  };
}
