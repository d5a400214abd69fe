import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'komora-gateway-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true, force: true }));

/** Returns an empty directory that is deleted when the test process exits. */
export function createStateDirectory() {
  return mkdtempSync(path.join(rootDirectory, 'state-'));
}
