import { addDays, getLocalDate, KYIV_TIME_ZONE } from '@komora/domain/time';
import { findRegion, REGIONS } from '../config/regions.js';
import { createNotFoundError } from '../errors.js';
import * as outageScheduleRepository from '../repositories/outageScheduleRepository.js';
import { serializeGroupOutages, serializeRegion } from './outageSerializers.js';

/** A source counts as connected while its URL is set and it has delivered groups at least once. */
function isConnected(snapshot, config) {
  return snapshot?.groups.length > 0 && Boolean(config.outageUrlByRegionId[snapshot.regionId]);
}

/** Lists stored days from yesterday on, since an outage underway can have begun before midnight. */
export function listRecentDays(db, { regionId, group, nowMs }) {
  const fromDate = addDays(getLocalDate(nowMs, KYIV_TIME_ZONE), -1);
  return outageScheduleRepository.listDays(db, { regionId, group, fromDate });
}

export async function listRegions({ pool, config }) {
  const snapshots = await outageScheduleRepository.listRegionSnapshots(pool);
  const connectedSnapshots = snapshots.filter(snapshot => isConnected(snapshot, config));
  return REGIONS.map(region =>
    serializeRegion(
      region,
      connectedSnapshots.find(snapshot => snapshot.regionId === region.id),
    ),
  );
}

/** Loads the input of the outage serializers for one group. */
export async function loadGroupSchedule({ pool, config, clock }, { regionId, group }) {
  const nowMs = clock.now();
  const storedSnapshot = await outageScheduleRepository.findRegionSnapshot(pool, { regionId });
  const snapshot = isConnected(storedSnapshot, config) ? storedSnapshot : null;
  const days = snapshot && group ? await listRecentDays(pool, { regionId, group, nowMs }) : [];
  return { region: findRegion(regionId), group, snapshot, days, nowMs };
}

export async function getGroupOutages(context, { regionId, group }) {
  const schedule = await loadGroupSchedule(context, { regionId, group });
  if (!schedule.region) {
    throw createNotFoundError(`Region ${regionId}`);
  }
  if (schedule.snapshot && !schedule.snapshot.groups.includes(group)) {
    throw createNotFoundError(`Group ${group} of region ${regionId}`);
  }
  return serializeGroupOutages(schedule);
}
