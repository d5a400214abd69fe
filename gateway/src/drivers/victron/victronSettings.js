import { decodeSigned, encodeSigned } from '../modbus/decoding.js';
import { SYSTEM_REGISTERS as SYSTEM, VEBUS_REGISTERS as VEBUS } from './victronRegisters.js';
import { sumRegisters } from './victronTelemetry.js';

const DEFAULT_ESS_MODE = 1;
const EXTERNAL_CONTROL_MODE = 3;
const MAX_SETPOINT_W = 32767;

/**
 * Returns the persistent settings for `target`. Forced actions use external control, the only ESS
 * mode in which the inverter stops by itself when the setpoint is no longer refreshed.
 */
export function planVictronSettings({ action, socMin }, savedRegisters) {
  const savedMode = savedRegisters[SYSTEM.essMode];
  const automaticMode = savedMode === EXTERNAL_CONTROL_MODE ? DEFAULT_ESS_MODE : savedMode;
  return [
    { address: SYSTEM.minimumSoc, value: Math.round(socMin * 10) },
    {
      address: SYSTEM.essMode,
      value: action === 'selfConsumption' ? automaticMode : EXTERNAL_CONTROL_MODE,
    },
  ];
}

function getConversionPowerW({ action, powerKW }, site, registers) {
  const requestedPowerW = Math.min(powerKW, site.maxPowerKW) * 1000;
  if (action !== 'discharge') {
    return action === 'charge' ? requestedPowerW : 0;
  }
  const netLoadW =
    sumRegisters(registers, SYSTEM.loadPower, 3) - sumRegisters(registers, SYSTEM.acSolarPower, 6);
  return -Math.min(requestedPowerW, site.exportAllowed ? Infinity : Math.max(0, netLoadW));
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
