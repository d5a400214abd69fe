import { createUser, findUserByLogin } from '@komora/backend/src/services/accountService.js';
import { setMemberRole } from '@komora/backend/src/services/memberService.js';
import { createSite, listSites } from '@komora/backend/src/services/siteService.js';
import { TEST_LOGINS } from '../testLogins.js';
import { DEV_SITES } from './devSites.js';

/** Creates the test logins and the sites that do not exist yet; resolves to `{users, sites}`. */
export async function seedAccounts(context, siteKeys) {
  const users = {};
  for (const [userKey, testLogin] of Object.entries(TEST_LOGINS)) {
    users[userKey] =
      (await findUserByLogin(context, testLogin)) ?? (await createUser(context, testLogin));
  }

  const existingSites = await listSites(context);
  const sites = {};
  for (const siteKey of siteKeys) {
    const { fields, roles } = DEV_SITES[siteKey];
    const site =
      existingSites.find(({ name }) => name === fields.name) ?? (await createSite(context, fields));
    for (const [userKey, role] of Object.entries(roles)) {
      await setMemberRole(context, { siteId: site.id, userId: users[userKey].id, role });
    }
    sites[siteKey] = site;
  }
  return { users, sites };
}
