import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { TEST_LOGINS } from '@komora/dev/testLogins.js';

import {
  MOBILE_DIRECTORY,
  OUTPUT_DIRECTORY,
  REPOSITORY_DIRECTORY,
  resolvePackageFile,
  runProgram,
  runReactNativeScript,
} from './mobileCommands.js';

const MAX_BUNDLE_BYTES = 6_000_000;

const HERMESC_PATHS = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

// Valid in form only: these bundles are inspected, never installed.
const EXAMPLE_SETTINGS = {
  KOMORA_API_URL: 'https://api.example.com',
  KOMORA_SENTRY_DSN: 'https://key@sentry.example.com/1',
  KOMORA_TLS_PINS: ['primary', 'backup']
    .map(keyName => createHash('sha256').update(keyName).digest('base64'))
    .join(','),
};

async function buildBundle(platform, bundlePath) {
  // Metro's cache key ignores the settings, so the example settings get a cache of their own.
  const cacheDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'komora-metro-'));
  const args = [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  try {
    await runReactNativeScript('cli.js', args, { ...EXAMPLE_SETTINGS, TMPDIR: cacheDirectory });
  } finally {
    await fs.rm(cacheDirectory, { recursive: true });
  }
}

async function assertNoDevModule(bundlePath) {
  const { sources } = JSON.parse(await fs.readFile(`${bundlePath}.map`, 'utf8'));
  const entryPath = path.join(MOBILE_DIRECTORY, 'index.js');
  assert.ok(sources.includes(entryPath), `The source map must list ${entryPath}`);

  const devDirectory = path.join(REPOSITORY_DIRECTORY, 'dev', path.sep);
  const devModules = sources.filter(source => source.startsWith(devDirectory));
  assert.deepEqual(devModules, [], `${bundlePath} contains dev/ modules: ${devModules}`);
}

function assertNoTestLogin(bundle) {
  for (const { email, password } of Object.values(TEST_LOGINS)) {
    assert.ok(!bundle.includes(email), `The bundle contains the test login ${email}`);
    assert.ok(!bundle.includes(password), `The bundle contains the password of ${email}`);
  }
}

function assertSize(filePath, byteCount) {
  assert.ok(
    byteCount < MAX_BUNDLE_BYTES,
    `${filePath} must be under ${MAX_BUNDLE_BYTES} bytes, received ${byteCount}`,
  );
}

/** Builds, inspects and compiles the release bundle. Resolves to a summary. */
export async function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = `${bundlePath}.hbc`;

  await buildBundle(platform, bundlePath);
  const bundle = await fs.readFile(bundlePath);
  await assertNoDevModule(bundlePath);
  assertNoTestLogin(bundle);
  assertSize(bundlePath, bundle.length);

  const hermescPath = resolvePackageFile('hermes-compiler', HERMESC_PATHS[process.platform]);
  // -O and -output-source-map are the flags of the Gradle release build.
  const hermescFlags = ['-O', '-output-source-map', '-w', '-emit-binary'];
  await runProgram(hermescPath, [...hermescFlags, '-out', bytecodePath, bundlePath]);
  const { size: bytecodeBytes } = await fs.stat(bytecodePath);
  assertSize(bytecodePath, bytecodeBytes);

  return `${bundle.length} bytes, ${bytecodeBytes} as bytecode; no dev/ module, no test login`;
}
