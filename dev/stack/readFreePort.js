import { once } from 'node:events';
import net from 'node:net';

/** Returns the port in `env[variableName]`, or `defaultPort`; rejects if it cannot be bound. */
export async function readFreePort(env, variableName, defaultPort) {
  const port = env[variableName] || defaultPort;
  try {
    const server = net.createServer().listen(Number(port), '127.0.0.1');
    await once(server, 'listening');
    const boundPort = server.address().port;
    await once(server.close(), 'close');
    return boundPort;
  } catch (cause) {
    const problem = cause.code === 'EADDRINUSE' ? 'is in use' : `is not usable (${cause.code})`;
    throw new Error(
      `Port ${port} ${problem}. Stop the other \`npm run dev\`, or set ${variableName} to a free port.`,
      { cause },
    );
  }
}
