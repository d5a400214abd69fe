import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSite } from '../support/builders';
import { replyWithError } from '../support/createMockServer';
import { flushUpdates, pressByRole } from '../support/renderApp';
import {
  buildSlot,
  getHourInstant,
  openSchedule,
  renderWithSchedule,
  SITE_PATH,
} from '../support/schedule';

const POST_ROUTE = `POST ${SITE_PATH}/slots`;
const COMMAND_ROUTE = `POST ${SITE_PATH}/commands`;
const eveningSlot = buildSlot('discharge', 20, 22);
const runningAction = {
  type: 'charge',
  origin: 'userSlot',
  powerKW: 2,
  startedAt: getHourInstant(12),
  endsAt: getHourInstant(14),
  priorMode: null,
  suspendedReason: null,
};

describe('Dashboard and Control', () => {
  it('shows the price of the current hour', async () => {
    await renderWithSchedule();
    expect(screen.getByText('13.00 UAH/kWh')).toBeOnTheScreen();
  });

  it('shows a dash, not 0, for an unpublished price', async () => {
    await renderWithSchedule({ routes: { 'GET /prices': [] } });
    expect(screen.getByText('— UAH/kWh')).toBeOnTheScreen();
  });

  it('shows the next slot', async () => {
    await renderWithSchedule({ slots: [eveningSlot] });
    expect(screen.getByText('Next: discharge 20:00–\u206022:00')).toBeOnTheScreen();
  });

  it.each([
    ['Now', 'runs', { runningAction }],
    [
      'On hold',
      'is suspended',
      { runningAction: { ...runningAction, suspendedReason: 'GRID_OFFLINE' } },
    ],
    [
      'On hold',
      'is overridden',
      { runningAction: { ...runningAction, origin: 'outagePrecharge' } },
    ],
    ['Planned', 'is on an offline site', { online: false }],
  ])('says "%s" of a started slot that %s', async (expectedPrefix, _situation, telemetry) => {
    await renderWithSchedule({
      slots: [buildSlot('charge', 12, 14, { status: 'running' })],
      telemetry,
    });
    expect(screen.getByText(`${expectedPrefix}: charge 12:00–\u206014:00`)).toBeOnTheScreen();
  });

  it('shows the cost of a manual charge in its confirmation', async () => {
    await renderWithSchedule({ telemetry: { socPct: 85.25 } });
    await pressByRole('tab', 'Control');
    await pressByRole('button', /Charge for 30/);
    expect(screen.getByText('about 6.50 UAH')).toBeOnTheScreen();
  });
});

