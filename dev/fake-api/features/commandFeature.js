import { COMMAND_TIMEOUT_MS, validateCommand } from '@komora/domain/commands';
import { SECOND_MS } from '@komora/domain/time';

import { findPendingCommand, getTelemetry } from '../fakeBattery.js';
import { buildCommand } from '../fixtures.js';
import { createHttpError, listUserSites, rejectViolation } from '../guards.js';
import { getPage } from '../paging.js';

function createCommand({ state, clock }, { site, user, body }) {
  const nowMs = clock.now();
  if (findPendingCommand(state, site.id)) {
    throw createHttpError(409, 'COMMAND_PENDING');
  }
  rejectViolation(validateCommand(body, { site, telemetry: getTelemetry(state, site), nowMs }));
  const createdBy = { id: user.id, name: user.name };
  const command = buildCommand({ ...body, siteId: site.id, createdBy }, nowMs);
  if (Date.parse(command.expiresAt) <= nowMs) {
    throw createHttpError(422, 'COMMAND_EXPIRED');
  }
  state.commands.push(command);
  return command;
}

function buildCommandScenario(id, label, changes) {
  const defaults = {
    commandOutcome: 'confirmed',
    commandReplyDelayMs: 0,
    isControlForbidden: false,
  };
  return {
    id,
    label,
    group: 'Commands',
    run: ({ state }) => Object.assign(state, defaults, changes),
  };
}

export const commandFeature = {
  addRoutes(router, context) {
    const { state } = context;

    router.post('/sites/:siteId/commands', (request, response) => {
      const repeatedCommand = state.commands.find(({ id }) => id === request.body.id);
      const command = repeatedCommand ?? createCommand(context, request);
      const sendReply = () => response.status(repeatedCommand ? 200 : 202).json(command);
      if (state.commandReplyDelayMs === 0) {
        sendReply();
        return;
      }
      const timer = setTimeout(sendReply, state.commandReplyDelayMs);
      response.on('close', () => clearTimeout(timer));
    });

    router.get('/sites/:siteId/commands', ({ site, query }, response) => {
      const commands = state.commands.filter(command => command.siteId === site.id);
      response.json(getPage(commands.reverse(), query));
    });

    router.get('/commands/:commandId', ({ user, params }, response) => {
      const command = state.commands.find(({ id }) => id === params.commandId);
      if (!listUserSites(state, user.id).some(site => site.id === command?.siteId)) {
        throw createHttpError(404, 'NOT_FOUND');
      }
      response.json(command);
    });
  },
  scenarios: [
    buildCommandScenario('command-delay', 'Delay the reply beyond 20 s', {
      commandOutcome: 'timedOut',
      commandReplyDelayMs: COMMAND_TIMEOUT_MS + 5 * SECOND_MS,
    }),
    buildCommandScenario('command-unconfirmed', 'Accept, but never confirm', {
      commandOutcome: 'timedOut',
    }),
    buildCommandScenario('command-rejected', 'Reject commands', { commandOutcome: 'rejected' }),
    buildCommandScenario('control-forbidden', 'Answer writes with 403', {
      isControlForbidden: true,
    }),
    buildCommandScenario('command-confirmed', 'Confirm commands', {}),
  ],
};
