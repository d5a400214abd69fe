import { validateMarkingAllowed, validateOutageGroup } from '@komora/domain/outageSettings';
import {
  listPlannedWindows,
  listRemainingWindows,
  validateMarkedWindow,
} from '@komora/domain/outageWindows';
import { getDayRange, getLocalDate } from '@komora/domain/time';
import { withTransaction } from '../db/transaction.js';
import { assertNoViolation, createNotFoundError } from '../errors.js';
import { bumpGatewayConfig } from '../repositories/gatewayConfigRepository.js';
import { enqueueReplan } from '../repositories/jobRepository.js';
import * as siteOutageRepository from '../repositories/siteOutageRepository.js';
import { lockSite, updateSite } from '../repositories/siteRepository.js';
import { getLoadProfile } from './historyService.js';
import { serializeSiteOutages } from './outageSerializers.js';
import { listRegions, loadGroupSchedule } from './regionService.js';
import { getSite } from './siteService.js';

/** Sends changed outages to the site's gateway and has its plan recalculated. */
async function propagateOutageChange(db, siteId) {
  await bumpGatewayConfig(db, [siteId]);
  await enqueueReplan(db, siteId);
}

async function loadSiteOutages(context, { id: siteId, regionId, outageGroup, timezone }) {
  const { pool, clock } = context;
  const endsAfterMs = getDayRange(getLocalDate(clock.now(), timezone), timezone).startMs;
  return serializeSiteOutages({
    ...(await loadGroupSchedule(context, { regionId, group: outageGroup })),
    markedWindows: await siteOutageRepository.listMarkedWindows(pool, { siteId, endsAfterMs }),
    isGroupUnconfirmed: await siteOutageRepository.isGroupUnconfirmed(pool, { siteId }),
  });
}

/** Returns the API's SiteOutages: the official schedule, or the windows that the owner marked. */
export async function getSiteOutages(context, { siteId }) {
  return loadSiteOutages(context, await getSite(context, { siteId }));
}

/** Returns the `outages` section of the gateway's configuration. */
export async function getGatewayOutages(context, { site }) {
  const { windows, emergencyUntil } = await loadSiteOutages(context, site);
  const plannedWindows = listRemainingWindows(listPlannedWindows(windows), context.clock.now());
  return {
    chargeBeforeOutages: site.chargeBeforeOutages,
    emergencyUntil,
    windows: plannedWindows.map(({ start, end }) => ({ start, end })),
    loadProfileKW: await getLoadProfile(context, { siteId: site.id }),
  };
}

/** Saves the settings that are defined. Saving a region and group also confirms the group. */
export async function updateOutageSettings(context, { siteId, changes }) {
  const { regionId, outageGroup } = changes;
  if (regionId) {
    const region = (await listRegions(context)).find(({ id }) => id === regionId);
    assertNoViolation(validateOutageGroup(region, outageGroup));
  }
  return withTransaction(context.pool, async db => {
    const site = await updateSite(db, { siteId, changes });
    if (regionId) {
      await siteOutageRepository.confirmGroup(db, { siteId });
    }
    await propagateOutageChange(db, siteId);
    return site;
  });
}

export async function addMarkedWindow(context, { siteId, window }) {
  const site = await getSite(context, { siteId });
  const { region } = await loadSiteOutages(context, site);
  assertNoViolation(validateMarkingAllowed(region), 409);
  return withTransaction(context.pool, async db => {
    await lockSite(db, { siteId });
    const nowMs = context.clock.now();
    const markedWindows = await siteOutageRepository.listMarkedWindows(db, {
      siteId,
      endsAfterMs: nowMs,
    });
    assertNoViolation(
      validateMarkedWindow(window, { markedWindows, timezone: site.timezone, nowMs }),
    );
    await propagateOutageChange(db, siteId);
    return siteOutageRepository.insertMarkedWindow(db, { siteId, ...window });
  });
}

export function removeMarkedWindow({ pool }, { siteId, windowId }) {
  return withTransaction(pool, async db => {
    if (!(await siteOutageRepository.deleteMarkedWindow(db, { siteId, windowId }))) {
      throw createNotFoundError(`Outage window ${windowId}`);
    }
    await propagateOutageChange(db, siteId);
  });
}
