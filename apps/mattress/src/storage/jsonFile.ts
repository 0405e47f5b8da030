import { closeSync, existsSync, fsyncSync, openSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import writeFileAtomic from 'write-file-atomic';
import type { z } from 'zod';

/** All or nothing, on disk when it returns, and private to this user. */
export function writeJsonFile(path: string, value: unknown): void {
  writeFileAtomic.sync(path, JSON.stringify(value), { mode: 0o600 });
  // The library syncs the file but not the rename. Windows cannot sync a folder.
  if (process.platform === 'win32') return;
  const folder = openSync(dirname(path), 'r');
  fsyncSync(folder);
  closeSync(folder);
}

/** Null when the file is not there. */
export function readJsonFile<T>(path: string, schema: z.ZodType<T>): T | null {
  if (!existsSync(path)) return null;
  const text = readFileSync(path, 'utf8');
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new Error(`${path} is damaged or from a newer version. Move it away to start afresh.`, {
      cause,
    });
  }
}
