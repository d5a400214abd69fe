import { createHash } from 'node:crypto';
import { mkdir, open, readFile } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

const STATE_VERSION = 1;
// Memory cards damage files, and the state holds the only record of the owner's inverter settings.
const STATE_FILE_NAMES = ['state.json', 'state.backup.json'];

function calculateChecksum(content) {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex');
}

async function readVerifiedFile(filePath) {
  const { checksum, ...content } = JSON.parse(await readFile(filePath, 'utf8'));
  if (checksum !== calculateChecksum(content)) {
    throw new Error(`${filePath} does not match its checksum`);
  }
  return content;
}

/** A rename survives a power loss only once its directory has been flushed. */
async function flushDirectory(directory) {
  const handle = await open(directory, 'r');
  await handle.sync().finally(() => handle.close());
}

/**
 * Reads the first intact copy. Returns `{status: 'loaded', state, savedAtMs}`, `{status: 'missing'}`
 * or `{status: 'corrupt'}`. Throws for another format version, so a downgrade overwrites nothing.
 */
export async function readStateFile(stateDirectory) {
  await mkdir(stateDirectory, { recursive: true, mode: 0o700 });
  const outcomes = await Promise.allSettled(
    STATE_FILE_NAMES.map(name => readVerifiedFile(path.join(stateDirectory, name))),
  );
  const content = outcomes.find(outcome => outcome.status === 'fulfilled')?.value;
  if (!content) {
    const accessError = outcomes.find(({ reason }) => reason.code === 'EACCES')?.reason;
    if (accessError) {
      throw accessError;
    }
    const isMissing = outcomes.every(({ reason }) => reason.code === 'ENOENT');
    return { status: isMissing ? 'missing' : 'corrupt' };
  }
  if (content.version !== STATE_VERSION) {
    throw new Error(
      `The state in ${stateDirectory} has version ${content.version}, expected ${STATE_VERSION}`,
    );
  }
  return { status: 'loaded', state: content.state, savedAtMs: content.savedAtMs };
}

/** Replaces each copy atomically, one after the other. */
export async function writeStateFile(stateDirectory, { state, savedAtMs }) {
  const content = { version: STATE_VERSION, savedAtMs, state };
  const text = JSON.stringify({ checksum: calculateChecksum(content), ...content });
  for (const name of STATE_FILE_NAMES) {
    await writeFileAtomic(path.join(stateDirectory, name), text, { mode: 0o600 });
  }
  if (process.platform !== 'win32') {
    await flushDirectory(stateDirectory);
  }
}
