import { execFile } from 'node:child_process';
import path from 'node:path';

export function getScriptPath(relativePath) {
  return path.join(import.meta.dirname, '../../src', relativePath);
}

/** Runs a script of backend/src to its end and returns `{exitCode, stdout, stderr}`. */
export function runScript(relativePath, { scriptArguments = [], env = {}, input = '' }) {
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      [getScriptPath(relativePath), ...scriptArguments],
      { env },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}
