import type { SavingsMonth } from '@smart-mattress/domain';

/** A sky is drawn in these units, and scaled to the width that it gets. */
export const SKY = { width: 360, height: 320 } as const;
/** The style of the view that holds a sky. */
export const SKY_FRAME = { aspectRatio: SKY.width / SKY.height } as const;
/** The props of an `Svg` that fills that view. */
export const SKY_SVG = {
  width: '100%',
  height: '100%',
  viewBox: `0 0 ${SKY.width} ${SKY.height}`,
  preserveAspectRatio: 'xMidYMax slice',
} as const;

export interface Point {
  x: number;
  y: number;
}

export function distanceBetween(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The point that lies `share` of the way from `a` to `b`. */
export function pointBetween(a: Point, b: Point, share: number): Point {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Gives scattered numbers from 0 to 1. A month gets the same ones on every phone. */
export function noiseFor(month: SavingsMonth): (index: number) => number {
  const seed = Number(month.replace('-', ''));
  return (index) => Math.abs(Math.sin(seed * 12.9 + index * 78.2) * 10_000) % 1;
}
