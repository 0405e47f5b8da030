import type { Instant } from '@smart-mattress/domain';

import type { CommandRow, Db, Trx } from '../db/schema';

export function findCommand(db: Db, linkId: string, id: string): Promise<CommandRow | undefined> {
  return db
    .selectFrom('commands')
    .selectAll()
    .where('linkId', '=', linkId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Neither answered nor expired, in the order sent. */
export function listInFlight(db: Db, linkId: string, now: Instant): Promise<CommandRow[]> {
  return db
    .selectFrom('commands')
    .selectAll()
    .where('linkId', '=', linkId)
    .where('expiresAt', '>', now)
    .where('progress', 'in', ['sent', 'received'])
    .orderBy('ordinal')
    .execute();
}

export async function insertCommand(trx: Trx, row: CommandRow): Promise<void> {
  await trx.insertInto('commands').values(row).execute();
}

export async function updateCommand(
  trx: Trx,
  { linkId, id }: CommandRow,
  changes: Partial<CommandRow>,
): Promise<void> {
  await trx
    .updateTable('commands')
    .set(changes)
    .where('linkId', '=', linkId)
    .where('id', '=', id)
    .execute();
}

export async function deleteCommandsBefore(
  trx: Trx,
  linkId: string,
  instant: Instant,
): Promise<void> {
  await trx
    .deleteFrom('commands')
    .where('linkId', '=', linkId)
    .where('expiresAt', '<', instant)
    .execute();
}
