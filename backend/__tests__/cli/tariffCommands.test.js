import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listPrices } from '../../src/services/priceService.js';
import { runScript } from '../support/runScript.js';
import { startScheduleBackend } from '../support/scheduleBackend.js';

const { context, database } = await startScheduleBackend();

function runTariffCommand(...commandArguments) {
  const scriptArguments = ['tariffs', ...commandArguments];
  return runScript('cli/admin.js', { scriptArguments, env: { DATABASE_URL: database.url } });
}

describe('admin tariffs', { concurrency: true }, () => {
  it('lists the rates by zone and band', async () => {
    const { stdout } = await runTariffCommand('list');
    assert.deepEqual(JSON.parse(stdout).twoZone, { day: 4.32, night: 2.16 });
  });

  it('sets a rate typed with a decimal comma', async () => {
    await runTariffCommand('set', 'fixed', 'day', '5,18');
    const [price] = await listPrices(context, { zone: 'fixed' });
    assert.equal(price.priceUahPerMWh, 5180);
  });

  it('names the valid bands when the zone lacks the given one', async () => {
    const { stderr } = await runTariffCommand('set', 'twoZone', 'peak', '6');
    assert.match(stderr, /band must be one of night, day for twoZone, received peak/);
  });
});
