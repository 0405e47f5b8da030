import { circlePath } from '@/features/report/lib/svgPaths';

import type { Star } from './drawConstellation';
import { formatPoint } from './skyCanvas';

/** A star has rays from this brightness on. So has the month's best, however dim. */
const RAYS_FROM = 0.8;

export function hasRays({ brightness, isBest }: Star): boolean {
  return isBest || brightness >= RAYS_FROM;
}

export function haloRadiusOf({ brightness, isBest }: Star): number {
  return 6.5 + 12 * brightness ** 1.5 + (isBest ? 6 : 0);
}

/** A disc, or four curved rays, as an SVG path. */
export function drawStar(star: Star): string {
  const { x, y, radius } = star;
  if (!hasRays(star)) return circlePath(x, y, radius);
  const reach = 0.54 * haloRadiusOf(star);
  const waist = 0.2 * radius;
  const at = (dx: number, dy: number): string => formatPoint({ x: x + dx, y: y + dy });
  return [
    `M${at(0, -reach)}`,
    `Q${at(waist, -waist)} ${at(reach, 0)}`,
    `Q${at(waist, waist)} ${at(0, reach)}`,
    `Q${at(-waist, waist)} ${at(-reach, 0)}`,
    `Q${at(-waist, -waist)} ${at(0, -reach)}`,
  ].join('');
}
