import { InvalidArgumentError, Option } from 'commander';
import pino from 'pino';
import { createDriver } from '../drivers/createDriver.js';
import {
  DEFAULT_READ_INTERVAL_MS,
  DEFAULT_UPLOAD_INTERVAL_MS,
  startGateway,
} from '../startGateway.js';
import { addBackendOptions } from './backendOptions.js';
import { addDeviceOptions } from './deviceOptions.js';
import { createChoiceParser, createIntegerParser } from './optionParsers.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

function parseDirectory(text) {
  if (text.trim() === '') {
    throw new InvalidArgumentError('Expected a directory path.');
  }
  return text.trim();
}

const RUN_OPTIONS = [
  new Option('--state-directory <path>', 'directory for the state and the sample buffer')
    .env('GATEWAY_STATE_DIRECTORY')
    .argParser(parseDirectory)
    .makeOptionMandatory(),
  new Option('--control <state>', 'enabled permits register writes; disabled only monitors')
    .env('GATEWAY_CONTROL')
    .argParser(createChoiceParser(['enabled', 'disabled']))
    .default('disabled'),
  new Option('--read-interval-ms <ms>', 'interval of the control cycle')
    .env('GATEWAY_READ_INTERVAL_MS')
    .argParser(createIntegerParser(50, 10_000))
    .default(DEFAULT_READ_INTERVAL_MS),
  new Option('--upload-interval-ms <ms>', 'interval of telemetry uploads')
    .env('GATEWAY_UPLOAD_INTERVAL_MS')
    .argParser(createIntegerParser(50, 60_000))
    .default(DEFAULT_UPLOAD_INTERVAL_MS),
  new Option('--log-level <level>', LOG_LEVELS.join(', '))
    .env('GATEWAY_LOG_LEVEL')
    .argParser(createChoiceParser(LOG_LEVELS))
    .default('info'),
];

/** The listeners stay registered, so a repeated signal cannot interrupt the restore. */
function waitForStopSignal() {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, resolve);
    }
  });
}

async function runGateway(options) {
  const { backendUrl, stateDirectory, control, readIntervalMs, uploadIntervalMs } = options;
  const logger = pino({ level: options.logLevel });
  const stopSignal = waitForStopSignal();
  const gateway = await startGateway({
    driver: createDriver(options),
    backendUrl,
    gatewayKey: process.env.GATEWAY_KEY,
    stateDirectory,
    controlEnabled: control === 'enabled',
    logger,
    readIntervalMs,
    uploadIntervalMs,
  });
  logger.info({ driver: options.driver, control }, 'Gateway started');

  logger.info({ signal: await stopSignal }, 'Gateway stopping');
  process.exitCode = (await gateway.stop()) ? 0 : 1;
}

export function addRunCommand(program) {
  const command = program
    .command('run')
    .description('monitor and control the site until stopped; the key is read from GATEWAY_KEY')
    .action(runGateway);
  addDeviceOptions(command);
  addBackendOptions(command);
  RUN_OPTIONS.forEach(option => command.addOption(option));
}
