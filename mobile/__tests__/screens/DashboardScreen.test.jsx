import { MINUTE_MS, SECOND_MS, toIsoString } from '@komora/domain/time';
import { act, screen } from '@testing-library/react-native';
import { buildTelemetry, SITE_ID, START_TIME_MS } from '../support/builders';
import { replyWithError } from '../support/createMockServer';
import { advanceTime, flushUpdates, pressByRole, renderApp } from '../support/renderApp';

const TELEMETRY_ROUTE = `GET /sites/${SITE_ID}/telemetry`;

describe('Dashboard readings', () => {
  it.each([
    ['socPct', 21, '21%'],
    ['voltageV', 51.24, '51.2 V'],
    ['currentA', -14.09, '−14.1 A'],
    ['currentA', 56.2, '+56.2 A'],
    ['powerKW', 3, '+3.0 kW'],
    ['voltageV', null, '— V'],
  ])('shows %s %s as "%s"', async (fieldName, value, expectedText) => {
    await renderApp({ telemetry: { [fieldName]: value } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the start of an outage in the time zone of the site', async () => {
    await renderApp({ telemetry: { gridOnline: false, gridChangedAt: '2027-01-12T10:02:00Z' } });
    expect(screen.getByText('Online · grid off since 12:02')).toBeOnTheScreen();
  });

  it('opens Control from the gauge', async () => {
    await renderApp();
    await pressByRole('button', /Battery charge 50/);
    expect(screen.getByText('Manual control')).toBeOnTheScreen();
  });
});

describe('Dashboard polling', () => {
  it('shows a new sample after 10 s', async () => {
    const { server } = await renderApp();
    server.routes[TELEMETRY_ROUTE] = () => buildTelemetry({ socPct: 51 });
    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText('51%')).toBeOnTheScreen();
  });

  it('polls at once on resume', async () => {
    const { server, platform } = await renderApp();
    act(() => platform.appState.setState('background'));
    await advanceTime(MINUTE_MS);
    act(() => platform.appState.setState('active'));
    await flushUpdates();
    expect(server.listRequests(TELEMETRY_ROUTE)).toHaveLength(2);
  });
});

describe('Dashboard freshness', () => {
  it.each([
    [119, 'Online · grid on'],
    [121, 'Data delayed · cached at 13:17'],
    [301, 'System offline · cached at 13:14'],
  ])('labels a sample aged %i s "%s"', async (ageSeconds, expectedText) => {
    await renderApp({ telemetry: { ts: toIsoString(START_TIME_MS - ageSeconds * SECOND_MS) } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('marks the site offline when the server says so about a fresh sample', async () => {
    await renderApp({ telemetry: { online: false } });
    expect(screen.getByText('System offline')).toBeOnTheScreen();
  });

  it('judges age by server time when the phone clock is behind', async () => {
    const { server } = await renderApp();
    server.getNowMs = () => Date.now() + 3 * MINUTE_MS;
    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText(/Data delayed/)).toBeOnTheScreen();
  });

  it('tells an unreachable server from a phone without network', async () => {
    const { server } = await renderApp();
    server.routes[TELEMETRY_ROUTE] = replyWithError(503);
    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText('Server unreachable · cached at 13:20')).toBeOnTheScreen();
  });

  it('keeps the last sample when a reply is malformed', async () => {
    const { server } = await renderApp();
    server.routes[TELEMETRY_ROUTE] = '<html></html>';
    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('explains a site that has never reported', async () => {
    await renderApp({ telemetry: { ts: null, online: false, socPct: null, mode: null } });
    expect(screen.getByText(/once your installer connects the gateway/)).toBeOnTheScreen();
  });
});
