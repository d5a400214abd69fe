import * as deviceSessionService from '../services/deviceSessionService.js';
import * as signInService from '../services/signInService.js';
import { getClientNetwork } from '../utils/clientNetwork.js';

export async function signIn(req, res) {
  const clientNetwork = getClientNetwork(req);
  res.json(await signInService.signIn(req.context, { ...req.body, clientNetwork }));
}

export async function refreshTokens(req, res) {
  res.json(await deviceSessionService.refreshSession(req.context, req.body));
}

export async function signOut(req, res) {
  await deviceSessionService.signOut(req.context, req.body);
  res.status(204).end();
}

export async function listDevices(req, res) {
  res.json(await deviceSessionService.listDevices(req.context, req.auth));
}

export async function revokeDevice(req, res) {
  await deviceSessionService.revokeDevice(req.context, {
    userId: req.auth.userId,
    deviceId: req.params.deviceId,
  });
  res.status(204).end();
}
