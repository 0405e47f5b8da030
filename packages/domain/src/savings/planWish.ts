import { daysBetween, shiftDate, type LocalDate } from '../time';
import { awayRangeOn, sumPoints } from './earnings';
import { paceOf } from './pace';
import type { Tally } from './tally';
import type { FilledWish } from './wishes';

const SPANS = [
  { span: 'week', nights: 7, pointsWithNoPace: 50 },
  { span: 'month', nights: 30, pointsWithNoPace: 200 },
  { span: 'season', nights: 90, pointsWithNoPace: 500 },
] as const;
/** Four weeks of nights say nothing about a date further off than this. */
const MAX_FORECAST_DAYS = 365;

export interface WishSuggestion {
  points: number;
  /** About how long it would take. Null until the sleeper has a pace. */
  span: (typeof SPANS)[number]['span'] | null;
}

function roundForPeople(points: number): number {
  const step = [100, 50, 10, 5].find((size) => points >= 4 * size) ?? 1;
  return Math.round(points / step) * step;
}

/** What a week, a month and a season would earn. */
export function suggestWishPoints(tally: Tally): WishSuggestion[] {
  const pace = paceOf(tally);
  if (pace === 0)
    return SPANS.map(({ pointsWithNoPace }) => ({ points: pointsWithNoPace, span: null }));
  return SPANS.map(({ span, nights }) => ({ points: roundForPeople(pace * nights), span })).filter(
    ({ points }) => points > 0,
  );
}

export interface WishForecast {
  /** Nights at home that it still takes. */
  nights: number;
  /** The morning after the last of them. */
  date: LocalDate;
}

/** At the sleeper's pace. Null when there is none, or when it would take over a year. */
export function forecastWish(
  { points, saved, from }: FilledWish,
  tally: Tally,
  tonight: LocalDate,
): WishForecast | null {
  const nights = Math.ceil((points - saved) / paceOf(tally));
  if (!(nights <= MAX_FORECAST_DAYS)) return null;
  let date = from > tonight ? from : tonight;
  for (let slept = 0; slept < nights; date = shiftDate(date, 1)) {
    if (!awayRangeOn(date, tally.away)) slept++;
  }
  return daysBetween(tonight, date) <= MAX_FORECAST_DAYS ? { nights, date } : null;
}

export interface HeadStart {
  from: LocalDate;
  points: number;
}

/** The points earned since a wish was reached, with which the next one may begin. Null with none. */
export function findHeadStart({ reachedOn }: FilledWish, { settled }: Tally): HeadStart | null {
  if (reachedOn === null) return null;
  const points = sumPoints(settled.filter(({ nightOf }) => nightOf > reachedOn));
  return points > 0 ? { from: shiftDate(reachedOn, 1), points } : null;
}
