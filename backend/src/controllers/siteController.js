import * as memberService from '../services/memberService.js';
import * as siteService from '../services/siteService.js';

export async function listSites(req, res) {
  res.json(await siteService.listUserSites(req.context, { userId: req.auth.userId }));
}

export async function listMembers(req, res) {
  res.json(await memberService.listMembers(req.context, { siteId: req.auth.siteId }));
}

export async function removeMember(req, res) {
  await memberService.removeMember(req.context, {
    siteId: req.auth.siteId,
    userId: req.params.userId,
  });
  res.status(204).end();
}
