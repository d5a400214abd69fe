import { COMMAND_TIMEOUT_MS } from '@komora/domain/commands';
import { SECOND_MS, toIsoString } from '@komora/domain/time';
import { commandHistoryResource } from '../../../src/store/resources/commandResources';
import { telemetryResource } from '../../../src/store/resources/siteResources';
import { selectLatestCommand } from '../../../src/store/slices/commandSlice';
import { retryCommand, sendCommand } from '../../../src/store/thunks/commandThunks';
import { signOut } from '../../../src/store/thunks/sessionThunks';
import { buildSite, buildTelemetry, SITE_ID, START_TIME_MS, USER_ID } from '../../support/builders';
import { startSignedInRuntime } from '../../support/startRuntime';

const SITE = buildSite();
const REQUEST = { type: 'charge', powerKW: 3, durationMin: 30 };
const POST_ROUTE = `POST /sites/${SITE_ID}/commands`;

let app;

beforeEach(async () => {
  app = await startSignedInRuntime();
  app.server.routes[POST_ROUTE] = { status: 'pending' };
  app.server.routes[`GET /sites/${SITE_ID}/telemetry`] = () => buildTelemetry();
  await app.runThunk(telemetryResource.fetchData(SITE_ID));
});

const getLatestCommand = () => selectLatestCommand(app.getState(), SITE_ID);
const listSentCommands = () => app.server.listRequests(POST_ROUTE).map(({ body }) => body);

describe('a pending command in the history', () => {
  function loadHistory(createdBy = { id: USER_ID }) {
    const command = {
      ...REQUEST,
      id: 'command-1',
      siteId: SITE_ID,
      status: 'pending',
      createdBy,
      createdAt: toIsoString(START_TIME_MS - 15 * SECOND_MS),
      expiresAt: toIsoString(START_TIME_MS + 5 * SECOND_MS),
    };
    app.server.routes[`GET /sites/${SITE_ID}/commands`] = { items: [command] };
    return app.runThunk(commandHistoryResource.fetchData(SITE_ID));
  }

  it('blocks another command', async () => {
    await loadHistory();

    await app.runThunk(sendCommand(SITE, REQUEST));

    expect(listSentCommands()).toEqual([]);
  });

  it('is followed to its result', async () => {
    await loadHistory();
    app.server.routes['GET /commands/command-1'] = { status: 'confirmed' };

    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(getLatestCommand()).toMatchObject({ request: REQUEST, status: 'confirmed' });
  });

  it('times out at its own expiresAt', async () => {
    await loadHistory();

    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

    expect(getLatestCommand().status).toBe('timedOut');
  });

  it('is not followed when another user sent it', async () => {
    await loadHistory({ id: 'user-2' });

    expect(getLatestCommand()).toBeNull();
  });
});

describe('retryCommand', () => {
  beforeEach(async () => {
    app.runThunk(sendCommand(SITE, REQUEST));
    await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS + SECOND_MS);
  });

  it('sends nothing when the first attempt was confirmed after all', async () => {
    app.server.routes[`GET /commands/${getLatestCommand().id}`] = { status: 'confirmed' };

    await app.runThunk(retryCommand(SITE));

    expect(listSentCommands()).toHaveLength(1);
  });

  it('leaves no command in the store after a sign-out', async () => {
    await Promise.all([app.runThunk(retryCommand(SITE)), app.runThunk(signOut())]);

    expect(getLatestCommand()).toBeNull();
  });
});
