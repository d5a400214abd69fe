import { migrateDatabase } from '../db/migrate.js';
import { printJson } from './printJson.js';
import { withContext } from './withContext.js';

async function runMigrate({ config }) {
  printJson({ appliedMigrations: await migrateDatabase(config.databaseUrl) });
}

export function addMigrateCommand(program) {
  program
    .command('migrate')
    .description('apply pending migrations; the API and the worker also do this at startup')
    .action(withContext(runMigrate));
}
