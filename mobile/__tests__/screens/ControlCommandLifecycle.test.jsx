import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { screen } from '@testing-library/react-native';
import { buildTelemetry, SITE_ID } from '../support/builders';
import { replyWithError, withholdReply } from '../support/createMockServer';
import { advanceTime, pressByRole } from '../support/renderApp';
import { renderControl, selectBackupReserve } from '../support/renderControl';

const TELEMETRY_ROUTE = `GET /sites/${SITE_ID}/telemetry`;

describe('command lifecycle', () => {
  it('sets expiresAt 20 s ahead in server time', async () => {
    const { server, listSentCommands } = await renderControl();
    server.getNowMs = () => Date.now() + MINUTE_MS;
    await advanceTime(10 * SECOND_MS);
    await selectBackupReserve();
    expect(listSentCommands()[0].expiresAt).toMatch(/^2027-01-12T11:21:30/);
  });

  it('disables further commands while one is pending', async () => {
    await renderControl();
    await selectBackupReserve();
    expect(screen.getByRole('button', { name: /Charge for/ })).toBeDisabled();
  });

  it('keeps the reported mode selected while a change is pending', async () => {
    await renderControl();
    await selectBackupReserve();
    expect(screen.getByRole('radio', { name: /Arbitrage/ })).toBeChecked();
  });

  it('keeps a pending command across a tab change', async () => {
    await renderControl();
    await selectBackupReserve();
    await pressByRole('tab', /Dashboard/);
    await pressByRole('tab', /Control/);
    expect(screen.getByText('Pending confirmation')).toBeOnTheScreen();
  });

  it('triggers a haptic on confirmation', async () => {
    const { platform } = await renderControl({ reply: { status: 'confirmed' } });
    await selectBackupReserve();
    expect(platform.haptics.triggeredKinds).toEqual(['success']);
  });

  it('polls by id after the POST times out', async () => {
    const { server, listSentCommands } = await renderControl({ reply: replyWithError(504) });
    await selectBackupReserve();
    server.routes[`GET /commands/${listSentCommands()[0].id}`] = { status: 'confirmed' };
    await advanceTime(SECOND_MS);
    expect(screen.getByText('Confirmed by the system')).toBeOnTheScreen();
  });

  it.each([
    ['DEVICE_WRITE_FAILED', 'The inverter did not accept the settings'],
    ['CODE_OF_A_LATER_RELEASE', 'The system could not carry it out'],
  ])('explains the rejection %s', async (reason, expectedText) => {
    await renderControl({ reply: { status: 'rejected', reason } });
    await selectBackupReserve();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a failure without its parameters', async () => {
    const { platform } = await renderControl({ reply: replyWithError(409, 'COMMAND_PENDING') });
    await selectBackupReserve();
    expect(platform.crashReporter.commandFailures).toEqual([
      { type: 'setMode', status: 'rejected', reason: 'COMMAND_PENDING' },
    ]);
  });
});

describe('command timeout', () => {
  async function renderTimedOutCommand() {
    const app = await renderControl();
    await pressByRole('button', /Charge for/);
    await pressByRole('button', 'Start charging');
    await advanceTime(20 * SECOND_MS);
    return app;
  }

  it('is still pending after 19.9 s', async () => {
    await renderControl();
    await selectBackupReserve();
    await advanceTime(19.9 * SECOND_MS);
    expect(screen.getByText('Pending confirmation')).toBeOnTheScreen();
  });

  it('times out at 20 s although the POST never settles', async () => {
    await renderControl({ reply: withholdReply });
    await selectBackupReserve();
    await advanceTime(20 * SECOND_MS);
    expect(screen.getByText('The system did not confirm')).toBeOnTheScreen();
  });

  it('re-reads telemetry at the timeout', async () => {
    const { server } = await renderControl();
    await advanceTime(5 * SECOND_MS);
    await selectBackupReserve();
    await advanceTime(19 * SECOND_MS);
    server.routes[TELEMETRY_ROUTE] = () => buildTelemetry({ mode: 'selfConsumption' });
    await advanceTime(1.1 * SECOND_MS);
    expect(screen.getByText('It still reports idle, in Self-consumption.')).toBeOnTheScreen();
  });

  it('retries under a new id', async () => {
    const { listSentCommands } = await renderTimedOutCommand();
    await pressByRole('button', 'Retry');
    expect(new Set(listSentCommands().map(({ id }) => id)).size).toBe(2);
  });

  it('validates a retry against fresh telemetry', async () => {
    const { server, listSentCommands } = await renderTimedOutCommand();
    server.routes[TELEMETRY_ROUTE] = () => buildTelemetry({ socPct: 90 });
    await pressByRole('button', 'Retry');
    expect(listSentCommands()).toHaveLength(1);
  });
});
