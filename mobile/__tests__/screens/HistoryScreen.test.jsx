import { fireEvent, screen } from '@testing-library/react-native';
import { SITE_ID } from '../support/builders';
import { replyWithError } from '../support/createMockServer';
import { buildDailyEnergy, buildHistory } from '../support/historyBuilders';
import { pressByRole, renderApp } from '../support/renderApp';

const HISTORY_ROUTE = `GET /sites/${SITE_ID}/history`;
const ENERGY_ROUTE = `GET /sites/${SITE_ID}/energy`;
const TODAY = '2027-01-12';

function buildRoutes({ buckets, days = [buildDailyEnergy(TODAY)] } = {}) {
  return {
    [HISTORY_ROUTE]: ({ params }) => buildHistory(params.range, buckets),
    [ENERGY_ROUTE]: days,
  };
}

async function openHistory(routes) {
  const app = await renderApp({ routes });
  await pressByRole('button', /History/);
  return app;
}

function getEnergyChart() {
  return screen.getByRole('adjustable', { name: /Energy per day/ });
}

describe('Dashboard history row', () => {
  it("shows today's energy", async () => {
    await renderApp({ routes: buildRoutes() });
    expect(screen.getByText('Today 8.0 kWh in, 5.8 kWh out')).toBeOnTheScreen();
  });

  it("does not present an earlier day's energy as today's", async () => {
    await renderApp({ routes: buildRoutes({ days: [buildDailyEnergy('2027-01-11')] }) });
    expect(screen.getByText('Charge, energy and battery health')).toBeOnTheScreen();
  });
});

describe('History screen', () => {
  it('totals the time without grid', async () => {
    await openHistory(buildRoutes({ buckets: [{ outageSeconds: 300 }, { outageSeconds: 120 }] }));
    expect(screen.getByText('Last 24 hours · 7 min without grid')).toBeOnTheScreen();
  });

  it('totals the energy of the last seven days', async () => {
    const days = ['2027-01-05', '2027-01-06', TODAY].map(date => buildDailyEnergy(date));
    await openHistory(buildRoutes({ days }));
    expect(getEnergyChart()).toHaveAccessibilityValue({
      text: /Since 6 Jan: Charged 16.0 kWh, Discharged 11.6/,
    });
  });

  it('reads out the selected day', async () => {
    await openHistory(buildRoutes({ days: [buildDailyEnergy(TODAY, { outageSeconds: 5400 })] }));
    fireEvent(getEnergyChart(), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(getEnergyChart()).toHaveAccessibilityValue({
      text: /^12 Jan · 1\sh\s30\smin without grid: Charged 8.0 kWh, Discharged 5.8 kWh$/,
    });
  });

  it('expresses the state of health as capacity', async () => {
    await openHistory(buildRoutes({ days: [buildDailyEnergy(TODAY, { sohPct: 93 })] }));
    expect(screen.getByText(/holds 9.3 kWh of the original 10.0 kWh/)).toBeOnTheScreen();
  });

  it('says when the battery reports no state of health', async () => {
    await openHistory(buildRoutes({ days: [buildDailyEnergy(TODAY, { sohPct: null })] }));
    expect(screen.getByText('This battery does not report its health.')).toBeOnTheScreen();
  });

  it('shows an empty state for a site without samples', async () => {
    await openHistory(buildRoutes({ buckets: [], days: [] }));
    expect(screen.getByText('No history yet')).toBeOnTheScreen();
  });

  it('loads the charts on retry after a server error', async () => {
    const { server } = await openHistory({
      [HISTORY_ROUTE]: replyWithError(500),
      [ENERGY_ROUTE]: replyWithError(500),
    });
    Object.assign(server.routes, buildRoutes());
    await pressByRole('button', 'Retry');
    expect(screen.getAllByRole('adjustable')).toHaveLength(2);
  });
});
