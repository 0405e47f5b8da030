import { fillWish } from '@smart-mattress/domain';
import { expect, test } from 'vitest';

import { day, tallyFrom } from '../../../../../../packages/domain/src/testing/ledgers';
import { newsSince, seenBeforeFirstVisit, seenOf } from './savingsNews';

/** The news of a visit after each of these histories, with a wish of 60 points. */
function visit(...histories: string[]) {
  let seen;
  return histories.map((nights) => {
    const tally = tallyFrom(nights);
    const wishes = [fillWish({ id: 'tea', name: 'Tea', points: 60, from: day(0) }, tally.settled)];
    seen ??= seenBeforeFirstVisit({ tally, wishes }, day(nights.length - 1));
    const news = newsSince(seen, { tally, wishes });
    seen = seenOf({ tally, wishes }, seen);
    return [news.points, news.nights.length, news.reachedWish?.id];
  });
}

test('a first visit has only last night as news', () => {
  expect(visit('eee', 'eee')).toEqual([
    [30, 1, undefined],
    [0, 0, undefined],
  ]);
});

test('a night of 0 is news, and a provisional nap is not', () => {
  expect(visit('e', 'e0', 'e0p').slice(1)).toEqual([
    [0, 1, undefined],
    [0, 0, undefined],
  ]);
});

test('a wish is celebrated once, though a correction and its undoing reach it again', () => {
  expect(visit('e', 'ee', 'ee', 'e', 'ee').map((news) => news[2])).toEqual([
    undefined,
    'tea',
    undefined,
    undefined,
    undefined,
  ]);
});
