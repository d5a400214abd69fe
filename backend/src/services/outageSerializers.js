import {
  getEmergencyUntil,
  listRemainingWindows,
  listScheduleDates,
  mergeOutageWindows,
} from '@komora/domain/outageWindows';
import { getDayRange, KYIV_TIME_ZONE } from '@komora/domain/time';

/** Builds the API's Region. `snapshot` is its last successful fetch; null if it is not connected. */
export function serializeRegion({ source, ...region }, snapshot) {
  return { ...region, groups: snapshot?.groups ?? [], sourceConnected: Boolean(snapshot) };
}

/** Builds the API's GroupOutages from the group's stored `days`, from yesterday on. */
export function serializeGroupOutages({ region, group, snapshot, days, nowMs }) {
  const dates = listScheduleDates(nowMs, KYIV_TIME_ZONE);
  const origin = {
    regionId: region?.id ?? null,
    group,
    fetchedAt: snapshot?.fetchedAt ?? null,
    sourceName: snapshot ? region.sourceNameEn : null,
  };
  const windows = listRemainingWindows(
    mergeOutageWindows(days.flatMap(day => day.windows)),
    getDayRange(dates[0], KYIV_TIME_ZONE).startMs,
  );
  return {
    ...origin,
    notice: snapshot?.notice ?? null,
    emergencyUntil: getEmergencyUntil(days, nowMs),
    days: (snapshot ? dates : []).map(date => ({
      date,
      status: days.find(day => day.date === date)?.status ?? 'unpublished',
    })),
    windows: windows.map(window => ({ ...origin, ...window })),
  };
}

/** Builds the API's SiteOutages. Without a `snapshot`, `markedWindows` are the schedule. */
export function serializeSiteOutages({ markedWindows, isGroupUnconfirmed, ...schedule }) {
  const { region, group, snapshot } = schedule;
  if (!snapshot) {
    const windows = markedWindows.map(({ start, end }) => ({ start, end, kind: 'planned' }));
    return {
      ...serializeGroupOutages({ ...schedule, days: [{ windows }] }),
      region: region ? serializeRegion(region, null) : null,
      groupNeedsConfirmation: false,
      markedWindows,
    };
  }
  return {
    ...serializeGroupOutages(schedule),
    region: serializeRegion(region, snapshot),
    groupNeedsConfirmation: isGroupUnconfirmed || !snapshot.groups.includes(group),
    markedWindows: [],
  };
}
