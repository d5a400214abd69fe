import { decodeSigned, decodeText, formatHex, toBytes } from '../modbus/decoding.js';
import { getEnclosingBlock, readAvailableBlocks, readBlock } from '../modbus/registerBlocks.js';
import { createRegisterWriter } from '../registerWriter.js';
import { createDeyePlanner } from './deyePlanner.js';
import { listSettingAddresses, splitIntoSafeStages } from './deyeSettings.js';
import { decodeDeyeTelemetry, decodeTemperature, TEMPERATURE_OFFSETS } from './deyeTelemetry.js';
import { DEVICE_TYPE_ADDRESS, PACK_REGISTERS, SERIAL_NUMBER_BLOCK } from './registerMaps.js';

const DEFAULT_UNIT_ID = 1;
const SOC_CONTROL_BASIS = 1;
const MAX_PACK_COUNT = 32;
// Firmware without pack data may ignore the request, and a timeout in every cycle is too costly.
const READS_PER_PACK_COUNT_REFRESH = 30;

/** Returns the family-specific half of a Deye driver for the register map `map`. */
export function createDeyeDevice(map, options) {
  const { connection, unitId = DEFAULT_UNIT_ID, temperatureOffset } = options;
  const readValues = (address, count) => connection.readRegisters({ unitId, address, count });
  let identity = null;
  let packCount = 0;
  let readCount = 0;

  async function identifyDevice() {
    const values = await readValues(0, map.ratedPower + 2);
    const { address, count } = SERIAL_NUMBER_BLOCK;
    const [lowWord, highWord] = values.slice(map.ratedPower);
    identity = {
      matchesFamily: map.deviceTypes.includes(values[DEVICE_TYPE_ADDRESS]),
      deviceType: formatHex(values[DEVICE_TYPE_ADDRESS]),
      serialNumber: decodeText(values.slice(address, address + count)),
      ratedPowerKW: (highWord * 0x10000 + lowWord) / 10000 || null,
    };
    return identity;
  }

  /** Resolves to the device's wall clock, which has no time zone, as if it were UTC. */
  async function readDeviceTimeMs() {
    const [year, month, day, hour, minute, second] = toBytes(await readValues(map.clock, 3));
    return Date.UTC(2000 + year, month - 1, day, hour, minute, second);
  }

  function readUnitBlocks(blocks) {
    return readAvailableBlocks(
      connection,
      blocks.map(block => ({ unitId, ...block })),
    );
  }

  async function readCellTemperatureRegisters() {
    if (readCount++ % READS_PER_PACK_COUNT_REFRESH === 0) {
      const [count] = await readValues(PACK_REGISTERS.count, 1).catch(() => [packCount]);
      packCount = count <= MAX_PACK_COUNT ? count : 0;
    }
    const blocks = Array.from({ length: packCount }, (_, packIndex) => ({
      address: PACK_REGISTERS.firstMaxCellTemp + packIndex * PACK_REGISTERS.stride,
      count: 2,
    }));
    return packCount === 0 ? {} : readUnitBlocks(blocks).catch(() => ({}));
  }

  async function readTelemetry() {
    const registers = await readUnitBlocks(map.telemetryBlocks);
    const rawCellTemperatures = Object.values(await readCellTemperatureRegisters());
    return decodeDeyeTelemetry(registers, map, { temperatureOffset, rawCellTemperatures });
  }

  async function readBatterySettings() {
    const addresses = map.batterySettings;
    const block = getEnclosingBlock(Object.values(addresses));
    const registers = await readBlock(connection, { unitId, ...block });
    return {
      maxChargeCurrentA: registers[addresses.maxChargeCurrent],
      controlBasis: registers[addresses.controlBasis],
      lowSocPct: registers[addresses.lowSoc],
    };
  }

  async function listConfigurationErrors() {
    const { controlBasis } = await readBatterySettings();
    return controlBasis === SOC_CONTROL_BASIS
      ? []
      : [
          `Battery control (register ${map.batterySettings.controlBasis}) is ${controlBasis}, ` +
            'so the inverter ignores SOC limits. Set its battery mode to lithium or battery %.',
        ];
  }

  async function readDiagnostics() {
    const registers = await readUnitBlocks(map.telemetryBlocks);
    const { batteryTemp, bmsTemp, bmsCurrent } = map.telemetry;
    const configurationErrors = await listConfigurationErrors();
    if ((await readBatterySettings()).maxChargeCurrentA === 0) {
      const address = map.batterySettings.maxChargeCurrent;
      configurationErrors.push(`Maximum charge current (register ${address}) is 0 A.`);
    }
    return {
      wallClockMs: await readDeviceTimeMs(),
      bmsCurrentA: decodeSigned(registers[bmsCurrent]),
      configurationErrors,
      temperatureSensor: {
        configuredOffset: temperatureOffset,
        bmsTempC: decodeTemperature(registers[bmsTemp]),
        candidates: TEMPERATURE_OFFSETS.map(offset => ({
          offset,
          tempC: decodeTemperature(registers[batteryTemp], { offset }),
        })),
      },
    };
  }

  async function readDeviceLimits() {
    const { ratedPowerKW } = identity ?? (await identifyDevice());
    return { ratedPowerKW, ...(await readBatterySettings()) };
  }

  const allowedAddresses = listSettingAddresses(map);
  return {
    identifyDevice,
    readTelemetry,
    readDiagnostics,
    listConfigurationErrors,
    planTarget: createDeyePlanner({ map, readDeviceTimeMs, readDeviceLimits }),
    splitIntoStages: writes => splitIntoSafeStages(writes, map),
    settingsWriter: createRegisterWriter({ ...options, unitId, allowedAddresses }),
  };
}
