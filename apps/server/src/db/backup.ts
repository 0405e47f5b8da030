import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

/** Copies a SQLite file as it stands at one instant, while a server may be writing to it. */
export function backUp(source: string, target: string): void {
  if (existsSync(target)) throw new Error(`${target} already exists`);
  const file = new Sqlite(source, { readonly: true });
  // Under another name until it is whole, so that a failed copy is never taken for a backup.
  const partial = `${target}.partial`;
  try {
    writeFileSync(partial, '', { mode: 0o600 });
    file.pragma('synchronous = FULL');
    file.prepare('vacuum into ?').run(partial);
    renameSync(partial, target);
  } finally {
    file.close();
    rmSync(partial, { force: true });
  }
}
