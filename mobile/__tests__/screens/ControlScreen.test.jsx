import { MINUTE_MS, SECOND_MS, toIsoString } from '@komora/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SITE_ID, START_TIME_MS, USER_ID } from '../support/builders';
import { replyWithError } from '../support/createMockServer';
import { advanceTime, flushUpdates, pressByRole } from '../support/renderApp';
import { renderControl, selectBackupReserve } from '../support/renderControl';

const HISTORY_ROUTE = `GET /sites/${SITE_ID}/commands`;

const MANUAL_CHARGE = {
  type: 'charge',
  origin: 'manual',
  powerKW: 3,
  priorMode: 'arbitrage',
  suspendedReason: null,
  startedAt: toIsoString(START_TIME_MS - 6 * MINUTE_MS),
  endsAt: toIsoString(START_TIME_MS + 24 * MINUTE_MS),
};

function incrementSlider(label, stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    fireEvent(screen.getByRole('adjustable', { name: label }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
}

describe('manual control', () => {
  it('says why it is disabled while readings are delayed', async () => {
    await renderControl({ telemetry: { ts: toIsoString(START_TIME_MS - 3 * MINUTE_MS) } });
    expect(screen.getByText('Control resumes with fresh readings.')).toBeOnTheScreen();
  });

  it('sends nothing before the confirmation', async () => {
    const { listSentCommands } = await renderControl();
    await pressByRole('button', /Charge for 30/);
    expect(listSentCommands()).toEqual([]);
  });

  it('sends the chosen power and duration', async () => {
    const { listSentCommands } = await renderControl();
    incrementSlider('Power', 2);
    incrementSlider('Duration', 1);
    await pressByRole('button', /Charge for 45/);
    await pressByRole('button', 'Start charging');
    expect(listSentCommands()).toMatchObject([{ type: 'charge', powerKW: 3.2, durationMin: 45 }]);
  });

  it('refuses a charge at the maximum and says why', async () => {
    await renderControl({ telemetry: { socPct: 90 } });
    expect(screen.getByRole('button', { name: /Charge for/ })).toBeDisabled();
    expect(screen.getByText('Charge is at the maximum')).toBeOnTheScreen();
  });

  it('names the temperature that blocks a charge', async () => {
    await renderControl({ telemetry: { tempC: -2.5 } });
    expect(
      screen.getByText('The battery is too cold (−2.5 °C). It must warm to 3 °C'),
    ).toBeOnTheScreen();
  });

  it('says "up to" for a discharge without export permission', async () => {
    await renderControl();
    await pressByRole('radio', 'Discharge');
    expect(screen.getByRole('adjustable', { name: 'Power' })).toHaveAccessibilityValue({
      text: /up to 3.0/,
    });
  });
});

describe('running action', () => {
  const telemetry = { mode: 'manual', powerKW: 3, runningAction: MANUAL_CHARGE };

  it('counts down to the prior mode', async () => {
    await renderControl({ telemetry });
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('23 min left, then Arbitrage')).toBeOnTheScreen();
  });

  it('stops by requesting the prior mode', async () => {
    const { listSentCommands } = await renderControl({ telemetry });
    await pressByRole('button', 'Stop');
    expect(listSentCommands()).toMatchObject([{ type: 'setMode', mode: 'arbitrage' }]);
  });

  it('shows measured beside requested power when they differ', async () => {
    await renderControl({ telemetry: { ...telemetry, powerKW: 1.2 } });
    expect(screen.getByText('Charging at 1.2 kW')).toBeOnTheScreen();
    expect(screen.getByText('Charge requested: 3.0 kW')).toBeOnTheScreen();
  });

  it('does not speak of preparing for an outage during one', async () => {
    const runningAction = {
      ...MANUAL_CHARGE,
      origin: 'outagePrecharge',
      suspendedReason: 'GRID_OFFLINE',
    };
    await renderControl({ telemetry: { gridOnline: false, runningAction } });
    expect(screen.queryByText(/Preparing for an outage/)).toBeNull();
  });

  it('explains a suspension', async () => {
    await renderControl({
      telemetry: { runningAction: { ...MANUAL_CHARGE, suspendedReason: 'GRID_UNSTABLE' } },
    });
    expect(screen.getByText('Waiting two minutes for the grid to settle')).toBeOnTheScreen();
  });
});

describe('SOC limits', () => {
  it('sends changed limits', async () => {
    const { listSentCommands } = await renderControl();
    incrementSlider('Minimum', 2);
    await pressByRole('button', 'Save limits');
    expect(listSentCommands()).toMatchObject([{ type: 'setLimits', socMin: 22, socMax: 90 }]);
  });

  it('keeps an unsaved change across a telemetry poll', async () => {
    await renderControl();
    incrementSlider('Minimum', 2);
    await advanceTime(10 * SECOND_MS);
    expect(screen.getByRole('adjustable', { name: 'Minimum' })).toHaveAccessibilityValue({
      text: /22/,
    });
  });
});

describe('control availability', () => {
  it.each([
    ['a viewer', { site: { role: 'viewer' } }, 'View only'],
    ['a read-only gateway', { telemetry: { controlState: 'monitoringOnly' } }, 'Monitoring only'],
  ])('replaces the actions with an explanation for %s', async (_title, options, expectedText) => {
    await renderControl(options);
    expect(screen.queryByText('Manual control')).toBeNull();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('hides the actions after a 403', async () => {
    await renderControl({ reply: replyWithError(403) });
    await selectBackupReserve();
    expect(screen.queryByText('Manual control')).toBeNull();
  });

  it('queues nothing while offline', async () => {
    const { platform, listSentCommands } = await renderControl();
    act(() => platform.connectivity.setConnected(false));
    await selectBackupReserve();
    act(() => platform.connectivity.setConnected(true));
    await flushUpdates();
    expect(listSentCommands()).toEqual([]);
  });
});

describe('command history', () => {
  function buildCommand(overrides) {
    return {
      id: 'command-1',
      type: 'idle',
      durationMin: 30,
      status: 'confirmed',
      createdAt: '2027-01-11T16:02:00Z',
      createdBy: { id: USER_ID, name: 'Owner' },
      ...overrides,
    };
  }

  function renderHistory(command) {
    return renderControl({
      routes: { [HISTORY_ROUTE]: { items: [buildCommand(command)], nextCursor: null } },
    });
  }

  it('names the sender and the time', async () => {
    await renderHistory({ createdBy: { id: 'user-2', name: 'Operator' } });
    expect(screen.getByText('Operator · yesterday, 18:02')).toBeOnTheScreen();
  });

  it('marks a late confirmation', async () => {
    await renderHistory({ confirmedLate: true });
    expect(screen.getByText('Confirmed late')).toBeOnTheScreen();
  });

  it('appends the next page', async () => {
    const firstPage = {
      items: ['a', 'b', 'c', 'd'].map(id => buildCommand({ id })),
      nextCursor: 'd',
    };
    const secondPage = { items: [buildCommand({ id: 'e' })], nextCursor: null };
    await renderControl({
      routes: { [HISTORY_ROUTE]: ({ params }) => (params.cursor ? secondPage : firstPage) },
    });
    await pressByRole('button', 'See all');
    await pressByRole('button', 'Show earlier commands');
    expect(screen.getAllByText('Idle, 30 min')).toHaveLength(5);
  });
});
