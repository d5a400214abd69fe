import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DEFAULT_TEMPERATURE_THRESHOLDS } from '@komora/domain/temperature';
import { getSite } from '../../src/services/siteService.js';
import { createTestSite } from '../support/builders.js';
import { runScript } from '../support/runScript.js';
import { startTestBackend } from '../support/testBackend.js';

const { context, database, requestAs, stop } = await startTestBackend();
after(stop);

const highWarning = { trigger: 35, clear: 32 };

function createNmcSiteWithOverride() {
  return createTestSite(context, {
    chemistry: 'nmc',
    temperatureThresholdOverrides: { highWarning },
  });
}

function runAdminCommand(commandLine) {
  return runScript('cli/admin.js', {
    scriptArguments: commandLine.split(' '),
    env: { DATABASE_URL: database.url },
  });
}

describe('admin temperature', { concurrency: true }, () => {
  it("shows the chemistry's defaults merged with the site's overrides", async () => {
    const { site } = await createNmcSiteWithOverride();

    const { stdout } = await runAdminCommand(`temperature show ${site.id}`);

    assert.deepEqual(JSON.parse(stdout), { ...DEFAULT_TEMPERATURE_THRESHOLDS.nmc, highWarning });
  });

  it("adds a changed threshold to the gateway's configuration", async () => {
    const { site, gateway } = await createNmcSiteWithOverride();

    await runAdminCommand(`temperature set ${site.id} chargeBlockedLow --trigger -2,5 --clear 1`);

    const { body } = await requestAs(gateway).get('/gateway/config').expect(200);
    assert.deepEqual(body.config.site.temperatureThresholds, {
      ...site.temperatureThresholds,
      chargeBlockedLow: { trigger: -2.5, clear: 1 },
    });
  });

  it('names the rule that a threshold violates', async () => {
    const { site } = await createNmcSiteWithOverride();

    const { stderr } = await runAdminCommand(
      `temperature set ${site.id} highWarning --trigger 38 --clear 41`,
    );

    assert.match(stderr, /clear of highWarning must be below its trigger/);
  });

  it('refuses a chemistry whose defaults conflict with an override', async () => {
    const { site } = await createTestSite(context, {
      temperatureThresholdOverrides: { chargeBlockedHigh: { trigger: 50, clear: 45 } },
    });

    const { stderr } = await runAdminCommand(`sites update ${site.id} --chemistry nmc`);

    assert.match(stderr, /chargeBlockedHigh must not exceed trigger of dischargeBlockedHigh/);
    assert.deepEqual(await getSite(context, { siteId: site.id }), site);
  });

  it("resets a site to its chemistry's defaults", async () => {
    const { site } = await createNmcSiteWithOverride();

    const { stdout } = await runAdminCommand(`temperature reset ${site.id}`);

    assert.deepEqual(JSON.parse(stdout), DEFAULT_TEMPERATURE_THRESHOLDS.nmc);
  });
});
