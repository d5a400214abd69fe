import { createServer, preview } from 'vite';
import { createServerOptions, createViteConfig } from './createViteConfig.js';

function describeServer(server) {
  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    close: () => server.close(),
  };
}

/** Serves the app from source, with hot reloading and the scenario panel. */
export async function startPreview({ apiUrl, scenarioUrl, port }) {
  const server = await createServer({
    ...createViteConfig({ isDevelopment: true }),
    server: createServerOptions({ apiUrl, scenarioUrl, port }),
  });
  return describeServer(await server.listen());
}

/** Serves the output of buildPreview.js, `/app.html` alone, on a free port. */
export async function servePreviewBuild({ apiUrl, scenarioUrl }) {
  return describeServer(
    await preview({
      ...createViteConfig({ isDevelopment: false }),
      preview: createServerOptions({ apiUrl, scenarioUrl, port: 0 }),
    }),
  );
}
