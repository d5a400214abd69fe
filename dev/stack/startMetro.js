import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile/', import.meta.url));
const CONFIG_PATH = fileURLToPath(new URL('../phone/metro.config.cjs', import.meta.url));

/**
 * Starts Metro for debug builds on a phone. Its output goes to `logPath`, because its banner would
 * scroll the addresses and logins away. The preview keeps working if Metro exits.
 */
export function startMetro({ port, logPath }) {
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'w');
  // Run without npm, whose shell would not pass the stop signal on.
  const cliPath = createRequire(MOBILE_DIRECTORY).resolve('react-native/cli.js');
  const flags = [`--config=${CONFIG_PATH}`, '--host=127.0.0.1', `--port=${port}`];
  const child = spawn(process.execPath, [cliPath, 'start', '--no-interactive', ...flags], {
    cwd: MOBILE_DIRECTORY,
    stdio: ['ignore', logFile, logFile],
  });
  const exit = once(child, 'exit').then(([exitCode]) => {
    if (exitCode) {
      console.error(`Metro exited with code ${exitCode}; see ${logPath}`);
    }
  });
  // On SIGTERM, Vite ends the process without waiting for other cleanup.
  process.once('exit', () => child.kill());

  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
