import { nightsOfMonth, shiftMonth } from '@smart-mattress/domain';
import { expect, test } from 'vitest';

import { findStarAt } from './findStarAt';
import { placeStars } from './placeStars';
import { distanceBetween, SKY } from './skyCanvas';

const MONTHS = Array.from({ length: 120 }, (_, index) => shiftMonth('2024-01', index));
const placesOf = (month: string) => placeStars(month, nightsOfMonth(month).length).places;

test('every night of ten years has a place of its own, above the hills', () => {
  for (const month of MONTHS) {
    const places = placesOf(month);
    const gaps = places.flatMap((place, index) =>
      places.slice(0, index).map((other) => distanceBetween(place, other)),
    );
    expect(places, month).toHaveLength(nightsOfMonth(month).length);
    expect(Math.min(...gaps), month).toBeGreaterThan(16);
    expect(places.filter(({ x, y }) => x < 24 || x > SKY.width - 24 || y < 24 || y > 256)).toEqual(
      [],
    );
  }
});

test('no two months have the same constellation', () => {
  expect(new Set(MONTHS.map((month) => JSON.stringify(placesOf(month)))).size).toBe(MONTHS.length);
});

test('a tap finds the star beside it, and none on the ground', () => {
  const places = placesOf('2027-01');
  expect(places.map(({ x, y }) => findStarAt({ x: x + 7, y: y - 7 }, places))).toEqual(places);
  expect(findStarAt({ x: 20, y: 310 }, places)).toBeUndefined();
});
