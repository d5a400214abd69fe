import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { AIRPLANE_MODE_COOKIE } from './airplaneMode.js';

// `.web.js` resolves the browser builds that libraries ship; the app has no such file.
const EXTENSIONS = ['.web.js', '.js', '.jsx', '.mjs', '.json'];
// actions-sheet and flash-message publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' };

export function createViteConfig({ isDevelopment }) {
  return {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    logLevel: 'error',
    plugins: [react()],
    define: { __DEV__: isDevelopment, global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS } },
    },
    build: {
      outDir: 'build',
      reportCompressedSize: false,
      rolldownOptions: {
        input: fileURLToPath(new URL('app.html', import.meta.url)),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}

function dropRequestInAirplaneMode(request) {
  if (request.headers.cookie?.includes(AIRPLANE_MODE_COOKIE)) {
    request.socket.destroy();
    return false;
  }
  return undefined;
}

export function createServerOptions({ apiUrl, scenarioUrl, port }) {
  return {
    host: '127.0.0.1',
    port,
    proxy: {
      '/api/': {
        target: apiUrl,
        rewrite: path => path.replace('/api', ''),
        bypass: dropRequestInAirplaneMode,
      },
      '/scenarios': scenarioUrl,
    },
  };
}
