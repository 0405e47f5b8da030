import fc from 'fast-check';
import { expect, it } from 'vitest';

import { groupIntoNights, scoreSessions } from '../sleep';
import { day, tallyOfEntries } from '../testing/ledgers';
import { aSession, nightsOf, STANDARD, tokyo } from '../testing/sessions';
import { earningOf, findProvisionalNight, sumPoints } from './earnings';
import { markAway } from './markAway';
import { skyOf } from './sky';
import { listStampDays } from './stamps';
import { streaksOf } from './streak';
import { fillWish, sortWishes } from './wishes';

const NOW = tokyo('20T21:00');
const dates = fc.integer({ min: 10, max: 20 });
const shuffled = <T>(items: T[]) => fc.shuffledSubarray(items, { minLength: items.length });

const KINDS = [
  ['T00:00', STANDARD],
  ['T09:00', 'a100 l100'],
  ['T14:00', 'd20 l60'],
  ['T18:30', 'd20 l70'],
];
const lives = fc.record({
  sessions: fc
    .uniqueArray(fc.tuple(dates, fc.constantFrom(...KINDS), fc.nat(4)), {
      selector: ([date, [time]]) => date + time,
      maxLength: 30,
      size: 'max',
    })
    .map((all) =>
      all.map(([date, [time, runs], luck]) =>
        aSession(date + time, runs, { correction: luck ? null : { excluded: true } }),
      ),
    ),
  alarms: fc.array(
    fc
      .tuple(dates, fc.constantFrom('T07:45', 'T08:15', 'T12:00'))
      .map(([date, time]) => tokyo(date + time)),
  ),
  marks: fc.array(dates.map((date) => ({ from: day(date - 2), to: day(date), isAway: true }))),
  wishes: fc
    .array(fc.tuple(dates, fc.integer({ min: 1, max: 200 })))
    .map((all) =>
      all.map(([date, points], id) => ({ id: `${id}`, name: 'Tea', points, from: day(date - 2) })),
    ),
});

function derive({ sessions, alarms, marks, wishes }) {
  const nights = nightsOf(...sessions);
  const entries = nights.flatMap((night) => earningOf(night) ?? []);
  const tally = tallyOfEntries(
    entries,
    marks.reduce(markAway, []),
    findProvisionalNight(nights, NOW),
  );
  const filled = sortWishes(wishes).map((wish) => fillWish(wish, tally.settled));
  // In the order in which each night's first session came.
  const arrived = [
    ...new Set(sessions.map(({ nightOf }) => nights.find((one) => one.nightOf === nightOf))),
  ];
  return {
    tally,
    wishes: filled,
    sky: skyOf('2027-01', tally, filled),
    stamps: listStampDays(arrived as never, alarms, '2027-01-19', 7),
    streaks: streaksOf(tally, '2027-01-19'),
  };
}

it('gives the same wishes, sky, stamps and streaks in whatever order things arrive', () => {
  const twoOrders = lives.chain((life) => {
    const lists = Object.entries(life).map(([name, items]) => [name, shuffled<unknown>(items)]);
    return fc.tuple(fc.constant(life), fc.record<any>(Object.fromEntries(lists)));
  });
  fc.assert(
    fc.property(twoOrders, ([one, other]) => void expect(derive(other)).toEqual(derive(one))),
  );
});

it('accounts for exactly the sessions’ points, whatever the wishes, alarms and nights away', () => {
  fc.assert(
    fc.property(lives, (life) => {
      const { tally, sky } = derive(life);
      const scored = groupIntoNights(life.sessions).flatMap(({ sessions }) =>
        scoreSessions(sessions),
      );
      const earned = scored.reduce((sum, { score }) => sum + Math.max(0, (score ?? 0) - 50), 0);
      const settled = earned - (tally.provisional?.points ?? 0);
      expect([tally.balance, sumPoints(tally.months), sumPoints(sky.nights)]).toEqual([
        earned,
        settled,
        settled,
      ]);
      expect(tally.entries).toEqual(
        derive({ ...life, alarms: [], marks: [], wishes: [] }).tally.entries,
      );
    }),
  );
});

it('counts an excluded session nowhere', () => {
  fc.assert(
    fc.property(lives, (life) => {
      const { wishes, stamps, streaks, sky } = derive(life);
      const sessions = life.sessions.filter(({ correction }) => !correction);
      expect(derive({ ...life, sessions })).toMatchObject({
        wishes,
        stamps,
        streaks,
        sky: { nights: sky.nights },
      });
    }),
  );
});
