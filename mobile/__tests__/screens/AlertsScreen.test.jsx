import { createFakeLocalNotifications } from '@komora/dev/fakes/createFakeLocalNotifications';
import { SECOND_MS } from '@komora/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAlarm, buildFanWarning } from '../support/alarmBuilders';
import { buildSite } from '../support/builders';
import { replyWithError } from '../support/createMockServer';
import { renderAlerts } from '../support/renderAlerts';
import { advanceTime, flushUpdates, pressByRole } from '../support/renderApp';

async function openAlerts(options) {
  const app = await renderAlerts(options);
  await pressByRole('tab', /Alerts/);
  return app;
}

async function openDetail(alarm, routes) {
  const app = await openAlerts({ alarms: [alarm], routes });
  await pressByRole('button', /Inverter fan/);
  return app;
}

describe('Alerts list', () => {
  it('says "All quiet" without alarms', async () => {
    await openAlerts();
    expect(screen.getByText('All quiet')).toBeOnTheScreen();
  });

  it("groups alarms by the site's calendar day", async () => {
    const instants = ['2027-01-11T22:01:00Z', '2027-01-11T21:59:00Z', '2027-01-11T08:00:00Z'];
    await openAlerts({ alarms: instants.map(ts => buildFanWarning({ ts })) });

    const headings = screen.getAllByText(/^(Today|Yesterday)$/);
    expect(headings.map(heading => heading.props.children)).toEqual(['Today', 'Yesterday']);
  });

  it('names the site when the account has several', async () => {
    const sites = [buildSite(), buildSite({ id: 'site-2' })];
    await openAlerts({ alarms: [buildFanWarning()], routes: { 'GET /sites': sites } });

    expect(screen.getByText(/^Home\sWarning · PCS/)).toBeOnTheScreen();
  });

  it('filters by type', async () => {
    await openAlerts({ alarms: [buildAlarm(), buildFanWarning()] });

    await pressByRole('radio', 'Inverter');

    expect(screen.getByText('Inverter fan has stopped')).toBeOnTheScreen();
    expect(screen.queryByText('Battery fault')).not.toBeOnTheScreen();
  });

  it('filters the cached list while offline', async () => {
    const { platform } = await openAlerts({ alarms: [buildAlarm(), buildFanWarning()] });
    act(() => platform.connectivity.setConnected(false));

    await pressByRole('radio', 'Inverter');

    expect(screen.getByText('Inverter fan has stopped')).toBeOnTheScreen();
    expect(screen.getByText('No connection · cached at 13:20')).toBeOnTheScreen();
  });

  it('acknowledges all alarms up to the newest listed one', async () => {
    const alarm = buildFanWarning();
    const route = 'POST /alarm-acknowledgements';
    const { server } = await openAlerts({ alarms: [alarm], routes: { [route]: {} } });

    await pressByRole('button', 'Acknowledge all');
    await pressByRole('button', 'Acknowledge');

    expect(server.listRequests(route)[0].body).toEqual({ until: alarm.ts });
  });
});

describe('Alerts paging', () => {
  async function scrollToEnd(getOlderPage) {
    const newestPage = { items: [buildFanWarning()], nextCursor: 'older' };
    const app = await openAlerts({
      routes: { 'GET /alarms': ({ params }) => (params.cursor ? getOlderPage() : newestPage) },
    });
    fireEvent(screen.getByTestId('alarm-list'), 'endReached');
    await flushUpdates();
    return { ...app, newestPage };
  }

  it('keeps older pages when a new alarm arrives', async () => {
    const { newestPage } = await scrollToEnd(() => ({ items: [buildAlarm()], nextCursor: null }));

    newestPage.items.unshift(buildFanWarning());
    await advanceTime(30 * SECOND_MS);

    expect(screen.getByText('3 alerts')).toBeOnTheScreen();
  });

  it('loads the older page with Retry after a failure', async () => {
    const getOlderPage = jest.fn(replyWithError(500));
    await scrollToEnd(getOlderPage);
    getOlderPage.mockImplementation(() => ({ items: [buildAlarm()], nextCursor: null }));

    await pressByRole('button', 'Retry');

    expect(screen.getByText('Battery fault')).toBeOnTheScreen();
  });
});

describe('Alert detail', () => {
  it('shows who acknowledged the alarm and when', async () => {
    await openDetail(buildFanWarning());

    await pressByRole('button', 'Acknowledge');

    expect(screen.getByText('Owner · today, 13:20')).toBeOnTheScreen();
  });

  it('reports a failed acknowledgement', async () => {
    const alarm = buildFanWarning();
    await openDetail(alarm, { [`POST /alarms/${alarm.id}/ack`]: replyWithError(500) });

    await pressByRole('button', 'Acknowledge');

    expect(screen.getByText('Could not acknowledge')).toBeOnTheScreen();
  });

  it('has no Acknowledge button for a viewer', async () => {
    await openDetail(buildFanWarning({ canAcknowledge: false }));

    expect(screen.getByText(/Only the owner or an operator/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).not.toBeOnTheScreen();
  });

  it('opens offline from the list, with Acknowledge disabled', async () => {
    const { platform } = await openAlerts({ alarms: [buildFanWarning()] });
    act(() => platform.connectivity.setConnected(false));

    await pressByRole('button', /Inverter fan/);

    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
  });

  it('explains an alarm that the server no longer returns', async () => {
    const alarm = buildFanWarning();
    await openDetail(alarm, { [`GET /alarms/${alarm.id}`]: replyWithError(404) });

    expect(screen.getByText('This alert is not available')).toBeOnTheScreen();
  });
});

describe('Dashboard and tab bar', () => {
  it('counts open alarms on the tab badge', async () => {
    await renderAlerts({
      alarms: [buildAlarm(), buildFanWarning(), buildAlarm({ severity: 'info' })],
    });

    expect(screen.getByLabelText('2 need attention')).toBeOnTheScreen();
  });

  it('shows an active critical alarm until it ends', async () => {
    const alarm = buildAlarm();
    await renderAlerts({ alarms: [alarm] });
    expect(screen.getByText('Battery fault')).toBeOnTheScreen();

    alarm.clearedAt = new Date().toISOString();
    await advanceTime(10 * SECOND_MS);

    expect(screen.queryByText('Battery fault')).not.toBeOnTheScreen();
  });

  it("does not show another site's critical alarm", async () => {
    await renderAlerts({ alarms: [buildAlarm({ siteId: 'site-2' })] });

    expect(screen.queryByText('Battery fault')).not.toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  async function openWithPermission(options) {
    const localNotifications = createFakeLocalNotifications({ clock: Date, ...options });
    return (await openAlerts({ platform: { localNotifications } })).platform;
  }

  it('is not requested before the user asks for it', async () => {
    const { localNotifications } = await openWithPermission({ permission: 'undetermined' });
    expect(await localNotifications.getPermission()).toBe('undetermined');

    await pressByRole('button', 'Turn on');

    expect(await localNotifications.getPermission()).toBe('granted');
  });

  it('links to system settings after a refusal', async () => {
    const { localNotifications } = await openWithPermission({
      permission: 'undetermined',
      permissionAnswer: 'denied',
    });
    await pressByRole('button', 'Turn on');

    await pressByRole('button', 'Settings');

    expect(localNotifications.openedSettings).toEqual(['notifications']);
  });

  it('removes the banner on return from system settings once granted', async () => {
    const { appState, localNotifications } = await openWithPermission({ permission: 'denied' });
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    act(() => appState.setState('background'));
    localNotifications.setPermission('granted');
    act(() => appState.setState('active'));
    await flushUpdates();

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});
