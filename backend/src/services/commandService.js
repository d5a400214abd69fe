import { isDeepStrictEqual } from 'node:util';
import { COMMAND_TIMEOUT_MS, validateCommand } from '@komora/domain/commands';
import { SECOND_MS } from '@komora/domain/time';
import { withTransaction } from '../db/transaction.js';
import {
  assertNoViolation,
  createNotFoundError,
  createValidationError,
  RequestError,
} from '../errors.js';
import * as commandRepository from '../repositories/commandRepository.js';
import { wakeGateways } from '../repositories/gatewayConfigRepository.js';
import { enqueueReplan } from '../repositories/jobRepository.js';
import { getSite } from './siteService.js';
import { getLatestTelemetry } from './telemetryService.js';

const PARAMETER_NAMES_BY_TYPE = {
  charge: ['powerKW', 'durationMin'],
  discharge: ['powerKW', 'durationMin'],
  idle: ['durationMin'],
  setMode: ['mode'],
  setLimits: ['socMin', 'socMax'],
};

const FIELD_BY_VIOLATION_CODE = {
  POWER_RANGE: 'powerKW',
  DURATION_RANGE: 'durationMin',
  MODE_UNKNOWN: 'mode',
  SOC_MIN_RANGE: 'socMin',
  SOC_MAX_RANGE: 'socMax',
  SOC_LIMIT_GAP: 'socMax - socMin',
};

const TYPES_THAT_CHANGE_THE_PLAN = ['setMode', 'setLimits'];

function pickCommandFields(command) {
  const fieldNames = ['id', 'type', ...PARAMETER_NAMES_BY_TYPE[command.type]];
  return Object.fromEntries(fieldNames.map(name => [name, command[name]]));
}

function isSameCommand(first, second) {
  return (
    first.siteId === second.siteId &&
    isDeepStrictEqual(pickCommandFields(first), pickCommandFields(second))
  );
}

function calculateExpiryMs(requestedExpiresAt, nowMs) {
  const requestedMs = requestedExpiresAt ? Date.parse(requestedExpiresAt) : Infinity;
  if (requestedMs <= nowMs) {
    throw new RequestError(422, 'COMMAND_EXPIRED', `expiresAt ${requestedExpiresAt} has passed`);
  }
  return Math.min(requestedMs, nowMs + COMMAND_TIMEOUT_MS);
}

/** Returns the stored command with the id of `command`, provided that it is the same command. */
async function findStoredCommand({ pool, clock }, { siteId, command }) {
  const stored = await commandRepository.findCommand(pool, {
    commandId: command.id,
    nowMs: clock.now(),
  });
  if (stored && !isSameCommand(stored, { ...command, siteId })) {
    const message = `id ${command.id} belongs to another command`;
    throw new RequestError(409, 'COMMAND_ID_CONFLICT', message);
  }
  return stored;
}

async function insertValidCommand(context, { siteId, userId, command, expiresAt }) {
  const [site, telemetry] = await Promise.all([
    getSite(context, { siteId }),
    getLatestTelemetry(context, { siteId }),
  ]);
  const nowMs = context.clock.now();
  const violation = validateCommand(command, { site, telemetry, nowMs });
  assertNoViolation(violation, 422, FIELD_BY_VIOLATION_CODE[violation?.code]);
  const expiresAtMs = calculateExpiryMs(expiresAt, nowMs);

  return withTransaction(context.pool, async db => {
    await commandRepository.expireOverdueCommands(db, { siteId, nowMs });
    const isInserted = await commandRepository.insertCommand(db, {
      command,
      siteId,
      userId,
      nowMs,
      expiresAtMs,
    });
    if (isInserted) {
      await wakeGateways(db, [siteId]);
    }
    return isInserted;
  });
}

/** Returns `{command, isNew}`. `request.id` is the idempotency key: a repeat is not run again. */
export async function createCommand(context, { siteId, userId, request }) {
  const command = pickCommandFields({ ...request, id: request.id.toLowerCase() });
  const repeatedCommand = await findStoredCommand(context, { siteId, command });
  if (repeatedCommand) {
    return { command: repeatedCommand, isNew: false };
  }

  const { expiresAt } = request;
  const isNew = await insertValidCommand(context, { siteId, userId, command, expiresAt });
  // Also finds the command if a concurrent repeat inserted it first.
  const storedCommand = await findStoredCommand(context, { siteId, command });
  if (!storedCommand) {
    throw new RequestError(409, 'COMMAND_PENDING', 'Another command is pending for this site');
  }
  return { command: storedCommand, isNew };
}

export async function getCommand({ pool, clock }, { commandId, userId }) {
  const command = await commandRepository.findMemberCommand(pool, {
    commandId,
    userId,
    nowMs: clock.now(),
  });
  if (!command) {
    throw createNotFoundError('Command');
  }
  return command;
}

async function assertValidCursor(db, { siteId, cursor, nowMs }) {
  const command = await commandRepository.findCommand(db, { commandId: cursor, nowMs });
  if (command?.siteId !== siteId) {
    throw createValidationError('cursor', 'must be a nextCursor of this site');
  }
}

export async function listCommands({ pool, clock }, { siteId, cursor, limit }) {
  const nowMs = clock.now();
  if (cursor) {
    await assertValidCursor(pool, { siteId, cursor, nowMs });
  }
  const commands = await commandRepository.listCommands(pool, {
    siteId,
    afterCommandId: cursor,
    limit: limit + 1,
    nowMs,
  });
  const items = commands.slice(0, limit);
  return { items, nextCursor: commands.length > limit ? items.at(-1).id : null };
}

export async function recordCommandResult({ pool, clock, metrics }, { siteId, commandId, result }) {
  const nowMs = clock.now();
  const command = await commandRepository.findCommand(pool, { commandId, nowMs });
  if (command?.siteId !== siteId) {
    throw createNotFoundError('Command');
  }

  await withTransaction(pool, async db => {
    if (!(await commandRepository.resolveCommand(db, { commandId, result, nowMs }))) {
      return;
    }
    if (result.status === 'confirmed' && TYPES_THAT_CHANGE_THE_PLAN.includes(command.type)) {
      await enqueueReplan(db, siteId);
    }
    const durationSeconds = (nowMs - Date.parse(command.createdAt)) / SECOND_MS;
    metrics.commandDuration.observe({ status: result.status }, durationSeconds);
  });
}
