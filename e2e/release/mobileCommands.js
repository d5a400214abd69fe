import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');
export const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build');

export const requireFromMobile = createRequire(path.join(MOBILE_DIRECTORY, 'package.json'));

export function resolvePackageFile(packageName, relativePath) {
  return path.join(requireFromMobile.resolve(`${packageName}/package.json`), '..', relativePath);
}

/** Runs a program in mobile/ and resolves to its standard output. */
export async function runProgram(executable, args, variables = {}) {
  const { stdout } = await promisify(execFile)(executable, args, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...variables },
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runReactNativeScript(relativePath, args, variables) {
  const scriptPath = resolvePackageFile('react-native', relativePath);
  return runProgram(process.execPath, [scriptPath, ...args], variables);
}
