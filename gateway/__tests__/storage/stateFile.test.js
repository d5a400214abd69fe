import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { INITIAL_STATE } from '../../src/storage/initialState.js';
import { readStateFile, writeStateFile } from '../../src/storage/stateFile.js';
import { createStateDirectory } from '../support/stateDirectory.js';

describe('readStateFile', () => {
  it('reports a new directory as missing, not as corrupt', async () => {
    const stateDirectory = path.join(createStateDirectory(), 'new');
    assert.deepEqual(await readStateFile(stateDirectory), { status: 'missing' });
  });

  it('returns the saved state whichever byte of one copy has changed', async () => {
    const stateDirectory = createStateDirectory();
    const filePath = path.join(stateDirectory, 'state.json');
    const content = { state: INITIAL_STATE, savedAtMs: 1000 };
    await writeStateFile(stateDirectory, content);
    const bytes = readFileSync(filePath);
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(127), async (index, byte) => {
        writeFileSync(filePath, bytes.with(index, byte));
        assert.deepEqual(await readStateFile(stateDirectory), { status: 'loaded', ...content });
      }),
      { seed: 20260115 },
    );
  });

  it('refuses the state of another format version', async () => {
    const stateDirectory = createStateDirectory();
    const content = { version: 2, savedAtMs: 0, state: {} };
    const checksum = hash('sha256', JSON.stringify(content));
    writeFileSync(
      path.join(stateDirectory, 'state.json'),
      JSON.stringify({ checksum, ...content }),
    );
    await assert.rejects(readStateFile(stateDirectory), /has version 2, expected 1/);
  });
});
