import { Option } from 'commander';
import { DEFAULT_DEVICE_OPTIONS, DRIVER_NAMES } from '../drivers/createDriver.js';
import { TEMPERATURE_OFFSETS } from '../drivers/deye/deyeTelemetry.js';
import { TRANSPORTS } from '../drivers/modbus/transports.js';
import { createChoiceParser, createIntegerParser } from './optionParsers.js';

const TRANSPORT_NAMES = Object.keys(TRANSPORTS);
const trimText = text => text.trim();
const parseUnitId = createIntegerParser(0, 255);

// Each entry is [flags, description, parser].
const DEVICE_OPTIONS = [
  ['--driver <name>', DRIVER_NAMES.join(', '), createChoiceParser(DRIVER_NAMES)],
  ['--transport <name>', TRANSPORT_NAMES.join(', '), createChoiceParser(TRANSPORT_NAMES)],
  ['--host <host>', 'address of the inverter or its RS485 converter', trimText],
  ['--port <port>', 'TCP port', createIntegerParser(1, 65535)],
  ['--serial-path <path>', 'serial device, such as /dev/ttyUSB0', trimText],
  ['--baud-rate <rate>', 'serial speed, with 8N1 framing', createIntegerParser(1200, 921600)],
  ['--unit-id <id>', 'unit id of the inverter (default: Deye 1, Victron VE.Bus 227)', parseUnitId],
  ['--battery-unit-id <id>', 'Victron only: unit id of the battery', parseUnitId],
  [
    '--temperature-offset <raw>',
    'Deye only: raw battery temperature at 0 °C, 1000 or 0',
    createChoiceParser(TEMPERATURE_OFFSETS),
  ],
  ['--timeout-ms <ms>', 'timeout of one Modbus request', createIntegerParser(50, 60000)],
];

function requireEndpoint(command) {
  const { transport, host, serialPath } = command.opts();
  if (transport === 'serial' && !serialPath) {
    command.error('error: --serial-path or GATEWAY_SERIAL_PATH is required for transport serial');
  }
  if (transport !== 'serial' && !host) {
    command.error(`error: --host or GATEWAY_HOST is required for transport ${transport}`);
  }
}

/** Adds the options of `createDriver`. `--unit-id` can also be set as GATEWAY_UNIT_ID, and so on. */
export function addDeviceOptions(command) {
  for (const [flags, description, parser] of DEVICE_OPTIONS) {
    const option = new Option(flags, description).argParser(parser);
    option.env(`GATEWAY_${option.name().toUpperCase().replaceAll('-', '_')}`);
    option.default(DEFAULT_DEVICE_OPTIONS[option.attributeName()]);
    command.addOption(option.makeOptionMandatory(option.name() === 'driver'));
  }
  return command.hook('preAction', requireEndpoint);
}
