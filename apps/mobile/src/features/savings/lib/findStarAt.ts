import { distanceBetween, type Point } from './skyCanvas';

/** In the sky's units. On the narrowest phone it makes a target 48 points across. */
const REACH = 32;

/** The star nearest to a tap, unless the tap was on open sky. */
export function findStarAt<S extends Point>(tap: Point, stars: readonly S[]): S | undefined {
  return stars
    .filter((star) => distanceBetween(star, tap) <= REACH)
    .sort((a, b) => distanceBetween(a, tap) - distanceBetween(b, tap))[0];
}
