import type { AskedRun, Instant } from '@smart-mattress/domain';

import type { Trx } from '../db/schema';

/** Over a year at ten a day. Beyond it the oldest go, so that no link can fill the disk. */
const KEPT_RUNS = 5000;

/** By count, since a server clock that is far ahead must not be able to erase them. */
export async function deleteOldestRuns(
  trx: Trx,
  table: 'askedRuns' | 'scheduleEvents',
  linkId: string,
): Promise<void> {
  const newestSurplus = trx
    .selectFrom(table)
    .select('at')
    .where('linkId', '=', linkId)
    .orderBy('at', 'desc')
    .limit(1)
    .offset(KEPT_RUNS);
  await trx
    .deleteFrom(table)
    .where('linkId', '=', linkId)
    .where('at', '<=', newestSurplus)
    .execute();
}

export async function insertAskedRuns(trx: Trx, linkId: string, runs: AskedRun[]): Promise<void> {
  await trx
    .insertInto('askedRuns')
    .values(runs.map((run) => ({ ...run, linkId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteAskedRunsAfter(trx: Trx, linkId: string, at: Instant): Promise<void> {
  await trx.deleteFrom('askedRuns').where('linkId', '=', linkId).where('at', '>', at).execute();
}
