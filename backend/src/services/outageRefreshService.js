import { isDeepStrictEqual } from 'node:util';
import { listOutageChangeAlarms } from '@komora/domain/outageChanges';
import { DAY_MS, getLocalDate, KYIV_TIME_ZONE } from '@komora/domain/time';
import { OUTAGE_SOURCES } from '../clients/outages/sources.js';
import { REGIONS } from '../config/regions.js';
import { withTransaction } from '../db/transaction.js';
import { bumpGatewayConfig } from '../repositories/gatewayConfigRepository.js';
import { enqueueBackgroundReplans, enqueueJob } from '../repositories/jobRepository.js';
import * as outageScheduleRepository from '../repositories/outageScheduleRepository.js';
import * as siteOutageRepository from '../repositories/siteOutageRepository.js';
import { raiseAlarms } from './alarmService.js';
import { listRecentDays } from './regionService.js';
import { refreshSource } from './sourceStatusService.js';

const RETENTION_MS = 7 * DAY_MS;
const GROUPS_CHANGED_ALARM = { code: 'OUTAGE_GROUPS_CHANGED', severity: 'warning', params: {} };

/** Lists `{sourceId, region, url}` for each region with a client; `url` is undefined until set. */
export function listOutageSources({ config }) {
  return REGIONS.filter(region => region.source).map(region => ({
    sourceId: `${region.source}:${region.id}`,
    region,
    url: config.outageUrlByRegionId[region.id],
  }));
}

/** Enqueues one announcement for each group with sites whose days differ from the stored ones. */
async function enqueueGroupChanges(db, { regionId, schedule, snapshot, nowMs }) {
  const storedDays = await listRecentDays(db, { regionId, nowMs });
  const today = getLocalDate(nowMs, KYIV_TIME_ZONE);
  for (const group of await siteOutageRepository.listChosenGroups(db, { regionId })) {
    const days = schedule.days.filter(day => day.group === group);
    const previousDays = storedDays.filter(day => day.group === group);
    const isStored = day => previousDays.some(previousDay => isDeepStrictEqual(previousDay, day));
    if (days.some(day => day.date >= today && !isStored(day))) {
      const previousFetchMs = Date.parse(snapshot?.fetchedAt);
      // The first fetch has nothing to compare with.
      const alarms = snapshot
        ? listOutageChangeAlarms(days, { previousDays, previousFetchMs, nowMs })
        : [];
      await enqueueJob(db, 'announceOutageChange', { regionId, group, alarms });
    }
  }
}

async function needsGroupConfirmation(db, { regionId, schedule, snapshot }) {
  if (snapshot) {
    return !isDeepStrictEqual(snapshot.groups, schedule.groups);
  }
  // The first fetch replaces the marked windows of sites that could not choose a group before.
  const chosenGroups = await siteOutageRepository.listChosenGroups(db, { regionId });
  return schedule.groups.length > 0 && chosenGroups.includes(null);
}

async function refreshRegion({ pool, clock }, { region, url }) {
  const regionId = region.id;
  const known = await outageScheduleRepository.findRegionSnapshot(pool, { regionId });
  const nowMs = clock.now();
  const schedule = await OUTAGE_SOURCES[region.source].fetchSchedule(url, {
    knownGroups: known?.groups ?? [],
    parserState: known?.parserState,
    nowMs,
  });

  await withTransaction(pool, async db => {
    await outageScheduleRepository.lockRegion(db, { regionId });
    const snapshot = await outageScheduleRepository.findRegionSnapshot(db, { regionId });
    await enqueueGroupChanges(db, { regionId, schedule, snapshot, nowMs });
    await outageScheduleRepository.upsertSchedule(db, { regionId, schedule, nowMs });
    if (await needsGroupConfirmation(db, { regionId, schedule, snapshot })) {
      await siteOutageRepository.markGroupsUnconfirmed(db, { regionId });
      await enqueueJob(db, 'announceOutageChange', { regionId, alarms: [GROUPS_CHANGED_ALARM] });
    }
  });
}

/** Fetches and stores every configured source. A source that fails keeps its last data. */
export async function refreshOutageSources(context) {
  const configuredSources = listOutageSources(context).filter(source => source.url);
  await Promise.all(
    configuredSources.map(source =>
      refreshSource(context, {
        sourceId: source.sourceId,
        refresh: () => refreshRegion(context, source),
      }),
    ),
  );
}

/** Raises `alarms` for the sites of one `group`, or of the whole region, and updates them. */
export function announceOutageChange({ pool, clock }, { regionId, group, alarms }) {
  return withTransaction(pool, async db => {
    const siteIds = await siteOutageRepository.listRegionSiteIds(db, { regionId, group });
    const nowMs = clock.now();
    await bumpGatewayConfig(db, siteIds);
    await enqueueBackgroundReplans(db, siteIds);
    await raiseAlarms(
      db,
      siteIds.flatMap(siteId => alarms.map(alarm => ({ ...alarm, siteId, nowMs }))),
    );
  });
}

export async function deleteExpiredOutages({ pool, clock }) {
  const instantMs = clock.now() - RETENTION_MS;
  const date = getLocalDate(instantMs, KYIV_TIME_ZONE);
  await outageScheduleRepository.deleteDaysBefore(pool, { date });
  await siteOutageRepository.deleteMarkedWindowsBefore(pool, { instantMs });
}
