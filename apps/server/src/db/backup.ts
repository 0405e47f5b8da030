import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

/** A server that is started on the copy then knows that its mattresses may have changed hands. */
function markAsRestored(path: string): void {
  const copy = new Sqlite(path);
  try {
    // A file that is backed up before its upgrade has no such column yet.
    const column = "select 1 from pragma_table_info('mattresses') where name = 'isRestored'";
    if (copy.prepare(column).get()) copy.exec('update mattresses set isRestored = 1');
  } finally {
    copy.close();
  }
}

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
    markAsRestored(partial);
    renameSync(partial, target);
  } finally {
    file.close();
    rmSync(partial, { force: true });
  }
}
