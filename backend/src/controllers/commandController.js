import * as commandService from '../services/commandService.js';

export async function createCommand(req, res) {
  const { siteId, userId } = req.auth;
  const { command, isNew } = await commandService.createCommand(req.context, {
    siteId,
    userId,
    request: req.body,
  });
  res.status(isNew ? 202 : 200).json(command);
}

export async function getCommand(req, res) {
  const { commandId } = req.params;
  res.json(await commandService.getCommand(req.context, { commandId, userId: req.auth.userId }));
}

export async function listCommands(req, res) {
  const { cursor, limit } = req.query;
  res.json(
    await commandService.listCommands(req.context, { siteId: req.auth.siteId, cursor, limit }),
  );
}

export async function recordCommandResult(req, res) {
  await commandService.recordCommandResult(req.context, {
    siteId: req.auth.siteId,
    commandId: req.params.commandId,
    result: req.body,
  });
  res.status(204).end();
}
