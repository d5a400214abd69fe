import { HOUR_MS, SECOND_MS } from '@komora/domain/time';
import { act, screen } from '@testing-library/react-native';
import { siteOutagesResource } from '../../src/store/resources/outageResources';
import { buildTelemetry, SITE_ID } from '../support/builders';
import { replyWithError, withholdReply } from '../support/createMockServer';
import { advanceTime, flushUpdates, renderApp } from '../support/renderApp';

const TELEMETRY_ROUTE = `GET /sites/${SITE_ID}/telemetry`;
const OUTAGES = { region: null, days: [], windows: [], markedWindows: [] };

async function failAfterOneSecond() {
  await new Promise(resolve => setTimeout(resolve, SECOND_MS));
  replyWithError(504)();
}

describe('useResourcePolling', () => {
  it('replaces a request that was suspended with the app', async () => {
    const { platform, server } = await renderApp();
    server.routes[TELEMETRY_ROUTE] = withholdReply;
    await advanceTime(10 * SECOND_MS);
    act(() => platform.appState.setState('background'));
    await advanceTime(HOUR_MS);
    server.routes[TELEMETRY_ROUTE] = () => buildTelemetry({ socPct: 61 });

    act(() => platform.appState.setState('active'));
    await flushUpdates();

    expect(screen.getByText('61%')).toBeOnTheScreen();
  });

  it('retries a request that was lost while others got replies', async () => {
    const handleOutages = jest.fn(() => OUTAGES).mockImplementationOnce(failAfterOneSecond);
    const { store } = await renderApp({
      routes: { [`GET /sites/${SITE_ID}/outages`]: handleOutages },
    });

    await advanceTime(SECOND_MS);
    await flushUpdates();

    expect(siteOutagesResource.selectData(store.getState(), SITE_ID)).toEqual(OUTAGES);
  });
});
