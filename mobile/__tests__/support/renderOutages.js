import { resolvePrefs } from '@komora/domain/preferences';
import { SITE_ID } from './builders';
import { buildOutages, KYIV_REGION, ODESA_REGION } from './outageBuilders';
import { renderApp } from './renderApp';

export const OUTAGES_ROUTE = `GET /sites/${SITE_ID}/outages`;

/** Renders the app at 13:20 for a Kyiv site whose load takes about 10 SOC points an hour. */
export function renderWithOutages({ outages, prefs, site, routes, ...options } = {}) {
  const savedPrefs = resolvePrefs(prefs, { isOperator: false });
  return renderApp({
    ...options,
    site: { regionId: 'kyiv', outageGroup: '3.1', ...site },
    routes: {
      [OUTAGES_ROUTE]: buildOutages(outages),
      [`GET /sites/${SITE_ID}/load-profile`]: { loadProfileKW: Array(24).fill(0.93) },
      'GET /regions': [KYIV_REGION, ODESA_REGION],
      'GET /me/prefs': () => savedPrefs,
      'PATCH /me/prefs': ({ body }) => Object.assign(savedPrefs, body),
      ...routes,
    },
  });
}
