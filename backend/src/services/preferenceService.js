import { resolvePrefs } from '@komora/domain/preferences';
import * as preferenceRepository from '../repositories/preferenceRepository.js';

export async function getPrefs({ pool }, { userId }) {
  const { overrides, isOperator } = await preferenceRepository.findPreferences(pool, { userId });
  return resolvePrefs(overrides, { isOperator });
}

export async function updatePrefs(context, { userId, changes }) {
  // Site ids are compared as strings, and PostgreSQL prints them in lower case.
  const mutedSiteIds = changes.mutedSiteIds?.map(siteId => siteId.toLowerCase());
  await preferenceRepository.mergePreferences(context.pool, {
    userId,
    changes: { ...changes, mutedSiteIds },
  });
  return getPrefs(context, { userId });
}

/** Returns `{userId, prefs}` for each member of the site. */
export async function listMemberPrefs(db, { siteId }) {
  const members = await preferenceRepository.listMemberPreferences(db, { siteId });
  return members.map(({ userId, overrides, isOperator }) => ({
    userId,
    prefs: resolvePrefs(overrides, { isOperator }),
  }));
}
