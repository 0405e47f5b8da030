import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ringsNow } from './ringsNow';

const minutes = (code, count) => code.repeat(2 * count);
const sixHours = (wakingsAnHour) =>
  ('la' + 'l'.repeat(120 / wakingsAnHour - 2)).repeat(6 * wakingsAnHour);

/** The most minutes before the set time at which this night rings. */
const leadMin = (stages, movement?) =>
  Array.from({ length: 81 }, (_, left) => ringsNow(stages, left, movement)).lastIndexOf(true) / 2;

const anyStages = fc
  .array(fc.tuple(fc.constantFrom(...'alld-'), fc.nat(80)), { maxLength: 30 })
  .map((runs) => runs.map(([code, length]) => code.repeat(length)).join(''));
const anyMovement = fc.option(fc.array(fc.nat(100)), { nil: undefined });

describe('ringsNow', () => {
  it.each([
    ['an unbroken night', minutes('l', 420) + 'a', 29.5],
    ['one waking an hour', sixHours(1) + 'a', 25.5],
    ['three wakings an hour', sixHours(3) + 'a', 18.5],
    ['a poor sleeper', sixHours(12) + 'a', 15],
    ['a split night', minutes('l', 180) + minutes('a', 120) + minutes('l', 120) + 'a', 29],
    ['the start of a nap', minutes('a', 5) + minutes('l', 3) + 'a', 15],
    ['someone who has not slept yet', minutes('a', 10), 0],
    ['a sensor that gives nothing', minutes('-', 420), 0],
    ['no readings', '', 0],
    ['a stir just under 5 minutes after deep sleep', sixHours(12) + 'd' + 'a'.repeat(9), 0],
    ['a stir 5 minutes after deep sleep', sixHours(12) + 'd' + 'a'.repeat(10), 15],
  ])('rings early by the right amount for %s', (_, stages, expected) => {
    expect(leadMin(stages)).toBe(expected);
  });

  it.each(['l', '-'])('takes strong movement in the newest epoch, "%s", as a stir', (code) => {
    const ringsAfter = (...movement) => ringsNow('ll' + code, 10, movement);
    expect(ringsAfter(0, 0, 40)).toBe(true);
    expect(ringsAfter(0, 0, 39)).toBe(false);
    expect(ringsAfter(0, 100, 0)).toBe(false);
  });

  it('rings at the set time and after it, whatever the sensor says', () => {
    fc.assert(fc.property(anyStages, fc.integer({ min: -60, max: 0 }), anyMovement, ringsNow));
  });

  it('never rings early without a stir', () => {
    fc.assert(
      fc.property(anyStages, fc.constantFrom(...'ld-'), fc.nat(39), (stages, code, movement) => {
        expect(leadMin(stages + code, [movement])).toBe(0);
      }),
    );
  });

  it('never rings early within 5 minutes of deep sleep', () => {
    const sinceDeep = fc.stringMatching(/^[al-]{0,9}$/);
    fc.assert(
      fc.property(anyStages, sinceDeep, anyMovement, (before, after, movement) => {
        expect(leadMin(before + 'd' + after, movement)).toBe(0);
      }),
    );
  });

  it('rings at every other stir in the last 15 minutes, and at none before the last 30', () => {
    fc.assert(
      fc.property(anyStages, fc.nat(30), (before, epochs) => {
        const stages = before + minutes('l', 5) + 'a';
        expect(ringsNow(stages, epochs)).toBe(true);
        expect(ringsNow(stages, 61 + epochs)).toBe(false);
      }),
    );
  });

  it('is not changed by time in bed before sleep, nor by earlier missed epochs', () => {
    const stir = minutes('l', 60) + 'a';
    fc.assert(
      fc.property(anyStages, anyStages, fc.nat(180), (first, second, count) => {
        const padded = minutes('a', count) + first + minutes('-', count) + second;
        expect(leadMin(padded + stir)).toBe(leadMin(first + second + stir));
      }),
    );
  });
});
