import { readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath) {
  return path.join(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
