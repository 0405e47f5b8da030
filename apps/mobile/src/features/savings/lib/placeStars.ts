import type { SavingsMonth } from '@smart-mattress/domain';

import { constellationOf } from './constellations';
import { noiseFor, pointBetween, SKY, type Point } from './skyCanvas';

/** The part of the sky that is clear of the edges and the hills. */
const FIELD = { centre: { x: SKY.width / 2, y: 140 }, width: 304, height: 228 };
const MAX_TILT_RADIANS = 0.14;

export interface StarPlaces {
  /** One for each night of the month. */
  places: Point[];
  /** The night that the last one joins, as an index. */
  closesAt: number;
  /** Pairs of nights that are joined inside the figure. */
  folds: [number, number][];
}

function parsePairs(text: string): [number, number][] {
  return Array.from(text.matchAll(/(\S+),(\S+)/g), ([, a, b]) => [Number(a), Number(b)]);
}

function fitToField(points: Point[]): Point[] {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const least = { x: Math.min(...xs), y: Math.min(...ys) };
  const most = { x: Math.max(...xs), y: Math.max(...ys) };
  const middle = pointBetween(least, most, 0.5);
  const scale = Math.min(FIELD.width / (most.x - least.x), FIELD.height / (most.y - least.y));
  return points.map(({ x, y }) => ({
    x: FIELD.centre.x + (x - middle.x) * scale,
    y: FIELD.centre.y + (y - middle.y) * scale,
  }));
}

/** It depends on the month alone, so no star ever moves. Each year turns and mirrors the figure anew. */
export function placeStars(month: SavingsMonth, nightCount: number): StarPlaces {
  const { outline, closesAt = 0, folds = '' } = constellationOf(month);
  const tilt = (2 * noiseFor(month)(0) - 1) * MAX_TILT_RADIANS;
  const facing = Number(month.slice(0, 4)) % 2 === 0 ? -1 : 1;
  const turned = parsePairs(outline)
    .slice(0, nightCount)
    .map(([x, y]) => ({
      x: facing * (x * Math.cos(tilt) - y * Math.sin(tilt)),
      y: x * Math.sin(tilt) + y * Math.cos(tilt),
    }));
  return { places: fitToField(turned), closesAt, folds: parsePairs(folds) };
}
