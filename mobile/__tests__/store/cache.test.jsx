import { createFakeConnectivity } from '@komora/dev/fakes/createFakeConnectivity';
import { DAY_MS, SECOND_MS } from '@komora/domain/time';
import { act, screen } from '@testing-library/react-native';
import { signOut } from '../../src/store/thunks/sessionThunks';
import { SITE_ID, START_TIME_MS, USER_ID } from '../support/builders';
import { withholdReply } from '../support/createMockServer';
import { advanceTime, flushUpdates, renderApp, restartApp } from '../support/renderApp';

const TELEMETRY_KEY = `cache:1:${USER_ID}:telemetry:${SITE_ID}`;

function restartOffline(platform) {
  return restartApp(platform, { connectivity: createFakeConnectivity(false) });
}

describe('cache', () => {
  it('draws the cached Dashboard before any reply', async () => {
    const { platform, server } = await renderApp();
    server.routes = new Proxy({}, { get: () => withholdReply });
    await restartApp(platform);
    expect(screen.getByText('53.4 V')).toBeOnTheScreen();
  });

  it('does not present a cached sample as live, however recent', async () => {
    const { platform, server } = await renderApp();
    server.routes[`GET /sites/${SITE_ID}/telemetry`] = withholdReply;
    await restartApp(platform);
    expect(screen.getByText('Updating · cached at 13:20')).toBeOnTheScreen();
  });

  it('adds the date to a sample of an earlier day', async () => {
    const { platform } = await renderApp();
    jest.setSystemTime(START_TIME_MS + DAY_MS);
    await restartOffline(platform);
    expect(screen.getByText('No connection · cached at 13:20, 12 Jan')).toBeOnTheScreen();
  });

  it('opens an entry of format version 1', async () => {
    const { platform } = await renderApp();
    platform.cacheStorage.items[TELEMETRY_KEY] =
      '{"data":{"ts":"2027-01-12T10:47:00.000Z","online":true,"socPct":72},"fetchedAtMs":1799750820000}';
    await restartOffline(platform);
    expect(screen.getByText('72%')).toBeOnTheScreen();
  });

  it.each([
    ['truncated JSON', '{"data":{"socP'],
    ['null', 'null'],
    ['a wrong shape', '{"data":{"socPct":"full"},"fetchedAtMs":1}'],
  ])('discards an entry that holds %s', async (_title, text) => {
    const { platform } = await renderApp();
    platform.cacheStorage.items[TELEMETRY_KEY] = text;
    await restartOffline(platform);
    expect(platform.cacheStorage.items[TELEMETRY_KEY]).toBeUndefined();
  });

  it('ignores the entries of another user', async () => {
    const { platform } = await renderApp();
    const { items } = platform.cacheStorage;
    items[TELEMETRY_KEY.replace(USER_ID, 'user-2')] = items[TELEMETRY_KEY];
    delete items[TELEMETRY_KEY];
    await restartOffline(platform);
    expect(screen.queryByText('53.4 V')).toBeNull();
  });

  it('writes only the telemetry entry on a poll', async () => {
    const { platform } = await renderApp();
    const setItem = jest.spyOn(platform.cacheStorage, 'setItem');
    await advanceTime(10 * SECOND_MS);
    expect(setItem.mock.calls.map(([key]) => key)).toEqual([TELEMETRY_KEY]);
  });

  it('is erased at sign-out', async () => {
    const { platform, store } = await renderApp();
    act(() => {
      store.dispatch(signOut());
    });
    await flushUpdates();
    expect(
      Object.keys(platform.cacheStorage.items).filter(key => key.startsWith('cache:')),
    ).toEqual([]);
  });
});
