import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { Command } from 'commander';
import { addDeviceOptions } from '../../src/cli/deviceOptions.js';
import { assertFields } from '../support/assertFields.js';

const REQUIRED_FLAGS = ['--driver=victron-gx', '--host=127.0.0.1'];

function parseFlags(flags) {
  const command = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  return addDeviceOptions(command)
    .action(() => {})
    .parse(flags, { from: 'user' })
    .opts();
}

describe('addDeviceOptions', () => {
  it('defaults to Modbus TCP on port 502', () => {
    assertFields(parseFlags(REQUIRED_FLAGS), { transport: 'tcp', port: 502 });
  });

  it('accepts any letter case and surrounding spaces', () => {
    const options = parseFlags(['--driver= Victron-GX ', '--host= 127.0.0.1\r', '--port= 1502']);
    assertFields(options, { driver: 'victron-gx', host: '127.0.0.1', port: 1502 });
  });

  it('reads an option from its GATEWAY_ variable', t => {
    process.env.GATEWAY_TEMPERATURE_OFFSET = '0';
    t.after(() => delete process.env.GATEWAY_TEMPERATURE_OFFSET);
    assertFields(parseFlags(REQUIRED_FLAGS), { temperatureOffset: 0 });
  });

  const invalidCases = [
    ['a missing driver', ['--host=127.0.0.1'], /--driver/],
    ['an unknown driver', ['--driver=growatt'], /deye-three-phase, deye-single-phase, victron-gx/],
    ['a missing host', ['--driver=victron-gx'], /--host or GATEWAY_HOST/],
    ['a missing serial path', [...REQUIRED_FLAGS, '--transport=serial'], /--serial-path/],
    ['a port with trailing text', [...REQUIRED_FLAGS, '--port=502x'], /--port.*1 to 65535/],
    ['an empty unit id', [...REQUIRED_FLAGS, '--unit-id='], /--unit-id.*0 to 255/],
  ];
  for (const [description, flags, expectedMessage] of invalidCases) {
    it(`names the option for ${description}`, () => {
      assert.throws(() => parseFlags(flags), expectedMessage);
    });
  }
});
