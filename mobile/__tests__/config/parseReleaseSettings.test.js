import { spawnSync } from 'node:child_process';
import { parseReleaseSettings } from '../../src/config/parseReleaseSettings';
import { RELEASE_VARIABLES, TEST_PINS } from '../support/releaseVariables';

function parseWith(overrides) {
  return parseReleaseSettings({ ...RELEASE_VARIABLES, ...overrides });
}

function runValidationScript(overrides) {
  return spawnSync(process.execPath, [require.resolve('../../scripts/validateReleaseSettings')], {
    env: { ...RELEASE_VARIABLES, ...overrides },
    encoding: 'utf8',
  });
}

describe('parseReleaseSettings', () => {
  it('returns the origin, its hostname and the pins', () => {
    expect(parseWith({})).toEqual({
      apiUrl: 'https://api.example.com',
      apiHostname: 'api.example.com',
      publicKeyPins: TEST_PINS,
      sentryDsn: null,
    });
  });

  it('normalises the case, spaces and trailing slash of an origin with a port', () => {
    expect(parseWith({ KOMORA_API_URL: ' https://API.example.com:8443/\r' })).toMatchObject({
      apiUrl: 'https://api.example.com:8443',
      apiHostname: 'api.example.com',
    });
  });

  it('accepts pins with spaces and the sha256/ prefix', () => {
    const KOMORA_TLS_PINS = ` sha256/${TEST_PINS[0]}, ${TEST_PINS[1]},`;

    expect(parseWith({ KOMORA_TLS_PINS }).publicKeyPins).toEqual(TEST_PINS);
  });

  it.each([
    ['KOMORA_API_URL', undefined],
    ['KOMORA_API_URL', 'http://api.example.com'],
    ['KOMORA_API_URL', 'https://192.0.2.10'],
    ['KOMORA_API_URL', 'https://localhost'],
    ['KOMORA_API_URL', 'https://api.example.com/v1'],
    ['KOMORA_API_URL', 'https://api.example.com@example.org'],
    ['KOMORA_TLS_PINS', undefined],
    ['KOMORA_TLS_PINS', TEST_PINS[0]],
    ['KOMORA_TLS_PINS', `${TEST_PINS[0]},${TEST_PINS[0]}`],
    ['KOMORA_TLS_PINS', `${TEST_PINS[0]},truncated=`],
    ['KOMORA_SENTRY_DSN', 'sentry.example.com'],
  ])('names %s when its value is %s', (name, value) => {
    expect(() => parseWith({ [name]: value })).toThrow(name);
  });
});

describe('validateReleaseSettings script', () => {
  it('exits with 0 for valid settings', () => {
    expect(runValidationScript({}).status).toBe(0);
  });

  it('exits with 1 and names the invalid variable', () => {
    expect(runValidationScript({ KOMORA_TLS_PINS: TEST_PINS[0] })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('KOMORA_TLS_PINS must hold at least 2 distinct pins'),
    });
  });
});
