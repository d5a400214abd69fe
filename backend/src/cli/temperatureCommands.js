import { THRESHOLD_CONDITIONS } from '@komora/domain/temperatureThresholds';
import { Argument } from 'commander';
import { getSite } from '../services/siteService.js';
import {
  resetTemperatureThresholds,
  setTemperatureThreshold,
} from '../services/temperatureThresholdService.js';
import { createDecimalParser, parseId } from './argumentParsers.js';
import { printJson } from './printJson.js';
import { withContext } from './withContext.js';

// The service checks the narrower range of each condition.
const parseLevel = createDecimalParser({ min: -100, max: 100 });

async function runShow(context, siteId) {
  const site = await getSite(context, { siteId });
  printJson(site.temperatureThresholds);
}

async function runSet(context, siteId, condition, { trigger, clear }) {
  printJson(await setTemperatureThreshold(context, { siteId, condition, trigger, clear }));
}

async function runReset(context, siteId) {
  printJson(await resetTemperatureThresholds(context, { siteId }));
}

export function addTemperatureCommands(program) {
  const temperature = program.command('temperature').description('manage temperature thresholds');

  temperature
    .command('show')
    .description("print a site's thresholds")
    .argument('<siteId>', 'site', parseId)
    .action(withContext(runShow));

  temperature
    .command('set')
    .description('change one threshold and send it to the gateway')
    .argument('<siteId>', 'site', parseId)
    .addArgument(new Argument('<condition>', 'threshold to change').choices(THRESHOLD_CONDITIONS))
    .requiredOption('--trigger <level>', 'starts the condition; °C, or °C/min', parseLevel)
    .requiredOption('--clear <level>', 'ends the condition', parseLevel)
    .action(withContext(runSet));

  temperature
    .command('reset')
    .description("restore the defaults of the site's chemistry")
    .argument('<siteId>', 'site', parseId)
    .action(withContext(runReset));
}
