import { Command } from 'commander';
import { describeError } from '../utils/describeError.js';
import { addSourceCommands } from './sourceCommands.js';
import { addTariffCommands } from './tariffCommands.js';
import { addTemperatureCommands } from './temperatureCommands.js';

const program = new Command('admin').description('Administer the Komora backend at DATABASE_URL.');

addTemperatureCommands(program);
addSourceCommands(program);
addTariffCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${describeError(error)}`);
}
