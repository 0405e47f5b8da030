import { setImmediate as letOthersRun } from 'node:timers/promises';

import { groupIntoNights, morningAfter, USUAL_NIGHTS } from '@smart-mattress/domain';
import type { LocalDate } from '@smart-mattress/domain';

import type { CommentRow, Db } from '../db/schema';
import { digestOf } from '../hashing';
import { listRatings, listScoredDates } from '../nights/queries';
import { listSummaries } from '../nights/service';
import { readLocale, type NightKey } from './queries';
import type { RatedNight } from './rules/facts';
import { outlineComment, type Outline } from './rules/outlineComment';
import { writeBuiltIn } from './writers/builtInWriter';

/** A comment rests on at most this many scored nights: enough for its usual though some are naps. */
export const HISTORY_NIGHTS = 2 * USUAL_NIGHTS;
/** Of a long page, this many are outlined before other requests get a turn. */
const OUTLINES_AT_ONCE = 40;

/** Goes by what the outline says, so a change that alters no sentence keeps a model's wording. */
export function digestOfOutline(outline: Outline): string {
  return digestOf(writeBuiltIn(outline, 'en'));
}

/** Oldest first: the scored nights from `first` to `last`, after those that `first` rests on. */
async function readHistory(
  db: Db,
  ownerId: string,
  first: LocalDate,
  last: LocalDate,
): Promise<RatedNight[]> {
  const from = (await listScoredDates(db, ownerId, first, HISTORY_NIGHTS)).at(-1) ?? first;
  const sessions = await listSummaries(db, ownerId, { from, to: last });
  const nights = groupIntoNights(sessions).filter(({ scored }) => scored);
  if (nights.length === 0) return [];
  const mornings = nights.map(({ nightOf }) => morningAfter(nightOf));
  const rows = await listRatings(db, ownerId, mornings);
  const ratings = new Map(rows.map(({ date, rating }) => [date, rating]));
  return nights.map((night, index) => ({
    ...night,
    rating: ratings.get(mornings[index]!) ?? null,
  }));
}

/** The night is scored, and the account is locked. */
export async function readOutline(db: Db, { ownerId, nightOf }: NightKey): Promise<Outline> {
  return outlineComment(await readHistory(db, ownerId, nightOf, nightOf));
}

/**
 * The comments, newest first, as they should read now. The built-in writer takes over any whose
 * facts or language have changed. It stores nothing.
 */
export async function bringUpToDate(
  db: Db,
  ownerId: string,
  comments: CommentRow[],
): Promise<CommentRow[]> {
  const locale = await readLocale(db, ownerId);
  const doubtful = comments.filter((comment) => comment.needsCheck || comment.locale !== locale);
  const current = new Map(comments.map((comment) => [comment.nightOf, comment]));
  while (doubtful.length > 0) {
    const some = doubtful.splice(0, OUTLINES_AT_ONCE);
    const history = await readHistory(db, ownerId, some.at(-1)!.nightOf, some[0]!.nightOf);
    for (const comment of some) {
      const end = history.findIndex(({ nightOf }) => nightOf === comment.nightOf) + 1;
      // Its night was taken out just after the comments were read.
      if (end === 0) {
        current.delete(comment.nightOf);
        continue;
      }
      const outline = outlineComment(history.slice(0, end).slice(-HISTORY_NIGHTS));
      if (comment.locale !== locale || comment.outlineDigest !== digestOfOutline(outline)) {
        current.set(comment.nightOf, { ...comment, ...writeBuiltIn(outline, locale) });
      }
    }
    await letOthersRun();
  }
  return [...current.values()];
}
