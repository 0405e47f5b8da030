import { MAX_NIGHT_POINTS, type Sky, type SkyNight } from '@smart-mattress/domain';

import { circlePath } from '@/features/report/lib/svgPaths';

import { placeStars } from './placeStars';
import { distanceBetween, formatPoint, pointBetween, type Point } from './skyCanvas';

const RADIUS = { least: 1.6, most: 3.4, place: 1.7 };
/** A line stops this far short of a star, as on a star chart. */
const LINE_GAP = 3;

export interface Star extends Point, SkyNight {
  /** From 0 for a night of no points to 1 for a perfect one. */
  brightness: number;
  radius: number;
}

/** All but `stars` are SVG paths. */
export interface Constellation {
  stars: Star[];
  silhouette: string;
  /** Between nights in a row. */
  lines: string;
  /** Through nights spent away. */
  awayLines: string;
  folds: string;
  /** Where the nights without a star would have one. */
  emptyPlaces: string;
}

function drawLine([from, to]: [Star, Star]): string {
  const length = distanceBetween(from, to);
  const start = pointBetween(from, to, (from.radius + LINE_GAP) / length);
  const end = pointBetween(to, from, (to.radius + LINE_GAP) / length);
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

const isLit = ({ state }: SkyNight): boolean => state === 'star';
const isShown = (night: SkyNight): boolean => isLit(night) || night.state === 'provisional';
const isLitOrAway = (night: SkyNight): boolean => isLit(night) || night.state === 'away';

export function drawConstellation({ month, nights }: Sky): Constellation {
  const { places, closesAt, folds } = placeStars(month, nights.length);
  const all = nights.map((night, index): Star => {
    const brightness = night.points / MAX_NIGHT_POINTS;
    const radius = RADIUS.least + (RADIUS.most - RADIUS.least) * brightness;
    return { ...night, ...places[index]!, brightness, radius };
  });
  const sides = all.map((star, index): [Star, Star] => [star, all[index + 1] ?? all[closesAt]!]);
  const inner = folds.map(([from, to]): [Star, Star] => [all[from]!, all[to]!]);
  const away = sides.filter((ends) => ends.every(isLitOrAway) && !ends.every(isLit));
  const drawLit = (lines: [Star, Star][]): string =>
    lines
      .filter((ends) => ends.every(isLit))
      .map(drawLine)
      .join('');
  return {
    stars: all.filter(isShown),
    silhouette: `M${places.slice(closesAt).map(formatPoint).join('L')}Z`,
    lines: drawLit(sides),
    awayLines: away.map(drawLine).join(''),
    folds: drawLit(inner),
    emptyPlaces: all
      .filter((night) => !isShown(night))
      .map(({ x, y }) => circlePath(x, y, RADIUS.place))
      .join(''),
  };
}
