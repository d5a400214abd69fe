import { SECOND_MS } from '@komora/domain/time';
import { createBackendConnection } from '../uplink/backendConnection.js';
import { reportFailure, reportOk, reportWarning } from './checkResult.js';

const MAX_CLOCK_ERROR_MS = 30 * SECOND_MS;

function checkGatewayClock(clockOffsetMs) {
  const errorSeconds = Math.round(Math.abs(clockOffsetMs) / SECOND_MS);
  return Math.abs(clockOffsetMs) <= MAX_CLOCK_ERROR_MS
    ? reportOk('matches the backend')
    : reportFailure(`${errorSeconds} s away from the backend's time. Enable NTP.`);
}

function checkImportLimit({ id, gridImportLimitKW, maxPowerKW }) {
  return gridImportLimitKW === null
    ? reportWarning(
        `Not set, so charging draws ${maxPowerKW} kW on top of the load and can trip the main ` +
          `breaker. On the server: npm run admin -- sites update ${id} --grid-import-limit-kw <kW>`,
      )
    : reportOk(`${gridImportLimitKW} kW`);
}

/** Resolves to the check results, the key's site and the backend's time minus the gateway's. */
export async function checkBackend({ backendUrl, gatewayKey, clock }) {
  const reachableResult = { name: 'backend', ...reportOk(backendUrl) };
  try {
    const connection = createBackendConnection({ backendUrl, gatewayKey });
    const { serverTime, config } = await connection.fetchConfig();
    const clockOffsetMs = Date.parse(serverTime) - clock.now();
    const results = [
      reachableResult,
      { name: 'key', ...reportOk(`site "${config.site.name}"`) },
      { name: 'import limit', ...checkImportLimit(config.site) },
      { name: 'gateway clock', ...checkGatewayClock(clockOffsetMs) },
    ];
    return { results, site: config.site, clockOffsetMs };
  } catch (error) {
    const message = [error.message, error.cause?.message].filter(Boolean).join(': ');
    const keyResult = { name: 'key', ...reportFailure('GATEWAY_KEY is unknown or revoked.') };
    const results =
      error.status === 401
        ? [reachableResult, keyResult]
        : [{ name: 'backend', ...reportFailure(message) }];
    return { results, site: null, clockOffsetMs: 0 };
  }
}
