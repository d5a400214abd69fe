import { isModbusException } from '../DeviceError.js';
import { decodeText } from '../modbus/decoding.js';
import { getEnclosingBlock, readAvailableBlocks, readBlock } from '../modbus/registerBlocks.js';
import { createRegisterWriter } from '../registerWriter.js';
import {
  listTelemetryBlocks,
  SYSTEM_REGISTERS as SYSTEM,
  SYSTEM_UNIT_ID,
  VEBUS_REGISTERS as VEBUS,
} from './victronRegisters.js';
import {
  needsExternalControl,
  planVictronSetpoints,
  planVictronSettings,
} from './victronSettings.js';
import { decodeVictronTelemetry } from './victronTelemetry.js';

const CERBO_VEBUS_UNIT_ID = 227;
const KEEP_CHARGED_STATE = 9;
// The serial number of a GX device is its VRM portal id.
const PORTAL_ID_PATTERN = /^[0-9a-f]{12}$/i;

/** Returns the family-specific half of the driver for a Victron GX device with ESS. */
export function createVictronDevice(options) {
  const { connection, unitId: vebusUnitId = CERBO_VEBUS_UNIT_ID, batteryUnitId } = options;
  const telemetryBlocks = listTelemetryBlocks({ batteryUnitId, vebusUnitId });
  let previousReading = null;

  /** Resolves to no values if the device does not have these registers. */
  async function readOptionalSystemValues(address, count) {
    try {
      return await connection.readRegisters({ unitId: SYSTEM_UNIT_ID, address, count });
    } catch (error) {
      if (isModbusException(error)) {
        return [];
      }
      throw error;
    }
  }

  async function identifyDevice() {
    const serialNumber = decodeText(await readOptionalSystemValues(SYSTEM.serialNumber, 6));
    const matchesFamily = PORTAL_ID_PATTERN.test(serialNumber);
    const deviceType = matchesFamily ? 'GX' : 'unknown';
    return { matchesFamily, deviceType, serialNumber, ratedPowerKW: null };
  }

  async function readTelemetry() {
    const registers = await readAvailableBlocks(connection, telemetryBlocks);
    previousReading = decodeVictronTelemetry(registers, previousReading);
    return previousReading;
  }

  async function listConfigurationErrors() {
    const [batteryLifeState] = await readOptionalSystemValues(SYSTEM.batteryLifeState, 1);
    const [dynamicEssMode = 0] = await readOptionalSystemValues(SYSTEM.dynamicEssMode, 1);
    const messages = [];
    if (batteryLifeState === KEEP_CHARGED_STATE) {
      messages.push('ESS mode is "Keep batteries charged", which ignores SOC limits.');
    }
    if (dynamicEssMode !== 0) {
      messages.push(`Dynamic ESS (register ${SYSTEM.dynamicEssMode}) is on. Turn it off.`);
    }
    return messages;
  }

  async function readPowerRegisters() {
    const systemBlock = getEnclosingBlock([SYSTEM.acSolarPower, SYSTEM.loadPower + 2]);
    const vebusBlock = getEnclosingBlock([VEBUS.outputPower, VEBUS.phaseCount]);
    return {
      ...(await readBlock(connection, { unitId: SYSTEM_UNIT_ID, ...systemBlock })),
      ...(await readBlock(connection, { unitId: vebusUnitId, ...vebusBlock })),
    };
  }

  async function readDiagnostics() {
    const configurationErrors = await listConfigurationErrors();
    await readPowerRegisters().catch(error =>
      configurationErrors.push(`${error.message}. Set --unit-id to the VE.Bus unit id.`),
    );
    return { wallClockMs: null, bmsCurrentA: null, temperatureSensor: null, configurationErrors };
  }

  async function planTarget(target, { site, savedSettings }) {
    const settings = planVictronSettings(target, savedSettings.registers);
    if (!needsExternalControl(target)) {
      return { settings };
    }
    return { settings, setpoints: planVictronSetpoints(target, site, await readPowerRegisters()) };
  }

  const createWriter = (unitId, allowedAddresses) =>
    createRegisterWriter({ ...options, unitId, allowedAddresses, writeGapMs: 0 });
  return {
    identifyDevice,
    readTelemetry,
    readDiagnostics,
    listConfigurationErrors,
    planTarget,
    splitIntoStages: writes => [writes],
    settingsWriter: createWriter(SYSTEM_UNIT_ID, [SYSTEM.minimumSoc, SYSTEM.essMode]),
    setpointWriter: createWriter(vebusUnitId, VEBUS.setpoints),
  };
}
