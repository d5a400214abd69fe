import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { recordSourceFailure } from '../../src/repositories/sourceStatusRepository.js';
import * as payloads from '../support/outagePayloads.js';
import { runScript } from '../support/runScript.js';
import { startTestBackend } from '../support/testBackend.js';

const directory = await mkdtemp(path.join(tmpdir(), 'komora-sources-'));
after(() => rm(directory, { recursive: true }));

async function runParseCommand(source, text, now = '2027-01-12T12:00+02:00') {
  const filePath = path.join(directory, 'reply');
  await writeFile(filePath, text);
  const scriptArguments = ['sources', 'parse', source, filePath, '--now', now];
  return runScript('cli/admin.js', { scriptArguments });
}

describe('admin sources parse', () => {
  it('prints days and merged windows without a database', async () => {
    const text = payloads.buildYasnoReply(
      payloads.buildYasnoDay('2027-01-12', [[1380, 1440]]),
      payloads.buildYasnoDay('2027-01-13', [[0, 60]]),
    );

    const { stdout } = await runParseCommand('yasno', text);

    assert.deepEqual(JSON.parse(stdout), {
      days: [
        { group: '1.1', date: '2027-01-12', status: 'scheduled' },
        { group: '1.1', date: '2027-01-13', status: 'scheduled' },
      ],
      windows: [
        {
          group: '1.1',
          start: '2027-01-12T21:00:00.000Z',
          end: '2027-01-12T23:00:00.000Z',
          kind: 'planned',
        },
      ],
    });
  });

  it("finds Mykolaiv's catalogues beside the file", async () => {
    const { queuesText, timeSeriesText } = payloads.MYKOLAIV_CATALOGUES;
    await writeFile(path.join(directory, 'queues.json'), queuesText);
    await writeFile(path.join(directory, 'time_series.json'), timeSeriesText);

    const { stdout } = await runParseCommand(
      'mykolaiv',
      payloads.buildMykolaivReply({ 47: 'OFF' }),
    );

    assert.equal(JSON.parse(stdout).windows[0].start, '2027-01-12T21:00:00.000Z');
  });

  it('exits with 1 and the cause for a challenge page', async () => {
    const { exitCode, stderr } = await runParseCommand('dtek', payloads.CHALLENGE_PAGE);

    assert.equal(exitCode, 1);
    assert.match(stderr, /BLOCKED/);
  });

  it('refuses --now without an offset', async () => {
    const { stderr } = await runParseCommand('yasno', '{}', '2027-01-12T12:00');

    assert.match(stderr, /--now.*with an offset/);
  });
});

describe('admin sources status', () => {
  it("shows a source's last error", async test => {
    const { context, database, stop } = await startTestBackend();
    test.after(stop);
    await recordSourceFailure(context.pool, {
      sourceId: 'yasno:kyiv',
      message: 'BLOCKED',
      nowMs: payloads.NOW_MS,
    });

    const { stdout } = await runScript('cli/admin.js', {
      scriptArguments: ['sources', 'status'],
      env: { DATABASE_URL: database.url },
    });

    assert.equal(JSON.parse(stdout)['yasno:kyiv'].lastError, 'BLOCKED');
  });
});
