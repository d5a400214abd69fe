import fs from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../../..');

export function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(MOBILE_DIRECTORY, relativePath), 'utf8');
}

export function hasProjectFile(relativePath) {
  return fs.existsSync(path.join(MOBILE_DIRECTORY, relativePath));
}

export function listProjectFiles(relativePath) {
  return fs.readdirSync(path.join(MOBILE_DIRECTORY, relativePath));
}
