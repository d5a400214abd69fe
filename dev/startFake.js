import { startFakeApi } from './fake-api/startFakeApi.js';
import { startPreview } from './preview/startPreview.js';
import { TEST_LOGINS } from './testLogins.js';

const { API_PORT = 3000, PREVIEW_PORT = 5173 } = process.env;

const fakeApi = await startFakeApi({ port: Number(API_PORT) });
const preview = await startPreview({
  apiUrl: fakeApi.url,
  scenarioUrl: fakeApi.url,
  port: Number(PREVIEW_PORT),
});

console.log(`Preview: ${preview.url}\nFake API: ${fakeApi.url}`);
console.table(Object.values(TEST_LOGINS), ['login', 'password']);
