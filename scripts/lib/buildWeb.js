import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { PREVIEW_DIR, ROOT, runExpo } from './project.js';

const SOURCE_FOLDERS = ['apps/mobile', 'packages'];
const GENERATED = /^apps\/mobile\/(ios|android|dist|expo-env\.d\.ts)$/;
const NOT_IN_THE_APP = /^(\..*|node_modules|testing|jest\..*|.*\.test\.tsx?)$/;
const STAMP = `${PREVIEW_DIR}.hash`;

function sourcesIn(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    if (GENERATED.test(path) || NOT_IN_THE_APP.test(entry.name)) return [];
    return entry.isDirectory() ? sourcesIn(path) : [path];
  });
}

function hashSources() {
  const hash = createHash('sha256');
  for (const path of ['package-lock.json', ...SOURCE_FOLDERS.flatMap(sourcesIn).sort()]) {
    hash.update(`\0${path}\0`).update(readFileSync(join(ROOT, path)));
  }
  return hash.digest('hex');
}

/** The server sends a `.gz` twin as it is, where it would otherwise compress at each request. */
function precompress(folder) {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    const path = join(folder, name);
    if (/\.(js|wasm|ttf)$/.test(name)) writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
  }
}

/** Exports the app for the browser, unless the last export was of the same sources. */
export function buildWeb() {
  const hash = hashSources();
  const isBuilt = existsSync(STAMP) && existsSync(join(PREVIEW_DIR, 'index.html'));
  if (isBuilt && readFileSync(STAMP, 'utf8') === hash) return;

  console.log('Building the browser preview. The first build takes a minute or two.');
  // Built aside, so that a failed or interrupted export leaves the last good one in place.
  const fresh = `${PREVIEW_DIR}.new`;
  runExpo(['export', '--platform', 'web', '--output-dir', fresh], { EXPO_OFFLINE: '1' });
  precompress(fresh);
  rmSync(STAMP, { force: true });
  rmSync(PREVIEW_DIR, { recursive: true, force: true });
  renameSync(fresh, PREVIEW_DIR);
  writeFileSync(STAMP, hash);
}
