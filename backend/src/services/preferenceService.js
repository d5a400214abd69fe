import { resolvePrefs } from '@komora/domain/preferences';
import * as preferenceRepository from '../repositories/preferenceRepository.js';

export async function getPrefs({ pool }, { userId }) {
  const { overrides, isOperator } = await preferenceRepository.findPreferences(pool, { userId });
  return { userId, ...resolvePrefs(overrides, { isOperator }) };
}

// Site ids are compared as strings, and PostgreSQL prints them in lower case.
function normalizeSiteIds(siteIds) {
  return [...new Set(siteIds.map(siteId => siteId.toLowerCase()))];
}

export async function updatePrefs(context, { userId, changes }) {
  const mutedSiteIds = changes.mutedSiteIds && normalizeSiteIds(changes.mutedSiteIds);
  await preferenceRepository.mergePreferences(context.pool, {
    userId,
    changes: { ...changes, mutedSiteIds },
  });
  return getPrefs(context, { userId });
}

/** Returns a Map from each of `siteIds` to the `{userId, prefs}` of its members. */
export async function getMemberPrefsBySite(db, { siteIds }) {
  const membersBySiteId = new Map(siteIds.map(siteId => [siteId, []]));
  const members = await preferenceRepository.listMemberPreferences(db, { siteIds });
  for (const { siteId, userId, overrides, isOperator } of members) {
    membersBySiteId.get(siteId).push({ userId, prefs: resolvePrefs(overrides, { isOperator }) });
  }
  return membersBySiteId;
}
