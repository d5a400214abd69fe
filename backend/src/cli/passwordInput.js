import { randomInt } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { Option } from 'commander';

// Lower case without look-alike characters, for typing on a phone. 16 characters give 79 bits.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;

// No option takes the password itself: arguments show in the process list and the shell history.
export const passwordStdinOption = new Option(
  '--password-stdin',
  'read the password from standard input instead of generating and printing one',
);

function generateGroup() {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Returns `{password, generatedPassword}`; the latter is undefined for a supplied password. */
export async function obtainPassword({ passwordStdin }) {
  if (!passwordStdin) {
    const password = Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
    return { password, generatedPassword: password };
  }
  if (process.stdin.isTTY) {
    throw new Error('--password-stdin needs a pipe or a file; a terminal would echo the password');
  }
  return { password: (await text(process.stdin)).replace(/[\r\n]+$/, '') };
}
