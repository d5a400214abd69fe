import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on the loopback interface until `test` ends, and returns its URL. */
export async function startSourceServer(test, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  test.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/`;
}
