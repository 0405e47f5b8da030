import { earningsOf, tallyOf } from '@smart-mattress/domain';
import type { AwayRange, Tally } from '@smart-mattress/domain';

import type { Member } from '@/store/member';

import { SEEN_KEY, TALLY_KEY, YEAR_KEY } from './keys';
import { seenOf } from './newPoints';

export interface SavedTally extends Tally {
  /** Names the nights and away ranges that it was made from. */
  source: string;
}

/**
 * Sums up the phone's copy of the nights, unless the saved tally is of that very copy. Home and
 * the report read the same copy, so a refresh that stops halfway cannot set them apart.
 */
export async function retally(
  { nights, queries }: Member,
  away: readonly AwayRange[],
  signal: AbortSignal,
): Promise<string> {
  const source = JSON.stringify([await nights.readCursor(), away]);
  if (queries.getQueryData<SavedTally>(TALLY_KEY)?.source === source) return source;
  const sessions = await nights.readAll();
  if (!sessions || signal.aborted) return source;

  const tally = tallyOf(sessions, away);
  queries.setQueryData<SavedTally>(TALLY_KEY, { ...tally, source });
  // Years already paged in change in the same frame as the totals, and are not read again.
  for (const [key, entries] of queries.getQueriesData({ queryKey: YEAR_KEY })) {
    if (!entries) continue;
    const ofYear = sessions.filter(({ nightOf }) => nightOf.startsWith(key.at(-1) as string));
    queries.setQueryData(key, earningsOf(ofYear));
  }
  // What a sleeper had before this phone knew them is not news.
  if (!queries.getQueryData(SEEN_KEY)) queries.setQueryData(SEEN_KEY, seenOf(tally));
  return source;
}
