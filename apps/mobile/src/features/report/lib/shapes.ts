// Pieces of SVG paths, so that a whole series is one element.
import type { Bar } from './nightGeometry';

const short = (value: number): number => Math.round(value * 100) / 100;

export function box({ x, width }: Bar, y: number, height: number, corner = 0): string {
  const r = short(Math.min(corner, width / 2, height / 2));
  const [across, down] = [short(width - 2 * r), short(height - 2 * r)];
  const turn = (dx: number, dy: number): string =>
    r < 1 ? `l${dx} ${dy}` : `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  if (r === 0) return `M${short(x)} ${short(y)}h${across}v${down}h${-across}z`;
  return `M${short(x + r)} ${short(y)}h${across}${turn(r, r)}v${down}${turn(-r, r)}h${-across}${turn(-r, -r)}v${-down}${turn(r, -r)}z`;
}

export function dot(x: number, y: number, radius: number): string {
  return box({ x: x - radius, width: 2 * radius }, y - radius, 2 * radius, radius);
}

export function upright(x: number, from: number, to: number): string {
  return `M${short(x)} ${from}V${to}`;
}

/** Lifts the pen at each null, so that a missing night is a gap and not a slope. */
export function brokenLine(points: readonly ({ x: number; y: number } | null)[]): string {
  return points
    .map((point, index) =>
      point ? `${points[index - 1] ? 'L' : 'M'}${short(point.x)} ${short(point.y)}` : '',
    )
    .join('');
}
