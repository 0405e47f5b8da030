import { daysBetween, shiftDate } from '@smart-mattress/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { dayOf, historyOf } from '../../testing/histories';
import { HISTORY_NIGHTS } from '../outlines';
import { suggestsDoctor } from './suggestsDoctor';

const [good, poor, unseen] = historyOf(
  ['a10 d108 l324 a38', 'a50 l300 a100', 'a10 -300 l150'].map((runs) => dayOf(runs)),
);
/** Good, poor, good but tired, poor but rested, and mostly missed. A space is a night elsewhere. */
const NIGHTS = {
  g: good,
  p: poor,
  t: { ...good, rating: 2 },
  r: { ...poor, rating: 4 },
  m: unseen,
};

function listSuggestions(letters: string) {
  const history = [...letters].flatMap((letter, index) =>
    letter === ' ' ? [] : { ...NIGHTS[letter], nightOf: shiftDate('2027-01-01', index) },
  );
  return history
    .filter((_, at) => suggestsDoctor(history.slice(0, at + 1).slice(-HISTORY_NIGHTS)))
    .map(({ nightOf }) => nightOf);
}

it.each([
  ['twenty poor nights', 'p'.repeat(20), []],
  ['twenty poor nights after good ones', 'g'.repeat(30) + 'p'.repeat(20), []],
  ['a poor quarter', 'p'.repeat(95), ['2027-01-21', '2027-03-01', '2027-04-01']],
  ['good scores, but waking tired', 't'.repeat(21), ['2027-01-21']],
  ['poor scores, but waking rested', 'r'.repeat(40), []],
  ['poor weeknights, and weekends away', 'ppppp  '.repeat(4), ['2027-01-22']],
  ['two poor nights a week', 'ppggggg'.repeat(6), []],
  ['a failing sensor', 'm'.repeat(40), []],
])('%s', (_, letters, dates) => {
  expect(listSuggestions(letters)).toEqual(dates);
});

it('never comes twice in a fortnight', () => {
  const anySpell = fc.tuple(fc.constantFrom(...'pppgt '), fc.integer({ min: 1, max: 12 }));
  let gaps = 0;
  fc.assert(
    fc.property(fc.array(anySpell, { minLength: 25, maxLength: 30 }), (spells) => {
      const dates = listSuggestions(spells.map(([letter, days]) => letter.repeat(days)).join(''));
      gaps += dates.slice(1).length;
      return dates.slice(1).every((date, before) => daysBetween(dates[before], date) >= 14);
    }),
    { numRuns: 30 },
  );
  expect(gaps).toBeGreaterThan(10);
});
