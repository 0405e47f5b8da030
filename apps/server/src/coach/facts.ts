import type { CoachComment, Locale } from '@smart-mattress/contract';
import {
  shiftDate,
  averagesOf,
  DAYS_PER_WEEK,
  minutesIntoNight,
  SHORT_SLEEP_MIN,
  usualOf,
} from '@smart-mattress/domain';
import type { Instant, LocalDate, NightFigures, UtcOffsets } from '@smart-mattress/domain';

export const PRAISE_SCORE = 80;
const MIN_NIGHTS_FOR_WEEK = 4;
const MIN_RATINGS = 3;

export interface ScoredNight extends NightFigures {
  score: number;
  inBedAt: Instant;
  utcOffsets: UtcOffsets;
}

export interface Rating {
  date: LocalDate;
  rating: number;
}

type Compared = 'score' | 'asleepMin' | 'deepMin' | 'onsetMin' | 'awakenings';

/** All that a writer may know. Figures are rounded as a comment shows them. */
export interface Facts {
  nightOf: LocalDate;
  locale: Locale;
  tone: CoachComment['tone'];
  night: Record<Compared | 'inBedMin' | 'missingMin', number>;
  /** `bedtimeShiftMin` is how much later than the usual bedtime this night began. */
  usual: Record<Compared | 'nights' | 'bestScore' | 'bedtimeShiftMin', number> | null;
  /** Mean scores of the seven nights up to this one, and of the seven before. */
  trend: { thisWeek: number; weekBefore: number } | null;
  /** The check-in on the morning after this night. It often comes after the comment. */
  rating: number | null;
  /** The mean check-in of the seven mornings before, to one decimal. */
  recentRating: number | null;
}

function bedtimeOf({ inBedAt, utcOffsets, nightOf }: ScoredNight): number {
  return minutesIntoNight(nightOf, inBedAt, utcOffsets);
}

function usualFacts(night: ScoredNight, earlier: ScoredNight[]): Facts['usual'] {
  const usual = usualOf(earlier, night.nightOf);
  if (!usual) return null;
  // The median, since one scored nap would pull a mean back by hours.
  const bedtimes = earlier.map(bedtimeOf).sort((a, b) => a - b);
  return {
    score: Math.round(usual.score),
    asleepMin: Math.round(usual.asleepMin),
    deepMin: Math.round(usual.deepMin),
    onsetMin: Math.round(usual.onsetMin),
    awakenings: Math.round(usual.awakenings),
    nights: usual.nights,
    bestScore: Math.max(...earlier.map(({ score }) => score)),
    bedtimeShiftMin: bedtimeOf(night) - bedtimes[Math.floor(bedtimes.length / 2)]!,
  };
}

function weekScore(nights: ScoredNight[], last: LocalDate): number | null {
  const before = shiftDate(last, -DAYS_PER_WEEK);
  const week = averagesOf(nights.filter(({ nightOf }) => nightOf > before && nightOf <= last));
  return week && week.nights >= MIN_NIGHTS_FOR_WEEK ? Math.round(week.score) : null;
}

/** `earlier` are the nights behind the usual; `ratings` reach from a week before to the morning after. */
export function factsOf(
  locale: Locale,
  night: ScoredNight,
  earlier: ScoredNight[],
  ratings: Rating[],
): Facts {
  const { nightOf, score, inBedMin, asleepMin, deepMin, onsetMin, awakenings, missingMin } = night;
  const thisWeek = weekScore([night, ...earlier], nightOf);
  const weekBefore = weekScore(earlier, shiftDate(nightOf, -DAYS_PER_WEEK));
  const recent = ratings.filter(({ date }) => date <= nightOf);
  const recentSum = recent.reduce((sum, { rating }) => sum + rating, 0);
  return {
    nightOf,
    locale,
    tone: score >= PRAISE_SCORE && asleepMin >= SHORT_SLEEP_MIN ? 'praise' : 'advice',
    night: { score, inBedMin, asleepMin, deepMin, onsetMin, awakenings, missingMin },
    usual: usualFacts(night, earlier),
    trend: thisWeek === null || weekBefore === null ? null : { thisWeek, weekBefore },
    rating: ratings.find(({ date }) => date > nightOf)?.rating ?? null,
    recentRating:
      recent.length < MIN_RATINGS ? null : Math.round((recentSum / recent.length) * 10) / 10,
  };
}
