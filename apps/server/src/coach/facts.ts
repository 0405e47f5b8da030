import type { CoachComment, Locale } from '@smart-mattress/contract';
import {
  averageNights,
  awakeMinOf,
  clockDifference,
  DAYS_PER_WEEK,
  deepPercentOf,
  efficiencyOf,
  isOnsetKnown,
  listUsualNights,
  shiftDate,
  SHORT_SLEEP_MIN,
  sleepHoursOf,
  usualBefore,
} from '@smart-mattress/domain';
import type { LocalDate, Night } from '@smart-mattress/domain';

export const PRAISE_SCORE = 80;
const MIN_NIGHTS_FOR_WEEK = 4;
const MIN_RATINGS = 3;

export interface Rating {
  date: LocalDate;
  rating: number;
}

type Compared = Record<'score' | 'asleepMin' | 'deepMin' | 'awakenings', number> & {
  /** Null when the sensor missed the start. */
  onsetMin: number | null;
};

/** All that a writer may know. Figures are rounded as a comment shows them. */
export interface Facts {
  nightOf: LocalDate;
  locale: Locale;
  tone: CoachComment['tone'];
  /** `asleepMin` and `missingMin` are the whole night's. The rest are its scored session's. */
  night: Compared &
    Record<'inBedMin' | 'missingMin' | 'awakeMin' | 'efficiency' | 'deepPercent', number>;
  /** `bedtimeShiftMin` is how much later than the usual bedtime this night began, if there is one. */
  usual: (Compared & { nights: number; bestScore: number; bedtimeShiftMin: number | null }) | null;
  /** Mean scores of the seven nights up to this one, and of the seven before. */
  trend: { thisWeek: number; weekBefore: number } | null;
  /** The check-in on the morning after this night. It often comes after the comment. */
  rating: number | null;
  /** The mean check-in of the seven mornings before, to one decimal. */
  recentRating: number | null;
}

function usualFacts(night: Night, history: Night[]): Facts['usual'] {
  const usual = usualBefore(history, night.nightOf);
  if (!usual) return null;
  const hours = sleepHoursOf(night);
  return {
    score: Math.round(usual.score),
    asleepMin: Math.round(usual.asleepMin),
    deepMin: Math.round(usual.deepMin),
    onsetMin: usual.onsetMin && Math.round(usual.onsetMin),
    awakenings: Math.round(usual.awakenings),
    nights: usual.nights,
    bestScore: Math.max(...listUsualNights(history, night.nightOf).map(({ main }) => main.score)),
    bedtimeShiftMin:
      hours && usual.bedtime !== null ? clockDifference(hours.bedtime, usual.bedtime) : null,
  };
}

function weekScore(nights: Night[], last: LocalDate): number | null {
  const before = shiftDate(last, -DAYS_PER_WEEK);
  const week = averageNights(nights.filter(({ nightOf }) => nightOf > before && nightOf <= last));
  return week && week.nights >= MIN_NIGHTS_FOR_WEEK ? Math.round(week.score) : null;
}

/** `history` ends with `night`, which is scored. `ratings` reach from a week before to the morning after. */
export function factsOf(locale: Locale, night: Night, history: Night[], ratings: Rating[]): Facts {
  const { nightOf, asleepMin, missingMin } = night;
  const scored = night.scored!;
  const { score, inBedMin, deepMin, awakenings } = scored;
  const thisWeek = weekScore(history, nightOf);
  const weekBefore = weekScore(history, shiftDate(nightOf, -DAYS_PER_WEEK));
  const recent = ratings.filter(({ date }) => date <= nightOf);
  const recentSum = recent.reduce((sum, { rating }) => sum + rating, 0);
  return {
    nightOf,
    locale,
    tone: score >= PRAISE_SCORE && asleepMin >= SHORT_SLEEP_MIN ? 'praise' : 'advice',
    night: {
      score,
      inBedMin,
      asleepMin,
      deepMin,
      onsetMin: isOnsetKnown(scored) ? scored.onsetMin : null,
      awakenings,
      missingMin,
      awakeMin: awakeMinOf(scored),
      efficiency: Math.round(efficiencyOf(scored)),
      deepPercent: Math.round(deepPercentOf(scored)),
    },
    usual: usualFacts(night, history),
    trend: thisWeek === null || weekBefore === null ? null : { thisWeek, weekBefore },
    rating: ratings.find(({ date }) => date > nightOf)?.rating ?? null,
    recentRating:
      recent.length < MIN_RATINGS ? null : Math.round((recentSum / recent.length) * 10) / 10,
  };
}
