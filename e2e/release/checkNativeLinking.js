import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY, requireFromMobile, runReactNativeScript } from './mobileCommands.js';

// Some packages hide package.json behind `exports`, so require.resolve cannot locate them.
function findPackageDirectory(packageName) {
  return requireFromMobile.resolve
    .paths(packageName)
    .map(directory => path.join(directory, packageName))
    .find(directory => fs.existsSync(directory));
}

function readManifest(packageName) {
  return requireFromMobile(path.join(findPackageDirectory(packageName), 'package.json'));
}

function hasNativeCode(packageName) {
  const directory = findPackageDirectory(packageName);
  return Boolean(directory) && fs.readdirSync(directory).some(name => name.endsWith('.podspec'));
}

/** Includes peers: npm installs an undeclared peer, but autolinking skips it. */
function listNativePackages() {
  const dependencies = Object.keys(requireFromMobile('./package.json').dependencies);
  const peers = dependencies.flatMap(name =>
    Object.keys(readManifest(name).peerDependencies ?? {}),
  );
  return [...new Set([...dependencies, ...peers])].filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
}

export async function checkAutolinking(platform) {
  const { dependencies, project } = JSON.parse(await runReactNativeScript('cli.js', ['config']));
  assert.ok(project[platform], `The React Native CLI found no ${platform} project`);

  const nativePackages = listNativePackages();
  const unlinkedPackages = nativePackages.filter(name => !dependencies[name]?.platforms[platform]);
  assert.deepEqual(unlinkedPackages, [], `Not autolinked on ${platform}: ${unlinkedPackages}`);
  return `${nativePackages.length} native packages`;
}

export async function checkCodegen(platform) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  const args = ['--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory];
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', args);

  const generatedPaths = fs.readdirSync(outputDirectory, { recursive: true }).join('\n');
  const specNames = listNativePackages().flatMap(
    name => readManifest(name).codegenConfig?.name ?? [],
  );
  const missingSpecNames = specNames.filter(specName => !generatedPaths.includes(specName));
  assert.deepEqual(missingSpecNames, [], `No ${platform} code generated for: ${missingSpecNames}`);
  return `${specNames.length} specs`;
}
