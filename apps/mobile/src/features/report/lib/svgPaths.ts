// Pieces of SVG paths, so that a whole series is one element.
import type { Bar } from './nightGeometry';

const round = (value: number): number => Math.round(value * 100) / 100;

export function barPath({ x, width }: Bar, y: number, height: number, corner = 0): string {
  const r = round(Math.min(corner, width / 2, height / 2));
  const [across, down] = [round(width - 2 * r), round(height - 2 * r)];
  const arc = (dx: number, dy: number): string =>
    r < 1 ? `l${dx} ${dy}` : `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  if (r === 0) return `M${round(x)} ${round(y)}h${across}v${down}h${-across}z`;
  return `M${round(x + r)} ${round(y)}h${across}${arc(r, r)}v${down}${arc(-r, r)}h${-across}${arc(-r, -r)}v${-down}${arc(r, -r)}z`;
}

export function circlePath(x: number, y: number, radius: number): string {
  return barPath({ x: x - radius, width: 2 * radius }, y - radius, 2 * radius, radius);
}

export function verticalPath(x: number, from: number, to: number): string {
  return `M${round(x)} ${from}V${to}`;
}

/** Breaks the line at each null, so that a missing night shows as a gap. */
export function linePath(points: readonly ({ x: number; y: number } | null)[]): string {
  return points
    .map((point, index) =>
      point ? `${points[index - 1] ? 'L' : 'M'}${round(point.x)} ${round(point.y)}` : '',
    )
    .join('');
}
