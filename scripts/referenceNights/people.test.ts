import { expect, it } from 'vitest';
import { assignFoldsByPerson, bootstrapIntervals } from './people';

it("keeps a person's nights in one of five folds", () => {
  const nights: any[] = Array.from({ length: 20 }, (_, index) => ({ person: `p${index % 10}` }));
  const folds = nights.map(assignFoldsByPerson(nights, 1));
  expect(folds.slice(10)).toEqual(folds.slice(0, 10));
  expect(new Set(folds).size).toBe(5);
});

it('gives the interval of a share of people, however many results each has', () => {
  const results: any[] = Array.from({ length: 400 }, (_, index) => ({
    night: { person: `p${index % 100}` },
    isHit: index % 2 === 0,
  }));
  const [low, high] = bootstrapIntervals(results, (sample) => ({
    share: sample.filter(({ isHit }) => isHit).length / sample.length,
  }))('share');
  // The binomial interval is 0.40 to 0.60 for 100 people, and would be 0.45 to 0.55 for 400.
  expect(Math.abs(low - 0.4)).toBeLessThan(0.02);
  expect(Math.abs(high - 0.6)).toBeLessThan(0.02);
});
