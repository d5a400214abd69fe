import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Argument, InvalidArgumentError } from 'commander';
import { flattenSchedule } from '../clients/outages/scheduleDays.js';
import { OUTAGE_SOURCES } from '../clients/outages/sources.js';
import { listOutageSources, refreshOutageSources } from '../services/outageRefreshService.js';
import { listSourceStatuses } from '../services/sourceStatusService.js';
import { printJson } from './printJson.js';
import { withContext } from './withContext.js';

function parseInstantMs(value) {
  const instantMs = Date.parse(value);
  if (!/^2\d{3}-\d{2}-\d{2}T.+(Z|[+-]\d{2}:?\d{2})$/i.test(value) || Number.isNaN(instantMs)) {
    throw new InvalidArgumentError('Use ISO 8601 with an offset, such as 2026-11-05T12:00+02:00.');
  }
  return instantMs;
}

async function readText(filePath) {
  return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
}

async function readMykolaivCatalogues(filePath, { queues, timeSeries }) {
  const directory = path.dirname(filePath);
  return {
    queuesText: await readText(queues ?? path.join(directory, 'queues.json')),
    timeSeriesText: await readText(timeSeries ?? path.join(directory, 'time_series.json')),
  };
}

async function printParsedFile(source, filePath, options) {
  const text = await readText(filePath);
  const catalogues = source === 'mykolaiv' ? await readMykolaivCatalogues(filePath, options) : {};
  const nowMs = options.now ?? Date.now();
  const schedule = OUTAGE_SOURCES[source].parseSchedule(text, { ...catalogues, nowMs });
  printJson(flattenSchedule(schedule));
}

async function printSourceStatuses(context) {
  const statusBySourceId = {};
  for (const { sourceId, ...status } of await listSourceStatuses(context)) {
    statusBySourceId[sourceId] = { state: status.failureCount > 0 ? 'failing' : 'ok', ...status };
  }
  for (const { sourceId, url } of listOutageSources(context)) {
    if (!url || !statusBySourceId[sourceId]) {
      statusBySourceId[sourceId] = { state: url ? 'not fetched yet' : 'no URL set' };
    }
  }
  printJson(statusBySourceId);
}

export function addSourceCommands(program) {
  const sources = program.command('sources').description('official outage and price sources');

  sources
    .command('status')
    .description("show each source's last success and last error")
    .action(withContext(printSourceStatuses));

  sources
    .command('refresh')
    .description('fetch the outage sources now, except those in backoff')
    .action(
      withContext(async context => {
        await refreshOutageSources(context);
        await printSourceStatuses(context);
      }),
    );

  sources
    .command('parse')
    .description('print the days and windows of a saved reply as JSON; needs no database')
    .addArgument(
      new Argument('<source>', 'format of the file').choices(Object.keys(OUTAGE_SOURCES)),
    )
    .argument('<file>', 'the saved reply, in UTF-8')
    .option('--now <instant>', 'time of the fetch (default: the current time)', parseInstantMs)
    .option('--queues <file>', 'mykolaiv: queue catalogue (default: queues.json beside <file>)')
    .option(
      '--time-series <file>',
      'mykolaiv: half-hour catalogue (default: time_series.json beside <file>)',
    )
    .action(printParsedFile);
}
