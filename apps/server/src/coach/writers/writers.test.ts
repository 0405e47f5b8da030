import type { Locale } from '@smart-mattress/contract';
import { shiftDate, HOUR_MS, scoreOf, toIso, toNight, type Night } from '@smart-mattress/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { factsOf } from '../facts';
import { builtInWriter } from './builtInWriter';
import { findFault } from './findFault';
import type { Draft } from './writer';

const STANDARD = {
  onsetMin: 10,
  asleepMin: 432,
  deepShare: 25,
  awakeMin: 38,
  missingMin: 0,
  awakenings: 3,
  lateHours: 0,
  rating: 3,
};

const anyNight = fc.record({
  onsetMin: fc.nat(90),
  asleepMin: fc.nat(600),
  deepShare: fc.nat(40),
  awakeMin: fc.nat(120),
  missingMin: fc.constantFrom(0, 0, 19, 90),
  awakenings: fc.nat(12),
  lateHours: fc.nat(3),
  rating: fc.integer({ min: 1, max: 5 }),
});

async function commentOn(locale: Locale, nights: (typeof STANDARD)[]) {
  const history: Night[] = [];
  const ratings: { date: string; rating: number }[] = [];
  const drafts: Draft[] = [];
  for (const [index, { deepShare, awakeMin, lateHours, rating, ...given }] of nights.entries()) {
    const nightOf = shiftDate('2027-01-01', index);
    const inBedMin = given.onsetMin + given.asleepMin + awakeMin + given.missingMin;
    const totals = { ...given, inBedMin, deepMin: Math.floor((given.asleepMin * deepShare) / 100) };
    const inBedAt = Date.parse(nightOf) + (22 + lateHours) * HOUR_MS;
    const session = {
      ...totals,
      nightOf,
      inBedAt: toIso(inBedAt),
      outOfBedAt: toIso(inBedAt + inBedMin * 60_000),
      missingOnsetMin: index % 2 ? given.missingMin : 0,
      utcOffsets: [],
      cycles: 4,
      score: scoreOf(totals),
    };
    const night = toNight(nightOf, [session]);
    history.push(night);
    ratings.push({ date: shiftDate(nightOf, 1), rating });
    const facts = factsOf(locale, night, history, ratings.slice(-8));
    drafts.push(await builtInWriter({ facts, nearbyTopics: drafts.at(-1)?.topics ?? [] }));
  }
  return drafts;
}

const sentencesOf = ({ text }: Draft) => text.split(/(?<=。)|(?<=\.) /);

describe.each(['en', 'ja'] as const)('the built-in writer, in %s', (locale) => {
  it('has whole words for any night, and repeats no sentence of the night before', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(anyNight, { minLength: 16, maxLength: 20 }), async (nights) => {
        const drafts = await commentOn(locale, nights);
        for (const [index, draft] of drafts.entries()) {
          expect(draft.text).toContain(draft.summary);
          expect(draft.text).not.toMatch(/[{}!！]|undefined|null|NaN|-\d/);
          expect(findFault(draft.text, locale, draft.text)).toBeNull();
          const before = index > 0 ? sentencesOf(drafts[index - 1]) : [];
          expect(sentencesOf(draft).filter((sentence) => before.includes(sentence))).toEqual([]);
        }
      }),
    );
  });

  it('turns to another topic when every night is the same', async () => {
    const drafts = await commentOn(locale, Array(30).fill(STANDARD));
    for (const [index, { topics }] of drafts.slice(1).entries()) {
      expect(drafts[index].topics).not.toContain(topics[0]);
    }
  });

  it.each([
    ['slower', { onsetMin: 58, deepShare: 22, awakeMin: 20 }],
    ['shorter', { asleepMin: 60, awakeMin: 0, deepShare: 100 }],
    ['missing', { missingMin: 400 }],
    ['noSleep', { asleepMin: 0 }],
    ['best', { awakeMin: 0 }],
  ])('leads with %s when that stands out', async (topic, change) => {
    const drafts = await commentOn(locale, [
      ...Array(8).fill(STANDARD),
      { ...STANDARD, ...change },
    ]);
    expect(drafts.at(-1)!.topics[0]).toBe(topic);
  });
});

it.each([
  ['en', 'You scored 95, with 7 h 12 min asleep.', null],
  ['ja', 'スコアは９５点で、７時間１２分と十分に眠れました。', null],
  ['en', 'You scored 9.5.', /number/],
  ['en', 'You slept nine hours.', /number/],
  ['ja', 'スコアは９６点でした。', /number/],
  ['ja', '八時間眠れました。', /number/],
  ['ja', 'You slept well です.', /language/],
  ['ja', '昨晚睡得很好。', /language/],
  ['en', 'Has dormido muy bien.', /language/],
  ['en', 'You may have sleep apnea.', /medical/],
  ['ja', '不眠症かもしれません。', /medical/],
  ['en', 'You slept\0 well.', /broken/],
] as const)("judges a model's words in %s: %j", (locale, words, fault) => {
  expect(findFault(words, locale, '{"score":95,"asleep":"7 h 12 min"}')).toEqual(
    fault && expect.stringMatching(fault),
  );
});
