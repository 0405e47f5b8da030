import fc from 'fast-check';
import { expect, it } from 'vitest';

import { TOKYO } from '../testing/fixtures';
import { calendars, day, tallyFrom, tallyOfEntries } from '../testing/ledgers';
import { aSession, nightsOf } from '../testing/sessions';
import { earningOf, findProvisionalNight } from './earnings';
import { overNightAt } from '../sleep';
import { monthProgress } from './monthProgress';

/** On the morning after the last letter. */
const progress = (nights: string, goal: number | null) =>
  monthProgress('2027-01', goal, tallyFrom(nights), day(nights.length - 2));

it.each([
  ['', 930, { kind: 'starting', pointsPerNight: 30 }],
  ['ee-', 930, { kind: 'onPace', pointsPerNight: 30 }],
  ['ee--', 930, { kind: 'behind', pointsPerNight: 32 }],
  ['eeaa-', 870, { kind: 'onPace', pointsPerNight: 30 }],
  ['ee', 60, { kind: 'reached' }],
  ['ep', 60, { kind: 'onPace', pointsPerNight: 1 }],
  ['ee', 1550, { kind: 'outOfReach' }],
  ['ee'.padEnd(32, '-'), 900, { kind: 'ended' }],
  ['ee', null, { kind: 'noGoal' }],
])('a month of %j with a goal of %s stands at %j', (nights, goal, standing) => {
  expect(progress(nights, goal).standing).toEqual(standing);
});

it.each(['31T14:00', '31T17:30'])(
  'stays open after a lie-down at %s, until its last night is over',
  (start) => {
    const nights = nightsOf(aSession('29T23:00'), aSession(start, 'a90'));
    const standingAt = (time: string) => {
      const now = Date.parse(`2027-${time}+09:00`);
      const entries = nights.map((night) => earningOf(night)!);
      const tally = tallyOfEntries(entries, [], findProvisionalNight(nights, now));
      return monthProgress('2027-01', 90, tally, overNightAt(now, TOKYO)).standing.kind;
    };
    expect(['01-31T19:30', '02-01T11:59', '02-01T12:00'].map(standingAt)).toEqual([
      'behind',
      'behind',
      'ended',
    ]);
  },
);

it('says when a goal from a longer month is more than February can earn', () => {
  const standingOf = (goal: number) =>
    monthProgress('2027-02', goal, tallyFrom('e'), day(30)).standing.kind;
  expect([1400, 1550].map(standingOf)).toEqual(['starting', 'aboveMonthsMost']);
});

it('draws lines that end at its total and its goal', () => {
  fc.assert(
    fc.property(calendars, fc.integer({ min: 1, max: 1550 }), (nights, goal) => {
      const { saved, total, pace } = progress(nights, goal);
      expect(saved.at(-1) ?? 0).toBe(total);
      if (pace) expect([pace.length, pace.at(-1)]).toEqual([31, goal]);
    }),
  );
});