describe('Schedule & prices', () => {
  it("shows the day's saving from measured and planned energy", async () => {
    const finishedSlot = buildSlot('charge', 2, 4, { status: 'done', energyKWh: 2 });
    await openSchedule({ slots: [finishedSlot, eveningSlot] });
    expect(screen.getByText('+77.00 UAH')).toBeOnTheScreen();
  });

  it('lets a screen reader step through the hours', async () => {
    await openSchedule();
    fireEvent(screen.getByLabelText(/Hourly prices/), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(screen.getByText('14.00 UAH/kWh')).toBeOnTheScreen();
  });

  it('says that there is no plan for today', async () => {
    await openSchedule();
    expect(screen.getByText('No automation plan for today')).toBeOnTheScreen();
  });

  it("says that tomorrow's prices are not published", async () => {
    await openSchedule();
    await pressByRole('radio', 'Tomorrow');
    expect(screen.getByText('Prices are not published yet')).toBeOnTheScreen();
  });

  it('says in the list why a slot was skipped', async () => {
    const result = { status: 'skipped', message: 'GRID_OFFLINE' };
    await openSchedule({ slots: [buildSlot('charge', 2, 4, result)] });
    expect(screen.getByText(/The grid was off/)).toBeOnTheScreen();
  });

  it('lists a slot that an outage has suspended as on hold', async () => {
    await openSchedule({
      slots: [buildSlot('charge', 12, 14, { status: 'running' })],
      telemetry: { runningAction: { ...runningAction, suspendedReason: 'GRID_OFFLINE' } },
    });
    expect(screen.getByText('On hold')).toBeOnTheScreen();
  });

  it('hides Add slot from a viewer', async () => {
    await openSchedule({ site: { role: 'viewer' } });
    expect(screen.queryByRole('button', { name: 'Add slot' })).toBeNull();
  });

  it('disables Add slot offline', async () => {
    const { platform } = await openSchedule();
    act(() => platform.connectivity.setConnected(false));
    expect(screen.getByRole('button', { name: 'Add slot' })).toBeDisabled();
  });

  it('disables Add slot outside Arbitrage mode', async () => {
    await openSchedule({ telemetry: { mode: 'selfConsumption' } });
    expect(screen.getByRole('button', { name: 'Add slot' })).toBeDisabled();
  });

  it('switches to Arbitrage mode in one tap', async () => {
    const { server } = await openSchedule({ telemetry: { mode: 'selfConsumption' } });
    await pressByRole('button', 'Switch');
    expect(server.listRequests(COMMAND_ROUTE)[0].body).toMatchObject({
      type: 'setMode',
      mode: 'arbitrage',
    });
  });

  it('says why the switch to Arbitrage mode was refused', async () => {
    const routes = { [COMMAND_ROUTE]: replyWithError(409, 'COMMAND_PENDING') };
    await openSchedule({ telemetry: { mode: 'selfConsumption' }, routes });
    await pressByRole('button', 'Switch');
    expect(screen.getByText(/Another command is still waiting/)).toBeOnTheScreen();
  });

  it('stays on the current screen when a tariff is saved after the user has left', async () => {
    let sendReply;
    const routes = {
      [`PATCH ${SITE_PATH}/plan-settings`]: () => new Promise(resolve => (sendReply = resolve)),
    };
    await openSchedule({ routes, slots: [eveningSlot] });
    await pressByRole('button', /Electricity tariff/);
    await pressByRole('radio', /Two-zone tariff/);
    await pressByRole('button', 'Back');
    await pressByRole('button', /20:00/);
    sendReply(buildSite({ priceZone: 'twoZone' }));
    await flushUpdates();
    expect(screen.getByRole('button', { name: 'Edit slot' })).toBeOnTheScreen();
  });

  it('loads the prices of a newly picked tariff', async () => {
    const routes = { [`PATCH ${SITE_PATH}/plan-settings`]: ({ body }) => buildSite(body) };
    const { server } = await openSchedule({ routes });
    await pressByRole('button', /Electricity tariff/);
    await pressByRole('radio', /Two-zone tariff/);
    expect(server.listRequests('GET /prices').pop().params).toEqual({ zone: 'twoZone' });
  });
});

describe('Slot sheet', () => {
  it('posts the chosen action and time', async () => {
    const { server } = await openSchedule({ routes: { [POST_ROUTE]: {} } });
    await pressByRole('button', 'Add slot');
    await pressByRole('radio', 'Discharge');
    await pressByRole('button', /^Starts/);
    await pressByRole('radio', '18');
    await pressByRole('button', 'Save slot');
    expect(server.listRequests(POST_ROUTE).map(({ body }) => body)).toEqual([
      { start: getHourInstant(18), end: getHourInstant(20), action: 'discharge', powerKW: 2 },
    ]);
  });

  it.each([
    [/^Starts/, '21', 'Overlaps your 20:00–\u206022:00 discharge'],
    [/^Starts/, '09', 'That time has already passed'],
    [/^Ends/, '19', 'A slot lasts 15 to 240 minutes'],
  ])('explains why %s at hour %s is refused', async (fieldName, hour, expectedText) => {
    await openSchedule({ slots: [eveningSlot] });
    await pressByRole('button', 'Add slot');
    await pressByRole('button', fieldName);
    await pressByRole('radio', hour);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows an overlap that only the server knows of', async () => {
    const refusal = replyWithError(409, 'SLOT_OVERLAP', buildSlot('charge', 15, 17));
    await openSchedule({ routes: { [POST_ROUTE]: refusal } });
    await pressByRole('button', 'Add slot');
    await pressByRole('button', 'Save slot');
    expect(screen.getByText('Overlaps your 15:00–\u206017:00 charge')).toBeOnTheScreen();
  });

  it('stays open with the reason when saving fails', async () => {
    await openSchedule({ routes: { [POST_ROUTE]: replyWithError(500) } });
    await pressByRole('button', 'Add slot');
    await pressByRole('button', 'Save slot');
    expect(screen.getByText('The change was not saved')).toBeOnTheScreen();
  });
});

describe('Slot detail', () => {
  it('sends an edit for that slot', async () => {
    const route = `PATCH ${SITE_PATH}/slots/${eveningSlot.id}`;
    const { server } = await openSchedule({ slots: [eveningSlot], routes: { [route]: {} } });
    await pressByRole('button', /20:00–\u206022:00/);
    await pressByRole('button', 'Edit slot');
    await pressByRole('radio', 'Idle');
    await pressByRole('button', 'Save slot');
    expect(server.listRequests(route)[0].body).toMatchObject({
      action: 'idle',
      start: eveningSlot.start,
    });
  });

  it('deletes the slot after a confirmation', async () => {
    const slots = [eveningSlot];
    const routes = { [`DELETE ${SITE_PATH}/slots/${eveningSlot.id}`]: () => slots.pop() };
    await openSchedule({ slots, routes });
    await pressByRole('button', /20:00–\u206022:00/);
    await pressByRole('button', 'Delete slot');
    await pressByRole('button', 'Delete');
    expect(screen.getByText('No automation plan for today')).toBeOnTheScreen();
  });

  it('offers no edit for a running slot', async () => {
    await openSchedule({ slots: [buildSlot('charge', 12, 14, { status: 'running' })] });
    await pressByRole('button', /12:00–\u206014:00/);
    expect(screen.queryByRole('button', { name: 'Edit slot' })).toBeNull();
  });
});
