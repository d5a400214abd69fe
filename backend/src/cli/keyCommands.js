import { HOUR_MS } from '@komora/domain/time';
import * as gatewayKeyService from '../services/gatewayKeyService.js';
import { createDecimalParser, parseId } from './argumentParsers.js';
import { printJson } from './printJson.js';
import { withContext, withSite } from './withContext.js';

const parseOverlapHours = createDecimalParser({ min: 0, max: 720 });

async function runCreate(context, siteId) {
  printJson(await gatewayKeyService.createGatewayKey(context, { siteId }));
}

async function runRotate(context, siteId, { overlapHours }) {
  const overlapMs = overlapHours * HOUR_MS;
  printJson(await gatewayKeyService.rotateGatewayKey(context, { siteId, overlapMs }));
}

async function runList(context, siteId) {
  printJson(await gatewayKeyService.listGatewayKeys(context, { siteId }));
}

function runRevoke(context, gatewayKeyId) {
  return gatewayKeyService.revokeGatewayKey(context, { gatewayKeyId });
}

export function addKeyCommands(program) {
  const keys = program.command('keys').description('manage gateway keys');

  keys
    .command('create')
    .description('create a key; it is printed only once')
    .argument('<siteId>', 'site', parseId)
    .action(withSite(runCreate));

  keys
    .command('rotate')
    .description("create a key and let the site's other keys expire")
    .argument('<siteId>', 'site', parseId)
    .option('--overlap-hours <hours>', 'time until they expire', parseOverlapHours, 24)
    .action(withSite(runRotate));

  keys
    .command('list')
    .description("list a site's keys without their secrets")
    .argument('<siteId>', 'site', parseId)
    .action(withSite(runList));

  keys
    .command('revoke')
    .description('make a key invalid at once')
    .argument('<keyId>', 'id from "keys list"', parseId)
    .action(withContext(runRevoke));
}
