import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { pointsFor, scoreOf } from '../sleep';
import { shiftDate } from '../time';
import { earningsOf, sumPoints } from './earnings';
import { goalIn, parseGoal, suggestGoal } from './goal';
import { wayToMilestone } from './milestones';
import { monthProgress } from './monthProgress';
import { nightsOfMonth, shiftMonth } from './months';
import { findOpportunities } from './opportunities';
import { streaksAt } from './streak';
import { tallyOf } from './tally';

const STANDARD = { inBedMin: 480, asleepMin: 432, deepMin: 108, onsetMin: 10 };
const day = (index: number) => shiftDate('2027-01-01', index);
const session = (index: number, points: number) => ({
  ...STANDARD,
  nightOf: day(index),
  score: 50 + points,
  points,
});

const tallyOfSessions = (sessions: ReturnType<typeof session>[], away: any[]) =>
  tallyOf({ balance: sumPoints(sessions), entries: earningsOf(sessions) }, away);

/** A letter a night from 1 January: e earns 30, 0 earns nothing, - is missing; E, O and a are away. */
function tallyFrom(nights: string) {
  const letters = [...nights];
  return tallyOfSessions(
    letters.flatMap((letter, index) =>
      '-a'.includes(letter) ? [] : session(index, 'eE'.includes(letter) ? 30 : 0),
    ),
    letters.flatMap((letter, index) =>
      'EOa'.includes(letter) ? { from: day(index), to: day(index + 1) } : [],
    ),
  );
}

/** On the morning after the last letter. */
function streaksFrom(nights: string, heardOn = nights.length - 1, lastNight = nights.length - 1) {
  const { earlierStreaks, entries, away } = tallyFrom(nights);
  const moment = { lastNight: day(lastNight), heardOn: day(heardOn) };
  const { current, longest } = streaksAt(earlierStreaks, entries[0], away, moment);
  return [current?.nights ?? 0, longest?.nights ?? 0];
}

const calendars = fc.string({ unit: fc.constantFrom(...'eeee0-EOa'), maxLength: 70, size: 'max' });
const ledgers = fc
  .array(fc.option(fc.nat(50)), { maxLength: 400, size: 'max' })
  .map((nights) => nights.flatMap((points, i) => (points === null ? [] : session(i, points))));

describe('streaks', () => {
  it.each([
    ['ee-e', 1, 2],
    ['ee0', 0, 2],
    ['eeaaOe', 3, 3],
    ['eEe', 3, 3],
    ['ee--', 2, 2],
    ['ee---', 0, 2],
    ['eeaaaaa--', 2, 2],
  ])('%s is %i now and %i at most', (nights, current, longest) => {
    expect(streaksFrom(nights)).toEqual([current, longest]);
  });

  it('wait for as long as the mattress is not heard from', () => {
    expect(streaksFrom('ee----------', 2)).toEqual([2, 2]);
  });

  it('outlast a poor nap today', () => {
    expect(streaksFrom('ee0', 2, 1)).toEqual([2, 2]);
  });

  it('are the runs of earning nights once away nights without points are taken out', () => {
    fc.assert(
      fc.property(calendars, (nights) => {
        const runs = nights
          .replace(/[-a]+$/, '')
          .replace(/[aO]/g, '')
          .split(/[-0]/);
        const lengths = runs.map((run) => run.length);
        expect(streaksFrom(nights, -1)).toEqual([lengths.at(-1), Math.max(...lengths)]);
      }),
    );
  });
});

describe('a tally', () => {
  it('adds up, in any order of sessions', () => {
    fc.assert(
      fc.property(ledgers, (sessions) => {
        const tally = tallyOfSessions(sessions, []);
        expect(tallyOfSessions([...sessions].reverse(), [])).toEqual(tally);
        expect(sumPoints(tally.months)).toBe(tally.balance);
        expect(tally.best?.points ?? 0).toBe(Math.max(0, ...sessions.map((s) => s.points)));
      }),
    );
  });

  it('dates every milestone passed by the night that reached it', () => {
    fc.assert(
      fc.property(ledgers, (sessions) => {
        const { milestones, balance } = tallyOfSessions(sessions, []);
        let next = 100;
        for (const { points, nightOf } of [...milestones].reverse()) {
          expect(points).toBe(next);
          expect(sumPoints(sessions.filter((s) => s.nightOf < nightOf))).toBeLessThan(points);
          expect(sumPoints(sessions.filter((s) => s.nightOf <= nightOf))).toBeGreaterThan(
            points - 1,
          );
          ({ next } = wayToMilestone(points, []));
        }
        expect(next).toBeGreaterThan(balance);
      }),
    );
  });

  it('leaves out unscored sessions, and marks a night that replaced a nap', () => {
    const nap = (index: number, inBedMin: number) => ({
      ...session(index, 0),
      inBedMin,
      score: null,
      points: null,
    });
    expect(
      earningsOf([nap(0, 60), session(0, 45), nap(1, 59), session(1, 9), nap(2, 45)]),
    ).toMatchObject([
      { nightOf: day(1), replacedShorter: false },
      { nightOf: day(0), replacedShorter: true },
    ]);
  });
});

