import * as gatewayUpdateService from '../services/gatewayUpdateService.js';
import { createDisconnectSignal } from '../utils/disconnectSignal.js';

export async function getConfig(req, res) {
  res.json(await gatewayUpdateService.getConfig(req.context, req.auth));
}

export async function waitForUpdates(req, res) {
  const updates = await gatewayUpdateService.waitForUpdates(req.context, {
    ...req.auth,
    knownVersion: req.query.configVersion,
    signal: createDisconnectSignal(res),
  });
  res.json(updates);
}
