import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/**
 * Spawns a Node script that logs JSON lines. Resolves to the entry whose `msg` ends in "started",
 * with `stop(signal)`, which resolves to the exit code.
 */
export function startProcess(scriptPath, env) {
  const child = spawn(process.execPath, [scriptPath], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);

  function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', line => {
      if (line.endsWith('started"}')) {
        resolve({ ...JSON.parse(line), stop: stopProcess });
      }
    });
    exitCode.then(code => reject(new Error(`${scriptPath} exited with code ${code}`)));
  });
}
