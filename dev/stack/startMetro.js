import { fileURLToPath } from 'node:url';
import concurrently from 'concurrently';

const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));

/** Starts Metro for debug builds on a phone. The preview keeps working if Metro exits. */
export function startMetro({ port }) {
  const command = `npm run --silent start -- --host 127.0.0.1 --port ${port} --no-interactive`;
  const { commands, result } = concurrently([{ name: 'metro', command, cwd: MOBILE_DIRECTORY }]);
  // concurrently prints the exit code, and rejects unless it is 0.
  const exit = result.catch(() => {});
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      commands[0].kill();
      await exit;
    },
  };
}
