import { planDeyeSettings } from './deyeSettings.js';
import { selectActionWindow } from './timeOfUseTable.js';

// Sixteen full LFP cells. Assuming this voltage never gives more than the requested power.
const MAX_BATTERY_VOLTAGE_V = 58.4;

/** A Deye stops charging at the slot SOC by itself, so a reserve is a charge without an end. */
function convertReserveToCharge({ reserve, ...target }) {
  return reserve
    ? { ...target, action: 'charge', powerKW: reserve.powerKW, socMax: reserve.socPct }
    : target;
}

/**
 * Returns `planTarget`. It remembers the values that it derives from the clock and the voltage, so
 * that an unchanged target gives unchanged settings.
 */
export function createDeyePlanner({ map, readDeviceTimeMs, readDeviceLimits }) {
  let window = null;
  let charge = null;

  async function updateWindow({ action, endsAtMs }, nowMs) {
    const hasEnd = action !== 'selfConsumption' && endsAtMs != null;
    window = hasEnd
      ? selectActionWindow({
          deviceNowMs: await readDeviceTimeMs(),
          remainingMs: endsAtMs - nowMs,
          previousWindow: window,
        })
      : null;
  }

  function updateCharge(action, powerKW, voltageV) {
    if (action !== 'charge') {
      charge = null;
    } else if (charge?.powerKW !== powerKW) {
      charge = { powerKW, currentA: Math.floor((powerKW * 1000) / voltageV) };
    }
  }

  return async function planTarget(requestedTarget, context) {
    const target = convertReserveToCharge(requestedTarget);
    const { reading, site, savedSettings, currentSettings, nowMs } = context;
    // The inverter may clamp a value outside these limits, which would fail the read-back.
    const { ratedPowerKW, maxChargeCurrentA, lowSocPct } = await readDeviceLimits();
    const maxPowerKW = Math.min(site.maxPowerKW, ratedPowerKW ?? Infinity);
    const voltageV = reading?.voltageV ?? MAX_BATTERY_VOLTAGE_V;
    await updateWindow(target, nowMs);
    updateCharge(target.action, Math.min(target.powerKW, maxPowerKW), voltageV);
    const settings = planDeyeSettings(target, {
      map,
      window,
      maxPowerKW,
      currentSettings,
      savedRegisters: savedSettings.registers,
      lowSocPct,
      chargeCurrentA: charge && Math.max(1, Math.min(charge.currentA, maxChargeCurrentA)),
      isExporting: target.action === 'discharge' && site.exportAllowed,
    });
    return { settings };
  };
}
