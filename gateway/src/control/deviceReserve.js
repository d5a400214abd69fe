import { getMeasuredHeadroomKW } from './powerLimit.js';
import { SOC_HYSTERESIS_PCT } from './suspension.js';

const RESERVE_ORIGINS = ['backupReserve', 'outagePrecharge'];
// Without the gateway nothing reduces the power when the load rises, so it stays low.
const UNSUPERVISED_POWER_SHARE = 0.2;

/** A charge for a reserve that has reached its SOC is being held, not suspended. */
export function isHoldingReserve({ request, violation }) {
  return RESERVE_ORIGINS.includes(request.origin) && violation?.code === 'SOC_AT_MAXIMUM';
}

/**
 * Returns the `{socPct, powerKW}` that the inverter maintains by itself while a reserve is held,
 * so that it recharges after an outage even if the gateway has died. Null selects a plain idle.
 */
export function selectDeviceReserve(reserveSocPct, snapshot, previousSelection) {
  const { site, telemetry } = snapshot;
  const powerKW =
    UNSUPERVISED_POWER_SHARE * Math.min(site.maxPowerKW, site.gridImportLimitKW ?? Infinity);
  // The inverter would discharge everything above the reserve.
  const hasSurplus = telemetry.socPct >= reserveSocPct + SOC_HYSTERESIS_PCT;
  const exceedsImportLimit =
    telemetry.socPct < reserveSocPct && getMeasuredHeadroomKW(snapshot) < powerKW;
  // Switching back would let a noisy reading cause writes, so that waits for the next charge.
  const wasDisabled =
    previousSelection && isHoldingReserve(previousSelection) && !previousSelection.target.reserve;
  return hasSurplus || exceedsImportLimit || wasDisabled
    ? null
    : { socPct: reserveSocPct, powerKW };
}
