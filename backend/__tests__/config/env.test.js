import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readApiConfig, readConfig } from '../../src/config/env.js';

const DATABASE_URL = 'postgres://komora@127.0.0.1/komora';
const REQUIRED_VARIABLES = { DATABASE_URL, ACCESS_TOKEN_SECRET: 'x'.repeat(32) };

describe('readApiConfig', () => {
  it('listens on loopback by default', () => {
    assert.equal(readApiConfig(REQUIRED_VARIABLES).host, '127.0.0.1');
  });

  it('trusts no proxy by default', () => {
    assert.equal(readApiConfig(REQUIRED_VARIABLES).trustedProxyCount, 0);
  });

  it('treats an empty variable as unset', () => {
    assert.equal(readApiConfig({ ...REQUIRED_VARIABLES, PORT: ' ' }).port, 3000);
  });

  const invalidValues = [
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://127.0.0.1/komora'],
    ['ACCESS_TOKEN_SECRET', undefined],
    ['ACCESS_TOKEN_SECRET', 'short'],
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['LOG_LEVEL', 'verbose'],
    ['DATABASE_POOL_SIZE', '0'],
  ];

  for (const [name, value] of invalidValues) {
    it(`names ${name} when it is ${value}`, () => {
      assert.throws(() => readApiConfig({ ...REQUIRED_VARIABLES, [name]: value }), {
        message: new RegExp(`^${name} must`),
      });
    });
  }
});

describe('readConfig', () => {
  it('needs no token secret', () => {
    assert.equal(readConfig({ DATABASE_URL }).databaseUrl, DATABASE_URL);
  });
});
