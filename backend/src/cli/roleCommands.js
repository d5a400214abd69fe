import { Argument } from 'commander';
import { getUserByLogin } from '../services/accountService.js';
import { listMembers, removeMember, setMemberRole } from '../services/memberService.js';
import { parseId } from './argumentParsers.js';
import { printJson } from './printJson.js';
import { withSite } from './withContext.js';

async function runList(context, siteId) {
  printJson(await listMembers(context, { siteId }));
}

async function runGrant(context, siteId, login, role) {
  const user = await getUserByLogin(context, { login });
  await setMemberRole(context, { siteId, userId: user.id, role });
  await runList(context, siteId);
}

async function runRevoke(context, siteId, login) {
  const user = await getUserByLogin(context, { login });
  await removeMember(context, { siteId, userId: user.id });
  await runList(context, siteId);
}

export function addRoleCommands(program) {
  const roles = program.command('roles').description('manage who can view or control a site');

  roles
    .command('grant')
    .description('add a user to a site, or change the role')
    .argument('<siteId>', 'site', parseId)
    .argument('<login>', 'login or email')
    .addArgument(new Argument('<role>', 'role').choices(['owner', 'operator', 'viewer']))
    .action(withSite(runGrant));

  roles
    .command('revoke')
    .description('remove a user from a site')
    .argument('<siteId>', 'site', parseId)
    .argument('<login>', 'login or email')
    .action(withSite(runRevoke));

  roles
    .command('list')
    .description("list a site's members")
    .argument('<siteId>', 'site', parseId)
    .action(withSite(runList));
}
