import { DEFAULT_TEMPERATURE_THRESHOLDS } from '@komora/domain/temperature';
import { Option } from 'commander';
import { createSite, listSites, updateSite } from '../services/siteService.js';
import {
  createDecimalParser,
  parseBoolean,
  parseId,
  parseName,
  parseTimeZone,
} from './argumentParsers.js';
import { printJson } from './printJson.js';
import { withContext } from './withContext.js';

// The upper bound catches watts and watt-hours given in place of kW and kWh.
const parseRating = createDecimalParser({ min: 0.1, max: 999 });

function addSiteOptions(command, { isNewSite }) {
  const basicOptions = [
    new Option('--name <name>', 'shown in the app').argParser(parseName),
    new Option('--capacity-kwh <kWh>', 'battery capacity').argParser(parseRating),
    new Option('--max-power-kw <kW>', 'highest power of a command').argParser(parseRating),
  ];
  basicOptions.forEach(option => command.addOption(option.makeOptionMandatory(isNewSite)));
  return command
    .option('--timezone <zone>', 'IANA time zone; initially Europe/Kyiv', parseTimeZone)
    .addOption(
      new Option(
        '--chemistry <chemistry>',
        'selects temperature thresholds; initially lfp',
      ).choices(Object.keys(DEFAULT_TEMPERATURE_THRESHOLDS)),
    )
    .option('--export-allowed <boolean>', 'may feed the grid; initially false', parseBoolean)
    .option('--grid-import-limit-kw <kW>', 'limit of charging plus load', parseRating)
    .option('--no-grid-import-limit-kw', 'no import limit, as initially');
}

function toSiteFields({ capacityKwh, maxPowerKw, gridImportLimitKw, ...options }) {
  return {
    ...options,
    capacityKWh: capacityKwh,
    maxPowerKW: maxPowerKw,
    gridImportLimitKW: gridImportLimitKw === false ? null : gridImportLimitKw,
  };
}

async function runCreate(context, options) {
  printJson(await createSite(context, toSiteFields(options)));
}

async function runUpdate(context, siteId, options) {
  if (Object.keys(options).length === 0) {
    throw new Error('at least one option is required');
  }
  printJson(await updateSite(context, { siteId, changes: toSiteFields(options) }));
}

export function addSiteCommands(program) {
  const sites = program.command('sites').description('manage battery systems');

  addSiteOptions(sites.command('create'), { isNewSite: true })
    .description('create a site')
    .action(withContext(runCreate));

  addSiteOptions(sites.command('update'), { isNewSite: false })
    .description('change a site and send the change to its gateway')
    .argument('<siteId>', 'site', parseId)
    .action(withContext(runUpdate));

  sites
    .command('list')
    .description('list all sites')
    .action(withContext(async context => printJson(await listSites(context))));
}
