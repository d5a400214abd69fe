import { SECOND_MS } from '@komora/domain/time';
import { screen } from '@testing-library/react-native';
import { buildSite } from '../support/builders';
import { replyWithError } from '../support/createMockServer';
import { advanceTime, pressByRole } from '../support/renderApp';
import { buildSlot, getHourInstant, openSchedule, SITE_PATH } from '../support/schedule';

const PLAN_ROUTE = `GET ${SITE_PATH}/suggested-plan`;
const ACCEPT_ROUTE = `POST ${SITE_PATH}/suggested-plan/accept`;

function buildSuggestion(overrides) {
  const params = { priceUahPerKWh: 4, outageStart: getHourInstant(18) };
  const plan = {
    id: 'plan-1',
    isAccepted: false,
    savingUah: 12,
    slots: [buildSlot('charge', 14, 16, { planReason: { code: 'OUTAGE_RESERVE', params } })],
    socCurve: [
      { ts: getHourInstant(14), socPct: 50 },
      { ts: getHourInstant(24), socPct: 88 },
    ],
    reserveShortfalls: [],
    ...overrides,
  };
  return { status: 'ready', plan };
}

async function openPlan(suggestion, routes) {
  const app = await openSchedule({ routes: { [PLAN_ROUTE]: suggestion, ...routes } });
  await pressByRole('button', /Suggested plan/);
  return app;
}

describe('Suggested plan', () => {
  it('gives a reason for each slot', async () => {
    await openPlan(buildSuggestion());
    expect(screen.getByText('Builds a reserve for the 18:00 outage')).toBeOnTheScreen();
  });

  it('says when an outage reserve cannot be reached', async () => {
    const window = { start: getHourInstant(18), end: getHourInstant(22) };
    await openPlan(
      buildSuggestion({ reserveShortfalls: [{ ...window, socPct: 60, targetSocPct: 85 }] }),
    );
    expect(screen.getByText(/only 60 % before this outage; it should have 85 %/)).toBeOnTheScreen();
  });

  it('says why there is no plan', async () => {
    await openPlan({ status: 'unavailable', reason: 'SOC_UNKNOWN', plan: null });
    expect(screen.getByText('The battery is not reporting its charge.')).toBeOnTheScreen();
  });

  it('shows a pending plan within seconds of its calculation', async () => {
    const { server } = await openPlan({ status: 'pending', plan: null });
    server.routes[PLAN_ROUTE] = buildSuggestion();
    await advanceTime(2 * SECOND_MS);
    expect(screen.getByText('+12.00 UAH')).toBeOnTheScreen();
  });

  it('accepts the plan that is shown', async () => {
    const { server } = await openPlan(buildSuggestion(), { [ACCEPT_ROUTE]: [] });
    await pressByRole('button', 'Accept plan');
    expect(server.listRequests(ACCEPT_ROUTE)[0].body).toEqual({ planId: 'plan-1' });
  });

  it('shows the new plan after a stale one is refused', async () => {
    const routes = { [ACCEPT_ROUTE]: replyWithError(409, 'PLAN_STALE') };
    const { server } = await openPlan(buildSuggestion(), routes);
    server.routes[PLAN_ROUTE] = buildSuggestion({ id: 'plan-2', savingUah: 9 });
    await pressByRole('button', 'Accept plan');
    expect(screen.getByText('+9.00 UAH')).toBeOnTheScreen();
  });

  it('switches automatic acceptance on', async () => {
    const routes = { [`PATCH ${SITE_PATH}/plan-settings`]: ({ body }) => buildSite(body) };
    await openPlan(buildSuggestion(), routes);
    await pressByRole('switch', /Accept plans automatically/);
    expect(screen.getByRole('switch', { name: /Accept plans automatically/ })).toBeChecked();
  });
});
