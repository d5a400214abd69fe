import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { getSite } from '../../src/services/siteService.js';
import { createTestSite, createTestUser } from '../support/builders.js';
import { runScript } from '../support/runScript.js';
import { startTestBackend } from '../support/testBackend.js';

const { context, database, request, requestAs, stop } = await startTestBackend();
after(stop);

function runAdmin(commandLine, input) {
  const env = { DATABASE_URL: database.url };
  return runScript('cli/admin.js', { scriptArguments: commandLine.split(' '), env, input });
}

async function readOutput(commandLine, input) {
  const { exitCode, stdout, stderr } = await runAdmin(commandLine, input);
  assert.equal(exitCode, 0, stderr);
  return JSON.parse(stdout);
}

async function readError(commandLine, input) {
  const { exitCode, stderr } = await runAdmin(commandLine, input);
  assert.equal(exitCode, 1);
  return stderr;
}

function buildCreateUserCommand(login) {
  return `users create --login ${login} --email ${login}@example.com --name Owner`;
}

describe('admin users', { concurrency: true }, () => {
  it('creates an account with a generated password', async () => {
    const { password } = await readOutput(buildCreateUserCommand('Generated'));

    await request.post('/auth/login').send({ login: 'generated', password }).expect(200);
  });

  it('reads a password from a file saved with a BOM and CRLF', async () => {
    const password = 'supplied password';

    await readOutput(
      `${buildCreateUserCommand('piped')} --password-stdin`,
      `\ufeff${password}\r\n`,
    );

    await request.post('/auth/login').send({ login: 'piped', password }).expect(200);
  });

  it('refuses a short password', async () => {
    const message = await readError(`${buildCreateUserCommand('short')} --password-stdin`, 'short');

    assert.match(message, /password must have 10 to 128 characters/);
  });

  it('refuses a login that differs from an existing one only in case', async () => {
    const { login } = await createTestUser(context);

    assert.match(await readError(buildCreateUserCommand(login.toUpperCase())), /already taken/);
  });

  it('signs all devices out on a password reset', async () => {
    const user = await createTestUser(context);

    await readOutput(`users reset-password ${user.email}`);

    await requestAs(user).get('/me').expect(401);
  });
});

describe('admin sites', { concurrency: true }, () => {
  it('accepts a decimal comma', async () => {
    const site = await readOutput('sites create --name Дача --capacity-kwh 10,24 --max-power-kw 5');

    assert.equal(site.capacityKWh, 10.24);
  });

  it('refuses a power given in watts', async () => {
    const message = await readError('sites create --name A --capacity-kwh 10 --max-power-kw 5000');

    assert.match(message, /--max-power-kw.*from 0.1 to 999/);
  });

  it('refuses an unknown time zone', async () => {
    assert.match(await readError(`sites update ${randomUUID()} --timezone Kyiv`), /IANA time zone/);
  });

  it('changes only the given fields', async () => {
    const { site } = await createTestSite(context, { gridImportLimitKW: 7, exportAllowed: true });

    await readOutput(`sites update ${site.id} --name Bakery`);

    assert.deepEqual(await getSite(context, { siteId: site.id }), { ...site, name: 'Bakery' });
  });

  it('removes the import limit', async () => {
    const { site } = await createTestSite(context, { gridImportLimitKW: 7 });

    const updatedSite = await readOutput(`sites update ${site.id} --no-grid-import-limit-kw`);

    assert.equal(updatedSite.gridImportLimitKW, null);
  });
});

describe('admin roles', { concurrency: true }, () => {
  it('grants a role', async () => {
    const { site } = await createTestSite(context);
    const user = await createTestUser(context);

    await readOutput(`roles grant ${site.id} ${user.login} operator`);

    await requestAs(user)
      .get('/sites')
      .expect([{ ...site, role: 'operator' }]);
  });

  it('revokes a role', async () => {
    const { site } = await createTestSite(context);
    const viewer = await createTestUser(context, { site, role: 'viewer' });

    await readOutput(`roles revoke ${site.id} ${viewer.login}`);

    await requestAs(viewer).get('/sites').expect([]);
  });

  it('names an unknown user', async () => {
    const { site } = await createTestSite(context);

    assert.match(await readError(`roles grant ${site.id} nobody owner`), /User nobody not found/);
  });
});

describe('admin keys', { concurrency: true }, () => {
  it("prints a key that the site's gateway can use", async () => {
    const { site } = await createTestSite(context);

    const { key } = await readOutput(`keys create ${site.id}`);

    const { body } = await request.get('/gateway/config').auth(key, { type: 'bearer' });
    assert.equal(body.config.site.id, site.id);
  });

  it('names an unknown site', async () => {
    assert.match(await readError(`keys create ${randomUUID()}`), /Site [\da-f-]+ not found/);
  });
});
