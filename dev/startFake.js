import { startFakeApi } from './fake-api/startFakeApi.js';
import { startPreview } from './preview/startPreview.js';
import { readFreePort } from './stack/readFreePort.js';
import { waitForStopRequest } from './stack/waitForStopRequest.js';
import { TEST_LOGINS } from './testLogins.js';

const stopRequest = waitForStopRequest();
const fakeApi = await startFakeApi({ port: await readFreePort(process.env, 'API_PORT', 3000) });
const preview = await startPreview({
  apiUrl: fakeApi.url,
  scenarioUrl: fakeApi.url,
  port: await readFreePort(process.env, 'PREVIEW_PORT', 5173),
});

console.log(`Preview: ${preview.url}\nFake API: ${fakeApi.url}`);
console.table(Object.values(TEST_LOGINS), ['login', 'password']);

await stopRequest;
await preview.close();
await fakeApi.close();
