import * as regionService from '../services/regionService.js';
import * as siteOutageService from '../services/siteOutageService.js';

export async function listRegions(req, res) {
  res.json(await regionService.listRegions(req.context));
}

export async function getGroupOutages(req, res) {
  const { region: regionId, group } = req.query;
  res.json(await regionService.getGroupOutages(req.context, { regionId, group }));
}

export async function getSiteOutages(req, res) {
  res.json(await siteOutageService.getSiteOutages(req.context, { siteId: req.auth.siteId }));
}

export async function updateOutageSettings(req, res) {
  const { siteId, role } = req.auth;
  const changes = req.body;
  const site = await siteOutageService.updateOutageSettings(req.context, { siteId, changes });
  res.json({ ...site, role });
}

export async function addMarkedWindow(req, res) {
  const { siteId } = req.auth;
  const window = await siteOutageService.addMarkedWindow(req.context, { siteId, window: req.body });
  res.status(201).json(window);
}

export async function removeMarkedWindow(req, res) {
  await siteOutageService.removeMarkedWindow(req.context, {
    siteId: req.auth.siteId,
    windowId: req.params.windowId,
  });
  res.status(204).end();
}
