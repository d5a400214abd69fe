import { createPublicKey, hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

function parsePublicKey(pem, filePath) {
  try {
    return createPublicKey(pem);
  } catch (cause) {
    const message = `${filePath} is not a PEM certificate, public key or unencrypted private key`;
    throw new Error(message, { cause });
  }
}

async function printPin(filePath) {
  const pem = await (filePath === '-' ? buffer(process.stdin) : readFile(filePath));
  const publicKey = parsePublicKey(pem, filePath);
  console.log(hash('sha256', publicKey.export({ type: 'spki', format: 'der' }), 'base64'));
}

export function addPinCommand(program) {
  program
    .command('pin')
    .description('print the TLS pin (base64 SHA-256 of the public key); needs no database')
    .argument('<file>', 'PEM certificate, chain, public key or private key; - for standard input')
    .action(printPin);
}
