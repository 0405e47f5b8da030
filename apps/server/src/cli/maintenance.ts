import { existsSync } from 'node:fs';

import { Command } from 'commander';

import { isPostgresUrl } from '../db/store';
import { databaseOption } from './options';

function requireFile(database: string): void {
  if (isPostgresUrl(database))
    throw new Error('--database must be a SQLite file; for PostgreSQL use pg_dump');
  if (!existsSync(database)) throw new Error(`There is no database at ${database}`);
}

export function backupCommand(): Command {
  return new Command('backup')
    .description('make a consistent copy of a SQLite database, also while it is being served')
    .argument('<file>', 'the copy to create')
    .addOption(databaseOption('the SQLite file to copy'))
    .action(async (file: string, { database }: { database: string }) => {
      requireFile(database);
      const { backUp } = await import('../db/backup');
      backUp(database, file);
      console.log(`Copied ${database} to ${file}`);
    });
}

export function moveCommand(): Command {
  return new Command('move-to-postgres')
    .description('copy a whole SQLite database into an empty PostgreSQL one; stop the server first')
    .argument('<url>', 'the postgres:// URL to copy into')
    .addOption(databaseOption('the SQLite file to copy'))
    .action(async (url: string, { database }: { database: string }) => {
      requireFile(database);
      if (!isPostgresUrl(url)) throw new Error('The target must be a postgres:// URL');
      const { moveToPostgres } = await import('../db/moveToPostgres');
      console.log(
        `Copied ${await moveToPostgres(database, url)} rows. ${database} is no longer needed`,
      );
    });
}
