import { Command } from 'commander';
import { describeError } from '../utils/describeError.js';
import { addKeyCommands } from './keyCommands.js';
import { addMigrateCommand } from './migrateCommand.js';
import { addPinCommand } from './pinCommand.js';
import { addRoleCommands } from './roleCommands.js';
import { addSiteCommands } from './siteCommands.js';
import { addSourceCommands } from './sourceCommands.js';
import { addTariffCommands } from './tariffCommands.js';
import { addTemperatureCommands } from './temperatureCommands.js';
import { addUserCommands } from './userCommands.js';

const program = new Command('admin').description('Administer the Komora backend at DATABASE_URL.');

addMigrateCommand(program);
addUserCommands(program);
addSiteCommands(program);
addRoleCommands(program);
addKeyCommands(program);
addPinCommand(program);
addTemperatureCommands(program);
addSourceCommands(program);
addTariffCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${describeError(error)}`);
}
