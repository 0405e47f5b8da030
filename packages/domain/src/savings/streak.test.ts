import fc from 'fast-check';
import { expect, it } from 'vitest';

import { calendars, day, tallyFrom } from '../testing/ledgers';
import { streaksOf } from './streak';

/** On the morning after the last letter. */
function streaksFrom(nights: string, heardUpTo = nights.length - 2) {
  const { current, longest } = streaksOf(tallyFrom(nights), day(heardUpTo));
  return [current?.nights ?? 0, longest?.nights ?? 0];
}

it.each([
  ['ee-e', 1, 2],
  ['eeae', 3, 3],
  ['ee0', 0, 2],
  ['eeaaOe', 3, 3],
  ['eEe', 3, 3],
  ['ee--', 2, 2],
  ['ee---', 0, 2],
  ['eeaaaaa--', 2, 2],
  ['eene', 3, 3],
  ['eep', 2, 2],
])('%s is a streak of %i now and %i at most', (nights, current, longest) => {
  expect(streaksFrom(nights)).toEqual([current, longest]);
});

it('waits for as long as the mattress is not heard from', () => {
  expect(streaksFrom('ee----------', 1)).toEqual([2, 2]);
});

it('is a run of earning nights, once naps and away nights without points are taken out', () => {
  fc.assert(
    fc.property(calendars, (nights) => {
      const runs = nights
        .replace(/[-a]+$/, '')
        .replace(/[aOn]/g, '')
        .split(/[-0]/);
      const lengths = runs.map((run) => run.length);
      expect(streaksFrom(nights, -1)).toEqual([lengths.at(-1), Math.max(...lengths)]);
    }),
  );
});
