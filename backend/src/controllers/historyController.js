import * as historyService from '../services/historyService.js';
import * as telemetryService from '../services/telemetryService.js';

export async function uploadSamples(req, res) {
  await telemetryService.storeSamples(req.context, {
    siteId: req.auth.siteId,
    samples: req.body.samples,
  });
  res.status(204).end();
}

export async function getTelemetry(req, res) {
  res.json(await telemetryService.getLatestTelemetry(req.context, { siteId: req.auth.siteId }));
}

export async function getHistory(req, res) {
  const query = { siteId: req.auth.siteId, range: req.query.range };
  res.json(await historyService.getHistory(req.context, query));
}

export async function listDailyEnergy(req, res) {
  const query = { siteId: req.auth.siteId, dayCount: req.query.days };
  res.json(await historyService.listDailyEnergy(req.context, query));
}

export async function getLoadProfile(req, res) {
  const query = { siteId: req.auth.siteId };
  res.json({ loadProfileKW: await historyService.getLoadProfile(req.context, query) });
}
