import { HOUR_MS, toIsoString } from '@komora/domain/time';
import { SITE_ID } from './builders';
import { pressByRole, renderApp } from './renderApp';

export const SITE_PATH = `/sites/${SITE_ID}`;

/** Returns the instant `hour` hours into the test day in Kyiv; 24 and above are tomorrow. */
export function getHourInstant(hour) {
  return toIsoString(Date.parse('2027-01-12T00:00:00+02:00') + hour * HOUR_MS);
}

export function buildSlot(action, startHour, endHour, overrides) {
  return {
    id: `slot-${startHour}`,
    start: getHourInstant(startHour),
    end: getHourInstant(endHour),
    action,
    powerKW: 2,
    origin: 'user',
    status: 'planned',
    energyKWh: null,
    message: null,
    planReason: null,
    ...overrides,
  };
}

/** Renders the Dashboard with `slots` and today's prices, each equal to its hour in UAH/kWh. */
export function renderWithSchedule({ slots = [], routes, ...options } = {}) {
  const prices = Array.from({ length: 24 }, (_, hour) => ({
    start: getHourInstant(hour),
    priceUahPerMWh: hour * 1000,
  }));
  return renderApp({
    ...options,
    routes: { 'GET /prices': prices, [`GET ${SITE_PATH}/slots`]: slots, ...routes },
  });
}

export async function openSchedule(options) {
  const app = await renderWithSchedule(options);
  await pressByRole('tab', 'Schedule');
  return app;
}
