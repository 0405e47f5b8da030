import type { SavingsMonth } from '@smart-mattress/domain';

import { formatPoint, noiseFor, SKY } from './skyCanvas';

const DUST_SPECKS = 150;
const RIDGE_POINTS = 8;

/** What lies behind a month's stars. The strings are SVG paths. */
export interface Scenery {
  /** The Milky Way's slope, in degrees. */
  bandAngle: number;
  dust: string;
  farRidge: string;
  nearRidge: string;
  /** Where the sleeper's house stands. */
  houseX: number;
}

/** A smooth line of hills that rise from `foot` by up to `height`. */
function drawRidge(heights: number[], foot: number, height: number): string {
  const step = SKY.width / (heights.length - 1);
  const ys = heights.map((share) => Math.round(foot - share * height));
  const slopes = ys.slice(1).map((y, index) => {
    const x = (index + 1) * step;
    return `S${formatPoint({ x: x - step / 3, y })} ${formatPoint({ x, y })}`;
  });
  return `M0 ${ys[0]}${slopes.join('')}V${SKY.height}H0Z`;
}

export function drawScenery(month: SavingsMonth): Scenery {
  const noise = noiseFor(month);
  const slope = (noise(1) < 0.5 ? -1 : 1) * (0.45 + 0.4 * noise(2));
  const specks = Array.from({ length: DUST_SPECKS }, (_, index) => {
    const x = noise(100 + index) * SKY.width;
    const across = noise(300 + index) + noise(500 + index) - 1;
    // Half of them crowd along the Milky Way.
    const inBand = SKY.height * 0.4 + (x - SKY.width / 2) * slope + across * 70;
    return `M${formatPoint({ x, y: index % 2 ? inBand : noise(300 + index) * SKY.height })}h.1`;
  });
  // Peaks and valleys take turns, so that no month gets a flat horizon.
  const heightsFrom = (first: number): number[] =>
    Array.from(
      { length: RIDGE_POINTS },
      (_, index) => 0.35 * ((first + index) % 2) + 0.65 * noise(first + index),
    );
  return {
    bandAngle: (Math.atan(slope) * 180) / Math.PI,
    dust: specks.join(''),
    farRidge: drawRidge(heightsFrom(10), 299, 28),
    nearRidge: drawRidge(heightsFrom(21).slice(3), 315, 16),
    houseX: slope > 0 ? 44 + 40 * noise(3) : 310 - 40 * noise(3),
  };
}
