import { closeSync, existsSync, fsyncSync, openSync, readFileSync } from 'node:fs';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import type { z } from 'zod';

/** All or nothing, on disk when it returns, and private to this user. */
export function writeJsonFile(path: string, value: unknown): void {
  // Not write-file-atomic: on a full disk it takes a short write for a whole one, and renames it.
  const draft = `${path}.${process.pid}.tmp`;
  try {
    writeFileSync(draft, Buffer.from(JSON.stringify(value)), { mode: 0o600, flush: true });
    renameSync(draft, path);
  } finally {
    rmSync(draft, { force: true });
  }
  // Syncing the folder makes the rename durable. Windows cannot do that.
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