it('counts the nights to the next milestone at the recent pace', () => {
  const { entries } = tallyFrom('0'.repeat(10) + 'e'.repeat(14));
  expect(wayToMilestone(2846, entries)).toEqual({
    next: 3000,
    pointsLeft: 154,
    share: 0.846,
    nightsLeft: 6,
  });
  expect(wayToMilestone(10_000, tallyFrom('00').entries)).toMatchObject({
    next: 12_500,
    nightsLeft: null,
  });
});

describe('goals', () => {
  it.each([
    ['e'.repeat(31), 890],
    ['e-'.repeat(15) + 'e', 450],
    ['ea'.repeat(15) + 'e', 890],
    ['000', null],
    ['', null],
  ])('after %s suggest %s for February', (nights, goal) => {
    expect(suggestGoal('2027-02', tallyFrom(nights))).toBe(goal);
  });

  it('suggest only what a month can earn', () => {
    fc.assert(
      fc.property(ledgers, (sessions) => {
        expect(suggestGoal('2028-02', tallyOfSessions(sessions, [])) ?? 0).toBeLessThanOrEqual(
          29 * 50,
        );
      }),
    );
  });

  it.each(['1200', '1,200', '１，２００', '１、２００', ' 1 200\n'])('read %j', (typed) => {
    expect(parseGoal(typed)).toBe(1200);
  });

  it.each(['', '0', '-5', '9,5', '1.200', '1e3', '1551', 'many'])('refuse %j', (typed) => {
    expect(parseGoal(typed)).toBeNull();
  });

  it('hold until changed', () => {
    const changes = [
      { month: '2026-11', points: 900 },
      { month: '2027-01', points: null },
    ];
    const goals = [0, 1, 2, 3].map((by) => goalIn(shiftMonth('2026-10', by), changes));
    expect(goals).toEqual([null, 900, 900, null]);
  });
});

describe('a month', () => {
  function progress(nights: string, goal: number | null) {
    const tally = tallyFrom(nights);
    const entries = tally.entries.filter(({ nightOf }) => nightOf < '2027-02');
    return monthProgress(
      { month: '2027-01', entries, goal, lastNight: day(nights.length - 1) },
      tally,
    );
  }

  it.each([
    ['', 930, { kind: 'starting', pointsPerNight: 30 }],
    ['ee-', 930, { kind: 'onPace', pointsPerNight: 30 }],
    ['ee--', 930, { kind: 'behind', pointsPerNight: 32 }],
    ['eeaa-', 870, { kind: 'onPace', pointsPerNight: 30 }],
    ['ee', 60, { kind: 'reached' }],
    ['ee', 1550, { kind: 'outOfReach' }],
    ['ee'.padEnd(32, '-'), 900, { kind: 'ended' }],
    ['ee', null, { kind: 'noGoal' }],
  ])('of %j with a goal of %s stands at %j', (nights, goal, standing) => {
    expect(progress(nights, goal).standing).toEqual(standing);
  });

  it('draws lines that end at its total and its goal', () => {
    fc.assert(
      fc.property(calendars, fc.integer({ min: 1, max: 1550 }), (nights, goal) => {
        const { saved, total, pace } = progress(nights, goal);
        expect(saved.at(-1) ?? 0).toBe(total);
        if (pace) expect([pace.length, pace.at(-1)]).toEqual([31, goal]);
      }),
    );
    expect(nightsOfMonth('2028-02')).toHaveLength(29);
  });
});

describe('opportunities', () => {
  it('rank ten minutes of each kind by the real formula', () => {
    expect(
      findOpportunities([{ inBedMin: 480, asleepMin: 400, deepMin: 60, onsetMin: 40 }]),
    ).toEqual([
      { change: 'soonerAsleep', minutes: 10, points: 5 },
      { change: 'moreDeep', minutes: 10, points: 3 },
    ]);
  });

  it('never promise more than a night lacks', () => {
    const minutes = fc.nat(300);
    fc.assert(
      fc.property(minutes, minutes, minutes, fc.nat(90), (light, deepMin, awake, onsetMin) => {
        const asleepMin = light + deepMin;
        const night = { inBedMin: asleepMin + awake + onsetMin, asleepMin, deepMin, onsetMin };
        for (const { points } of findOpportunities([night])) {
          expect(points).toBeLessThanOrEqual(50 - pointsFor(scoreOf(night)));
        }
      }),
    );
    expect(findOpportunities([])).toEqual([]);
  });
});
