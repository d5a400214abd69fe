import { TARIFF_BANDS } from '@komora/domain/tariffs';
import { Argument } from 'commander';
import { getTariffRates, setTariffRate } from '../services/priceService.js';
import { createDecimalParser } from './argumentParsers.js';
import { printJson } from './printJson.js';
import { withContext } from './withContext.js';

async function printRates(context) {
  printJson(await getTariffRates(context));
}

async function runSet(context, zone, band, rateUahPerKWh) {
  await setTariffRate(context, { zone, band, rateUahPerKWh });
  await printRates(context);
}

export function addTariffCommands(program) {
  const tariffs = program.command('tariffs').description('manage household electricity rates');

  tariffs.command('list').description('print the rates in UAH/kWh').action(withContext(printRates));

  tariffs
    .command('set')
    .description('change one rate and replan the sites that pay it')
    .addArgument(new Argument('<zone>', 'meter type').choices(Object.keys(TARIFF_BANDS)))
    .argument('<band>', 'day, night or peak')
    .argument('<rate>', 'UAH/kWh with VAT', createDecimalParser({ min: 0, max: 100 }))
    .action(withContext(runSet));
}
