import { SECOND_MS, toIsoString } from '@komora/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSite, SITE_ID } from '../support/builders';
import { replyWithError } from '../support/createMockServer';
import { buildDays, buildWindow, ODESA_REGION, toKyivMs } from '../support/outageBuilders';
import { advanceTime, pressByRole } from '../support/renderApp';
import { OUTAGES_ROUTE, renderWithOutages } from '../support/renderOutages';

const SETTINGS_ROUTE = `PATCH /sites/${SITE_ID}/outage-settings`;
const WINDOWS_PATH = `/sites/${SITE_ID}/outage-windows`;
const NOT_CONNECTED = { region: ODESA_REGION, group: null, fetchedAt: null, days: [], windows: [] };

async function openOutages(options) {
  const app = await renderWithOutages(options);
  await pressByRole('tab', 'Outages');
  return app;
}

function getPrechargeSwitch() {
  return screen.getByRole('switch', { name: /Charge before outages/ });
}

describe('Outages tab', () => {
  it('refreshes the schedule each time it opens', async () => {
    const { server } = await openOutages();
    await pressByRole('tab', 'Alerts');
    await advanceTime(10 * SECOND_MS);
    server.requests.length = 0;

    await pressByRole('tab', 'Outages');

    expect(server.listRequests(OUTAGES_ROUTE)).toHaveLength(1);
  });

  it.each([
    ['Home · YASNO · updated 13:05', {}],
    ['3 h 30 min without power', {}],
    ['In 2 h 40 min', {}],
    ['Schedule not published yet', {}],
    ['No outages planned', { days: buildDays('noOutages'), windows: [] }],
    ['Emergency outages', { days: buildDays('emergency'), windows: [] }],
    ['Official schedule not connected', NOT_CONNECTED],
    ['Choose your region and group', { ...NOT_CONNECTED, region: null }],
    ['This schedule is over 6 hours old', { fetchedAt: toIsoString(toKyivMs('07:00')) }],
    ['The list of groups has changed', { groupNeedsConfirmation: true }],
  ])('shows "%s"', async (expectedText, outages) => {
    await openOutages({ outages });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('saves a group that was found by search', async () => {
    const routes = { [SETTINGS_ROUTE]: ({ body }) => buildSite(body) };
    const { server } = await openOutages({ routes });
    await pressByRole('button', /Change region or group/);
    await pressByRole('button', /3 groups/);
    fireEvent.changeText(screen.getByPlaceholderText('Group number'), '31');
    await pressByRole('radio', '31.1');
    await pressByRole('button', 'Save group 31.1');
    expect(server.listRequests(SETTINGS_ROUTE)).toMatchObject([
      { body: { regionId: 'kyiv', outageGroup: '31.1' } },
    ]);
  });

  it('turns on charging before outages', async () => {
    await openOutages({ routes: { [SETTINGS_ROUTE]: ({ body }) => buildSite(body) } });
    await pressByRole('switch', /Charge before outages/);
    expect(getPrechargeSwitch()).toBeChecked();
  });

  it('reverts the switch when saving fails', async () => {
    await openOutages({ routes: { [SETTINGS_ROUTE]: replyWithError(500) } });
    await pressByRole('switch', /Charge before outages/);
    expect(getPrechargeSwitch()).not.toBeChecked();
  });

  it('disables the switch offline', async () => {
    const { platform } = await openOutages();
    act(() => platform.connectivity.setConnected(false));
    expect(getPrechargeSwitch()).toBeDisabled();
  });

  it('offers a viewer no way to change the site', async () => {
    await openOutages({ site: { role: 'viewer' }, outages: NOT_CONNECTED });
    expect(screen.queryByRole('switch')).toBeNull();
    expect(screen.queryByRole('button', { name: /Mark an outage|Odesa/ })).toBeNull();
  });
});

describe('marked windows', () => {
  const { start, end } = buildWindow('14:00', '17:00');
  const outages = { ...NOT_CONNECTED, markedWindows: [{ id: 'window-1', start, end }] };

  it('sends the chosen day and times as instants of the site', async () => {
    const { server } = await openOutages({ outages: NOT_CONNECTED });
    await pressByRole('button', 'Mark an outage');
    await pressByRole('radio', 'Tomorrow');
    await pressByRole('button', 'Save outage');
    expect(server.listRequests(`POST ${WINDOWS_PATH}`)).toMatchObject([
      { body: { start: '2027-01-13T12:00:00.000Z', end: '2027-01-13T15:00:00.000Z' } },
    ]);
  });

  it('keeps the duration when the start moves past the end', async () => {
    await openOutages({ outages: NOT_CONNECTED });
    await pressByRole('button', 'Mark an outage');
    await pressByRole('button', /^Starts/);
    await pressByRole('radio', '18');
    expect(screen.getByRole('button', { name: 'Ends 21:00' })).toBeOnTheScreen();
  });

  it('explains an overlap', async () => {
    await openOutages({ outages });
    await pressByRole('button', 'Mark an outage');
    expect(screen.getByText(/overlaps an outage/)).toBeOnTheScreen();
  });

  it('removes a window', async () => {
    const { server } = await openOutages({ outages });
    await pressByRole('button', 'Remove 14:00–\u206017:00');
    expect(server.listRequests(`DELETE ${WINDOWS_PATH}/window-1`)).toHaveLength(1);
  });
});

describe('battery and outages', () => {
  it('warns on the Outages tab that the grid is off outside the schedule', async () => {
    await openOutages({ telemetry: { gridOnline: false } });
    expect(screen.getByText('Unscheduled outage')).toBeOnTheScreen();
  });

  it.each([
    [50, 'About 4 h of backup'],
    [80, 'Your battery will last'],
    [48, 'Your battery will only just last'],
    [30, 'Battery short by about 1 h 30 min'],
  ])('at %s percent the Dashboard says "%s"', async (socPct, expectedText) => {
    await renderWithOutages({ telemetry: { socPct } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says when there is too little data for a backup time', async () => {
    const routes = { [`GET /sites/${SITE_ID}/load-profile`]: { loadProfileKW: null } };
    await renderWithOutages({ routes });
    expect(screen.getByText('Not enough data for backup time yet')).toBeOnTheScreen();
  });

  it('gives the start time instead of a verdict while the system is offline', async () => {
    await renderWithOutages({ telemetry: { online: false } });
    expect(screen.getByText('Starts in 2 h 40 min')).toBeOnTheScreen();
  });

  it('warns before a discharge that leaves the next outage uncovered', async () => {
    await renderWithOutages({ site: { exportAllowed: true } });
    await pressByRole('tab', 'Control');
    await pressByRole('radio', 'Discharge');
    await pressByRole('button', /^Discharge for/);
    expect(screen.getByText(/Power is off today, 16:00–\u206019:30/)).toBeOnTheScreen();
  });
});
