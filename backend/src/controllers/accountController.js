import * as accountService from '../services/accountService.js';
import * as passwordService from '../services/passwordService.js';

export async function getAccount(req, res) {
  res.json(await accountService.getUser(req.context, req.auth));
}

export async function changePassword(req, res) {
  await passwordService.changePassword(req.context, { ...req.body, ...req.auth });
  res.status(204).end();
}

export async function requestDeletion(req, res) {
  res.json(await accountService.requestDeletion(req.context, { ...req.body, ...req.auth }));
}

export async function cancelDeletion(req, res) {
  res.json(await accountService.cancelDeletion(req.context, req.auth));
}
