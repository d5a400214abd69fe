import { createFakeConnectivity } from '@komora/dev/fakes/createFakeConnectivity';
import { fireEvent, screen } from '@testing-library/react-native';
import { SITE_ID } from '../support/builders';
import { buildHistory } from '../support/historyBuilders';
import { pressByRole, renderApp, restartApp } from '../support/renderApp';

const HISTORY_ROUTE = `GET /sites/${SITE_ID}/history`;

async function openTemperature({ telemetry, buckets } = {}) {
  const routes = { [HISTORY_ROUTE]: ({ params }) => buildHistory(params.range, buckets) };
  const app = await renderApp({ telemetry, routes });
  await pressByRole('button', /Battery temperature/);
  return app;
}

async function reopenOffline(platform) {
  await restartApp(platform, { connectivity: createFakeConnectivity(false) });
  await pressByRole('button', /Battery temperature/);
}

function getChart() {
  return screen.getByRole('adjustable', { name: /Temperature chart/ });
}

describe('Dashboard temperature card', () => {
  it.each([
    [27.4, /27\.4 °CNormal/],
    [-1.5, /−1\.5 °CToo cold/],
    [0, /0\.0 °CToo cold/],
    [null, /No reading$/],
  ])('shows tempC %s as %s', async (tempC, expectedText) => {
    await renderApp({ telemetry: { tempC } });
    const card = screen.getByRole('button', { name: /Battery temperature/ });
    expect(card).toHaveTextContent(expectedText);
  });

  it('shows the time of a stale reading in place of its status', async () => {
    await renderApp({ telemetry: { ts: '2027-01-12T11:17:00.000Z' } });
    const card = screen.getByRole('button', { name: /Battery temperature/ });
    expect(card).toHaveTextContent(/27\.4 °CAt 13:17$/);
  });
});

describe('Temperature screen', () => {
  it('shows the change over the last hour', async () => {
    await openTemperature({ telemetry: { tempC: 28.5 }, buckets: [{ tempC: 25 }] });
    expect(screen.getByText('+3.5 °C in the last hour')).toBeOnTheScreen();
  });

  it('forecasts when a falling temperature stops charging', async () => {
    await openTemperature({ telemetry: { tempC: 3 }, buckets: [{ tempC: 5 }] });
    expect(screen.getByText('May reach 0 °C in about 1 h 30 min')).toBeOnTheScreen();
  });

  it('warns about uneven cells', async () => {
    await openTemperature({ telemetry: { cellTempMinC: 22, cellTempMaxC: 31 } });
    expect(screen.getByText('Cells are heating unevenly')).toBeOnTheScreen();
  });

  it('leaves out the rows of sensors that the hardware lacks', async () => {
    await openTemperature({ telemetry: { cellTempMinC: null, cellTempMaxC: null } });
    expect(screen.getAllByText(/^(Warmest cell|Coolest cell|Difference|Inverter)$/)).toHaveLength(
      1,
    );
  });

  it('shows the charge power that the BMS allows', async () => {
    await openTemperature({ telemetry: { chargeLimitKW: 1.2 } });
    expect(screen.getByText('1.2 kW')).toBeOnTheScreen();
  });

  it('gives no advice on a cached reading', async () => {
    const { platform } = await openTemperature({ telemetry: { tempC: 42 } });
    await reopenOffline(platform);
    expect(screen.getByText(/This is the last known reading/)).toBeOnTheScreen();
  });
});

describe('Temperature chart', () => {
  it('summarises the selected range for screen readers', async () => {
    await openTemperature({ buckets: [{ tempC: 25 }, { tempC: 27, tempMaxC: 47 }] });
    await pressByRole('radio', '30 d');
    expect(getChart()).toHaveAccessibilityValue({
      text: 'Last 30 days: Lowest 24.0 °C, Average 26.0 °C, Highest 47.0 °C',
    });
  });

  it('reads a gap as having no data', async () => {
    await openTemperature();
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(screen.getByText('Today, 13:15 · no data')).toBeOnTheScreen();
  });

  it('shows a cached range offline, with its time', async () => {
    const { platform } = await openTemperature();
    await reopenOffline(platform);
    expect(getChart()).toHaveAccessibilityValue({ text: /Cached at 13:20: Lowest 24.0 °C/ });
  });

  it('explains a range that is not cached while offline', async () => {
    const { platform } = await openTemperature();
    await reopenOffline(platform);
    await pressByRole('radio', '7 d');
    expect(screen.getByText(/Your phone has no internet/)).toBeOnTheScreen();
  });

  it('offers a retry for a malformed reply', async () => {
    await openTemperature({ buckets: [{ tempC: 'warm' }] });
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
