import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import dotenv from 'dotenv';
import { addCheckCommand } from './checkCommand.js';
import { addReadCommand } from './readCommand.js';
import { addRunCommand } from './runCommand.js';

dotenv.config({ path: fileURLToPath(new URL('../../.env', import.meta.url)), quiet: true });

const program = new Command('gateway').description("Connects a site's inverter to Komora");
addReadCommand(program);
addCheckCommand(program);
addRunCommand(program);

await program.parseAsync().catch(error => program.error(`error: ${error.message}`));
