import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import selfsigned from 'selfsigned';
import { runScript } from '../support/runScript.js';

const leaf = await selfsigned.generate(null, { keyType: 'ec' });
const issuer = await selfsigned.generate(null, { keyType: 'ec' });
const directory = await mkdtemp(path.join(tmpdir(), 'komora-pin-'));
after(() => rm(directory, { recursive: true }));

// The body of a public key PEM is the SubjectPublicKeyInfo that phones hash.
const publicKeyInfo = Buffer.from(leaf.public.replace(/-----.*-----/g, ''), 'base64');
const expectedPin = hash('sha256', publicKeyInfo, 'base64');

async function runPinCommand(fileName, content) {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return runScript('cli/admin.js', { scriptArguments: ['pin', filePath] });
}

describe('admin pin', { concurrency: true }, () => {
  const contentByKind = {
    certificate: leaf.cert,
    chain: `${leaf.cert}\n${issuer.cert}`,
    'private key': leaf.private,
    'public key': leaf.public,
    'certificate saved with a BOM and CRLF': `\ufeff${leaf.cert.replace(/\r?\n/g, '\r\n')}`,
  };

  for (const [kind, content] of Object.entries(contentByKind)) {
    it(`prints the pin of a ${kind}`, async () => {
      assert.equal((await runPinCommand(kind, content)).stdout, `${expectedPin}\n`);
    });
  }

  it('reads standard input for "-"', async () => {
    const { stdout } = await runScript('cli/admin.js', {
      scriptArguments: ['pin', '-'],
      input: leaf.cert,
    });

    assert.equal(stdout, `${expectedPin}\n`);
  });

  it('names a file of another format', async () => {
    assert.match((await runPinCommand('notes.txt', 'text')).stderr, /notes.txt is not a PEM/);
  });
});
