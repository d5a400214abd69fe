import { decodeSigned, encodeSigned } from '../modbus/decoding.js';
import { SYSTEM_REGISTERS as SYSTEM, VEBUS_REGISTERS as VEBUS } from './victronRegisters.js';
import { sumRegisters } from './victronTelemetry.js';

const DEFAULT_ESS_MODE = 1;
const EXTERNAL_CONTROL_MODE = 3;
const MAX_SETPOINT_W = 32767;
const SIGN_BY_ACTION = { charge: 1, idle: 0, discharge: -1 };

/** External control is the only ESS mode that stops when the setpoint is no longer refreshed. */
export function needsExternalControl({ action, reserve }) {
  return action !== 'selfConsumption' && !reserve;
}

/** Returns the persistent settings for `target`. ESS recharges to its minimum SOC by itself. */
export function planVictronSettings(target, savedRegisters) {
  const savedMode = savedRegisters[SYSTEM.essMode];
  const automaticMode = savedMode === EXTERNAL_CONTROL_MODE ? DEFAULT_ESS_MODE : savedMode;
  const minimumSocPct = target.reserve?.socPct ?? target.socMin;
  return [
    { address: SYSTEM.minimumSoc, value: Math.round(minimumSocPct * 10) },
    {
      address: SYSTEM.essMode,
      value: needsExternalControl(target) ? EXTERNAL_CONTROL_MODE : automaticMode,
    },
  ];
}

/** Returns the power from the AC side into the battery; negative while discharging. */
function getConversionPowerW({ action, powerKW }, site, registers) {
  const maxPowerW = site.maxPowerKW * 1000;
  const requestedPowerW = SIGN_BY_ACTION[action] * Math.min((powerKW ?? 0) * 1000, maxPowerW);
  if (action === 'discharge' && site.exportAllowed) {
    return requestedPowerW;
  }
  // Any lower power would send the battery's energy or AC-coupled solar power to the grid.
  const surplusW =
    sumRegisters(registers, SYSTEM.acSolarPower, 6) - sumRegisters(registers, SYSTEM.loadPower, 3);
  return Math.max(requestedPowerW, Math.min(surplusW, maxPowerW));
}

/** Returns the volatile setpoint of each phase: what the inverter draws at its AC input. */
export function planVictronSetpoints(target, site, registers) {
  const addresses = VEBUS.setpoints.slice(0, Math.max(1, registers[VEBUS.phaseCount]));
  const powerPerPhaseW = getConversionPowerW(target, site, registers) / addresses.length;
  return addresses.map((address, phaseIndex) => {
    const outputPowerW = decodeSigned(registers[VEBUS.outputPower + phaseIndex]) * 10;
    const setpointW = outputPowerW + powerPerPhaseW;
    return {
      address,
      value: encodeSigned(Math.min(Math.max(setpointW, -MAX_SETPOINT_W), MAX_SETPOINT_W)),
    };
  });
}
