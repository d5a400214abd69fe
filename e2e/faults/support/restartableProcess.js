import { startProcess } from '@komora/backend/__tests__/support/backendProcess.js';

export async function startRestartableProcess(scriptPath, env) {
  let child = await startProcess(scriptPath, env);
  return {
    getUrl: () => child.url,
    kill: (signal = 'SIGKILL') => child.stop(signal),
    async restart() {
      child = await startProcess(scriptPath, env);
    },
  };
}
