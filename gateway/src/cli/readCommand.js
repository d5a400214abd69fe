import { createDriver } from '../drivers/createDriver.js';
import { addDeviceOptions } from './deviceOptions.js';

async function printReading(deviceOptions) {
  const driver = createDriver(deviceOptions);
  try {
    const reading = await driver.readTelemetry();
    const telemetry = { ts: new Date().toISOString(), online: true, ...reading };
    console.log(JSON.stringify(telemetry, null, 2));
    if (reading.socPct === null) {
      console.error('warning: the device reports no socPct; the check command names the cause');
    }
  } finally {
    await driver.close();
  }
}

export function addReadCommand(program) {
  const command = program
    .command('read')
    .description('print one reading as JSON; writes no register');
  addDeviceOptions(command).action(printReading);
}
