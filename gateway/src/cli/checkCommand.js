import { SECOND_MS } from '@komora/domain/time';
import { runChecks } from '../commissioning/runChecks.js';
import { createDriver } from '../drivers/createDriver.js';
import { systemClock } from '../systemClock.js';
import { addBackendOptions } from './backendOptions.js';
import { addDeviceOptions } from './deviceOptions.js';
import { createIntegerParser } from './optionParsers.js';

async function printChecks({ backendUrl = '', watchSeconds, ...deviceOptions }) {
  const driver = createDriver(deviceOptions);
  const results = await runChecks({
    driver,
    driverName: deviceOptions.driver,
    backendUrl,
    gatewayKey: process.env.GATEWAY_KEY,
    clock: systemClock,
    watchMs: watchSeconds * SECOND_MS,
  }).finally(() => driver.close());

  for (const { name, status, message } of results) {
    console.log(`${status.toUpperCase().padEnd(12)}${name.padEnd(16)}${message}`);
  }
  if (results.some(result => result.status === 'failed')) {
    process.exitCode = 1;
  }
}

export function addCheckCommand(program) {
  const command = program
    .command('check')
    .description('check inverter, backend and key before enabling control; writes no register');
  addBackendOptions(addDeviceOptions(command))
    .option(
      '--watch-seconds <seconds>',
      'wait this long for an SOC change that confirms the sign of the power',
      createIntegerParser(0, 3600),
      0,
    )
    .action(printChecks);
}
