import type { RouteAnswer } from '@smart-mattress/contract';
import { toIso } from '@smart-mattress/domain';

import { lockAccount } from '../accounts/queries';
import { getAccount, requireAccount } from '../accounts/service';
import { deleteUnownedAddresses } from '../attempts/queries';
import type { Context } from '../context';
import { wakeOnCommit } from '../db/store';
import { freeMattress } from '../devices/linkChanges';
import { toDevice } from '../devices/service';
import { isLinked } from '../mattresses/mattress';
import { findMattress, lockMattress } from '../mattresses/queries';
import { getSchedules } from '../schedules/service';
import { deleteMemberRows, readMemberRows } from './queries';
import { buildTimeline } from './timeline';
import { toExportedRow } from './toExportedRow';

export function describeMember(
  context: Context,
  email: string,
): Promise<RouteAnswer<'GET /admin/members/:email'>> {
  return context.readSnapshot(async (db) => {
    const { id, balance } = await requireAccount(db, email);
    const row = await findMattress(db, 'ownerId', id);
    const device = row && isLinked(row) ? toDevice(row, context.now()) : null;
    const { schedules = [], held = [] } = device ? await getSchedules({ ...context, db }, id) : {};
    const timeline = await buildTimeline(db, id, context.now());
    return { account: await getAccount(db, id), device, schedules, held, balance, timeline };
  });
}

export async function exportMember(
  { readSnapshot, now }: Context,
  email: string,
): Promise<RouteAnswer<'GET /admin/members/:email/export'>> {
  const stored = await readSnapshot(async (db) =>
    readMemberRows(db, (await requireAccount(db, email)).id),
  );
  const tables = Object.entries(stored).map(([table, rows]) => [table, rows.map(toExportedRow)]);
  return { exportedAt: toIso(now()), tables: Object.fromEntries(tables) };
}

export function eraseMember({ write }: Context, email: string): Promise<void> {
  return write(async (trx) => {
    const { id } = await requireAccount(trx, email);
    const mattress = await lockMattress(trx, 'ownerId', id);
    await lockAccount(trx, id);
    if (mattress) await freeMattress(trx, mattress.id);
    await deleteMemberRows(trx, id);
    await deleteUnownedAddresses(trx);
    wakeOnCommit(trx, id);
  });
}
