import { recordingUpload } from '@smart-mattress/contract';
import { shiftDate, closesAt, DAY_MS, joinRecordings, lastNightAt } from '@smart-mattress/domain';
import { middleOf, nightOf, outOfBedAt, scoreOf, spanOf } from '@smart-mattress/domain';
import { totalsOf, weekdayOf } from '@smart-mattress/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { volatileRecordings } from '../testing/volatile';
import { jan, NEW_YORK, TOKYO } from '../testing/bench';
import { generateLife } from './generateLife';
import { generateNight } from './generateNight';
import { riseMinOf } from './night';
import { Nightbook } from './Nightbook';
import { placeOn } from './placeNight';
import type { Sleeper } from './sleepers';

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

describe('a year of made-up nights', () => {
  const dates = Array.from({ length: 365 }, (_, day) => shiftDate('2026-01-01', day));
  const nights = dates.map((date) => generateNight(1, date));

  it('depends on the seed and the date alone', () => {
    expect(generateNight(1, dates[0]!)).toEqual(nights[0]);
    expect(generateNight(2, dates[0]!).stages).not.toBe(nights[0]!.stages);
    expect(new Set(nights.map(({ stages }) => stages)).size).toBe(365);
  });

  it('has good and bad nights, of a believable length', () => {
    const totals = nights.map(({ stages }) => totalsOf(stages));
    const scores = totals.map(scoreOf);
    expect(scores.filter((score) => score >= 85).length).toBeGreaterThan(120);
    expect(scores.filter((score) => score < 70).length).toBeGreaterThan(15);
    expect(totals.every(({ inBedMin }) => inBedMin > 300 && inBedMin < 600)).toBe(true);
  });

  it('has more deep sleep in the first half of each night', () => {
    for (const { stages } of nights) {
      const firstHalf = totalsOf(stages.slice(0, stages.length / 2)).deepMin;
      expect(firstHalf).toBeGreaterThan(totalsOf(stages).deepMin / 2);
    }
  });

  it('moves most when awake and least when deep', () => {
    const [awake, light, deep] = [...'ald'].map((code) =>
      mean(nights.flatMap(({ stages, movement }) => movement.filter((_, i) => stages[i] === code))),
    );
    expect(awake).toBeGreaterThan(5 * light!);
    expect(light).toBeGreaterThan(5 * deep!);
  });

  it('goes to bed later on Saturdays', () => {
    const bedtime = (day: number) =>
      mean(nights.filter((_, i) => weekdayOf(dates[i]!) === day).map((n) => n.bedtimeMin));
    expect(bedtime(6) - bedtime(2)).toBeGreaterThan(30);
  });
});

it('any fortnight has a nap, a split night, reading, sits on the bed and a night in pieces', () => {
  const days = Array.from({ length: 14 }, (_, day) =>
    generateLife(7, shiftDate('2026-03-05', day), 'ordinary'),
  );
  const others = days.flatMap((day) => day.others.map(({ stages }) => totalsOf(stages)));
  const seams = days.flatMap(({ sleep: [first, second] }) =>
    second ? { ...totalsOf(first!.stages), gapMin: second.bedtimeMin - riseMinOf(first!) } : [],
  );
  expect(others.some(({ asleepMin }) => asleepMin >= 10)).toBe(true);
  expect(others.some(({ asleepMin, inBedMin }) => asleepMin === 0 && inBedMin < 10)).toBe(true);
  expect(seams.some(({ gapMin }) => gapMin > 60)).toBe(true);
  expect(seams.some(({ gapMin, onsetMin }) => gapMin === 0 && onsetMin === 60)).toBe(true);
  expect(seams.some(({ gapMin, asleepMin }) => gapMin === 0 && asleepMin > 0)).toBe(true);
});

it('a brief fortnight gives the same sessions', () => {
  const diary = { now: jan('31 12:00'), utcOffsets: TOKYO, recorded: [], usedDates: new Set([]) };
  const sessionsOf = (date: string, isBrief: boolean) => {
    const { sleep, others } = placeOn(generateLife(7, date, 'ordinary', isBrief), date, diary)!;
    const uploads = [...sleep, ...others].map((one) => ({
      ...one,
      inBedAt: Date.parse(one.inBedAt),
    }));
    return joinRecordings(uploads, TOKYO).map(({ inBedAt, stages }) => [inBedAt, stages]);
  };
  for (const date of Array.from({ length: 14 }, (_, day) => shiftDate('2027-01-01', day)))
    expect(sessionsOf(date, true)).toEqual(sessionsOf(date, false));
});

it('ten years of nights fit in the 10,000 recordings that a server takes at once', () => {
  const store = volatileRecordings();
  new Nightbook(store, { plan: null }, jan('11 09:00')).makeUp(365, 1);
  expect(10 * store.list('unsent').length).toBeLessThan(10_000);
});

it('the short sleeper sleeps little, the poor one badly, and the shift worker by day', () => {
  const month = (sleeper: Sleeper) =>
    Array.from({ length: 32 }, (_, day) => generateNight(1, shiftDate('2026-03-01', day), sleeper));
  const short = month('short').filter(({ stages }) => totalsOf(stages).asleepMin < 360);
  expect(short.length).toBeGreaterThan(20);
  expect(mean(month('poor').map(({ stages }) => scoreOf(totalsOf(stages))))).toBeLessThan(60);
  expect(month('shift').filter(({ bedtimeMin }) => bedtimeMin > 32 * 60)).toHaveLength(16);
});

it('a placed night is valid, over and closed, and never shares a night or joins another', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: jan('01 00:00'), max: jan('01 00:00') + 365 * DAY_MS }),
      fc.constantFrom(TOKYO, NEW_YORK),
      fc.array(fc.option(fc.integer({ min: 10, max: 2880 }), { freq: 2 }), {
        minLength: 1,
        maxLength: 5,
      }),
      (now, utcOffsets, lengths) => {
        const store = volatileRecordings();
        const book = new Nightbook(store, { plan: { linkId: 'link', utcOffsets } } as never, now);
        const placed = lengths.map((length) => {
          if (length === null) return book.makeUp(1, now)[0]!;
          const epochs = { stages: 'l'.repeat(length), movement: Array(length).fill(0) };
          return book.replay({ ...epochs, bedtimeMin: 23 * 60, inBedAt: null, simulated: false });
        });
        const uploads = store
          .list('unsent')
          .map((key) => recordingUpload.parse(JSON.parse(store.readUnsent(key))))
          .map((upload) => ({ ...upload, inBedAt: Date.parse(upload.inBedAt) }));
        const sessions = joinRecordings(uploads, utcOffsets).map(spanOf);
        expect(Math.max(...uploads.map(outOfBedAt))).toBeLessThanOrEqual(now);
        expect(new Set(placed.map((night) => night.nightOf)).size).toBe(placed.length);
        for (const { recording, nightOf: date } of placed) {
          expect(sessions).toContainEqual(spanOf(recording));
          expect(nightOf(middleOf(spanOf(recording)), utcOffsets)).toBe(date);
          expect(closesAt(outOfBedAt(recording), utcOffsets)).toBeLessThanOrEqual(now);
        }
        if (lengths[0] === null) {
          expect(placed[0]!.nightOf).toBe(lastNightAt(now, utcOffsets, null));
        }
      },
    ),
  );
});
