import { HOUR_MS, toIsoString } from '@komora/domain/time';
import { insertMarkedWindow } from '../../src/repositories/siteOutageRepository.js';
import { insertSlot } from '../../src/repositories/slotRepository.js';
import { raiseAlarm } from '../../src/services/alarmService.js';
import { createCommand } from '../../src/services/commandService.js';
import { createTestSession, createTestUser } from './builders.js';
import { buildCommand } from './commands.js';

async function createAlarm(db, { siteId, nowMs }) {
  await raiseAlarm(db, { siteId, code: 'GRID_LOST', severity: 'warning', nowMs });
  return (await db.query('SELECT id FROM alarms WHERE site_id = $1', [siteId])).rows[0];
}

/** Creates one resource of the site for each path parameter of openapi.yaml; returns their ids. */
export async function createSiteResources(context, { site, owner }) {
  const { pool, clock } = context;
  const siteId = site.id;
  const nowMs = clock.now();
  const period = { start: toIsoString(nowMs + HOUR_MS), end: toIsoString(nowMs + 2 * HOUR_MS) };
  const slot = { siteId, ...period, action: 'charge', powerKW: 3, origin: 'user' };
  const commandOptions = { siteId, userId: owner.id, request: buildCommand() };
  return {
    siteId,
    userId: (await createTestUser(context, { site, role: 'viewer' })).id,
    deviceId: (await createTestSession(context, owner)).sessionId,
    commandId: (await createCommand(context, commandOptions)).command.id,
    alarmId: (await createAlarm(pool, { siteId, nowMs })).id,
    windowId: (await insertMarkedWindow(pool, { siteId, ...period })).id,
    slotId: (await insertSlot(pool, slot)).id,
  };
}
