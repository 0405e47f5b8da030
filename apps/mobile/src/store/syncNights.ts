import type { SessionChanges, SessionSummary } from '@smart-mattress/contract';
import { MAX_PAGE_SIZE } from '@smart-mattress/domain';

import { refreshCachedNights } from './nightIndex';
import { CACHED_EPOCHS_KEY } from './queryKeys';
import { refresh } from './refresh';
import type { SignedIn } from './signedIn';

/** Brings the phone's copy of the nights up to date, late uploads of old nights included. */
export async function syncNights(
  { client, nights, queries }: SignedIn,
  signal?: AbortSignal,
): Promise<null> {
  const before = (await nights.read((reader) => reader.overview()))?.cursor;
  const pages: SessionChanges[] = [];
  let cursor = before;
  for (let more = true; more;) {
    const query = { cursor, limit: MAX_PAGE_SIZE };
    const page = await client('GET /sessions/changes', { query, signal });
    pages.push(page);
    ({ cursor, more } = page);
  }
  if (cursor === before) return null;
  await nights.applyChanges(pages);
  await refreshCachedNights(queries);
  return null;
}

/** Reads the epochs of these sessions' nights in one call, and adds them to the phone's copy. */
export async function fetchEpochs(
  { client, nights, queries }: SignedIn,
  wanted: readonly SessionSummary[],
  signal: AbortSignal,
): Promise<null> {
  const dates = wanted.map(({ nightOf }) => nightOf).sort();
  const query = { from: dates[0]!, to: dates.at(-1)!, epochs: 'recorded' } as const;
  const { sessions } = await client('GET /sessions', { query, signal });
  await nights.saveEpochs(sessions);
  await refresh(queries, CACHED_EPOCHS_KEY);
  return null;
}
