import { recordingUpload } from '@smart-mattress/contract';
import { shiftDate, closesAt, DAY_MS, joinRecordings, lastNightAt } from '@smart-mattress/domain';
import { nightOf, outOfBedAt, scoreOf, totalsOf, weekdayOf } from '@smart-mattress/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { recordedSpans } from '../storage/recordings';
import { volatileRecordings } from '../testing/volatile';
import { jan, NEW_YORK, TOKYO } from '../testing/bench';
import { generateNight } from './generateNight';
import { placeOnFreeNight } from './placeNight';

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

it('a placed night is valid, over and closed, and never shares a night or joins another', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: jan('01 00:00'), max: jan('01 00:00') + 365 * DAY_MS }),
      fc.constantFrom(TOKYO, NEW_YORK),
      fc.array(fc.option(fc.integer({ min: 1, max: 2880 })), { minLength: 1, maxLength: 5 }),
      (now, utcOffsets, lengths) => {
        const store = volatileRecordings();
        const placed = lengths.map((length) => {
          const night = {
            ...generateNight(now, '2027-01-09'),
            ...(length && { stages: 'l'.repeat(length), movement: Array(length).fill(0) }),
          };
          const diary = { now, utcOffsets, recorded: recordedSpans(store) };
          const recording = recordingUpload.parse(placeOnFreeNight(night, diary));
          store.add(recording);
          return { ...recording, inBedAt: Date.parse(recording.inBedAt) };
        });
        const dates = placed.map(({ inBedAt }) => nightOf(inBedAt, utcOffsets));
        expect(new Set(dates).size).toBe(placed.length);
        expect(joinRecordings(placed)).toHaveLength(placed.length);
        for (const night of placed) {
          expect(closesAt(outOfBedAt(night), utcOffsets)).toBeLessThanOrEqual(now);
        }
        if (lengths[0] === null) expect(dates[0]).toBe(lastNightAt(now, utcOffsets, null));
      },
    ),
    { numRuns: 300 },
  );
});
