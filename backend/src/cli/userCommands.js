import { createUser, getUserByLogin, listUsers } from '../services/accountService.js';
import { setPassword } from '../services/passwordService.js';
import { parseEmail, parseLogin, parseName } from './argumentParsers.js';
import { obtainPassword, passwordStdinOption } from './passwordInput.js';
import { printJson } from './printJson.js';
import { withContext } from './withContext.js';

async function runCreate(context, options) {
  const { password, generatedPassword } = await obtainPassword(options);
  const user = await createUser(context, { ...options, password });
  printJson({ ...user, password: generatedPassword });
}

async function runResetPassword(context, login, options) {
  const user = await getUserByLogin(context, { login });
  const { password, generatedPassword } = await obtainPassword(options);
  await setPassword(context, { userId: user.id, password });
  printJson({ ...user, password: generatedPassword });
}

export function addUserCommands(program) {
  const users = program.command('users').description('manage accounts');

  users
    .command('create')
    .description('create an account')
    .requiredOption('--login <login>', 'sign-in name', parseLogin)
    .requiredOption('--email <email>', 'also accepted at sign-in', parseEmail)
    .requiredOption('--name <name>', 'shown to the other members of a site', parseName)
    .addOption(passwordStdinOption)
    .action(withContext(runCreate));

  users
    .command('list')
    .description('list all accounts')
    .action(withContext(async context => printJson(await listUsers(context))));

  users
    .command('reset-password')
    .description('replace the password, sign all devices out and lift a sign-in block')
    .argument('<login>', 'login or email')
    .addOption(passwordStdinOption)
    .action(withContext(runResetPassword));
}
