import { SECOND_MS } from '@komora/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildSite, buildTelemetry, SITE_ID } from '../support/builders';
import { replyWithError } from '../support/createMockServer';
import {
  advanceTime,
  flushUpdates,
  pressByRole,
  renderApp,
  restartApp,
} from '../support/renderApp';

const HOME_TELEMETRY_ROUTE = `GET /sites/${SITE_ID}/telemetry`;
const BAKERY = buildSite({ id: 'site-2', name: 'Bakery' });

function renderWithSites(furtherSites = []) {
  return renderApp({
    routes: {
      'GET /sites': [buildSite(), BAKERY, ...furtherSites],
      'GET /sites/site-2/telemetry': () => buildTelemetry({ siteId: BAKERY.id, socPct: 33 }),
      'GET /site-summaries': [
        { siteId: BAKERY.id, socPct: 33, online: true, gridOnline: false, openAlarmCount: 2 },
      ],
    },
  });
}

async function switchToBakery() {
  await pressByRole('button', /Home/);
  await pressByRole('radio', /Bakery/);
}

describe('an account without sites', () => {
  it('says that no battery system is connected', async () => {
    await renderApp({ routes: { 'GET /sites': [] } });
    expect(screen.getByText('No battery system connected')).toBeOnTheScreen();
  });

  it('opens the Dashboard when Retry finds a site', async () => {
    const { server } = await renderApp({ routes: { 'GET /sites': [] } });
    server.routes['GET /sites'] = [buildSite()];
    await pressByRole('button', 'Retry');
    expect(screen.getByText('50%')).toBeOnTheScreen();
  });
});

describe('site switcher', () => {
  it('is absent with one site', async () => {
    await renderApp();
    expect(screen.queryByRole('button', { name: /Home/ })).toBeNull();
  });

  it('shows status, open alarms and charge of a site', async () => {
    await renderWithSites();
    await pressByRole('button', /Home/);
    expect(screen.getByRole('radio', { name: /Bakery/ })).toHaveTextContent(
      /grid off.*2 alerts.*33/,
    );
  });

  it('finds a site whatever the letter case, spaces and apostrophe', async () => {
    const names = ['Кав’ярня', 'Office 1', 'Office 2', 'Office 3', 'Office 4'];
    await renderWithSites(names.map(name => buildSite({ id: name, name })));
    await pressByRole('button', /Home/);
    fireEvent.changeText(screen.getByPlaceholderText('Search by name'), " КАВ'ЯР ");
    await flushUpdates();
    expect(screen.getByRole('radio')).toHaveTextContent(/Кав’ярня/);
  });

  it('never shows a late reply under another site', async () => {
    const { server } = await renderWithSites();
    let sendLateReply;
    server.routes[HOME_TELEMETRY_ROUTE] = () => new Promise(resolve => (sendLateReply = resolve));
    await advanceTime(10 * SECOND_MS);
    await switchToBakery();
    sendLateReply(buildTelemetry({ socPct: 99 }));
    await flushUpdates();
    expect(screen.getByText('33%')).toBeOnTheScreen();
  });

  it('remembers the choice across a restart', async () => {
    const { platform } = await renderWithSites();
    await switchToBakery();
    await restartApp(platform);
    expect(screen.getByText('Bakery')).toBeOnTheScreen();
  });

  it('moves to the remaining site after access is removed', async () => {
    const { server } = await renderWithSites();
    Object.assign(server.routes, {
      'GET /sites': [BAKERY],
      [HOME_TELEMETRY_ROUTE]: replyWithError(404),
    });
    await advanceTime(10 * SECOND_MS);
    await flushUpdates();
    expect(screen.getByText('Bakery')).toBeOnTheScreen();
  });
});
