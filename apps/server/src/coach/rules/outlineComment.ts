import type { CoachComment } from '@smart-mattress/contract';
import { HEALTHY_RANGES, isFullNight, SHORT_SLEEP_MIN } from '@smart-mattress/domain';

import { chooseAdvice, SEVERE_EFFICIENCY, type Advice } from './chooseAdvice';
import { factsOf, feelingOf, type Facts, type RatedNight } from './facts';
import { findGoodNews, findProblems, NOTABLE, PRAISE_SCORE, VERY_SLOW_ONSET_MIN } from './findings';
import type { Figures, Finding, GoodNews, Problem } from './findings';
import { suggestsDoctor } from './suggestsDoctor';

type Totals = 'totals' | 'totalsWithNap' | 'scoreAlone' | 'scoreDespiteLength';
export type Topic = Problem | GoodNews | Totals | 'feltRested';

export interface Sentence {
  topic: Topic;
  figures: Figures;
}

/** What a comment says, in no language. */
export interface Outline extends Pick<Facts, 'turn' | 'liesAwake' | 'keepsShiftHours'> {
  tone: CoachComment['tone'];
  /** The night's main problem. */
  problem: Problem | undefined;
  /** The opening, which is also the short form. It always tells the main problem. */
  summary: Sentence[];
  details: Sentence[];
  advice: Advice;
  suggestsDoctor: boolean;
}

/** A run of like ratings is remarked on once in this many days. */
const RATING_REMINDER_DAYS = 5;

function isAboutScore({ topic }: Sentence): boolean {
  return topic === 'best' || topic === 'aboveUsual';
}

/** The most notable; or, when nothing stands out, each in its turn. */
function pickGoodNews(news: Finding<GoodNews>[], turn: number): Sentence | undefined {
  return news.find(({ weight }) => weight >= NOTABLE) ?? news[turn % news.length];
}

/** A sleeper who seldom scores well is praised above all for bettering their own usual. */
function findImprovement({ usual }: Facts, news: Finding<GoodNews>[]): Sentence | undefined {
  return usual && usual.score < PRAISE_SCORE ? news.find(isAboutScore) : undefined;
}

function isToldBeside(main: Problem, { topic }: Sentence, facts: Facts): boolean {
  // A slow start that leads is most of the time awake, so that is told already.
  if (topic === 'awake') return main !== 'slow';
  if (topic === 'slow') return facts.onsetMin! >= VERY_SLOW_ONSET_MIN;
  // Someone who gave sleep enough time need not also be told that they got too little.
  if (topic === 'short') return facts.session.inBedMin < HEALTHY_RANGES.asleepMin.low;
  return topic === 'missing';
}

function tellTotals({ night, score }: Facts, isLengthTold: boolean): Sentence {
  if (isLengthTold) {
    const topic = score >= PRAISE_SCORE ? 'scoreDespiteLength' : 'scoreAlone';
    return { topic, figures: { n: score } };
  }
  const figures = { n: score, time: night.asleepMin };
  return night.napMin > 0
    ? { topic: 'totalsWithNap', figures: { ...figures, nap: night.napMin } }
    : { topic: 'totals', figures };
}

function tellRating({ night, ratingBefore, turn }: Facts): Sentence[] {
  const feeling = feelingOf(night.rating);
  const isNews = feeling !== feelingOf(ratingBefore) || turn % RATING_REMINDER_DAYS === 0;
  if (!feeling || !isNews) return [];
  const topic = feeling === 'tired' ? 'feltTired' : 'feltRested';
  return [{ topic, figures: { n: night.rating! } }];
}

function chooseSentences(
  facts: Facts,
  problems: Finding<Problem>[],
): Pick<Outline, 'tone' | 'summary' | 'details'> {
  const { night, score, efficiency, usual, turn } = facts;
  const [main, ...lesser] = problems;
  if (main?.topic === 'noSleep' || main?.topic === 'napOnly') {
    return { tone: 'advice', summary: [main], details: [] };
  }
  const news = isFullNight(night) ? findGoodNews(facts, main?.topic) : [];
  const improvement = findImprovement(facts, news);
  const good = improvement ?? pickGoodNews(news, turn);
  const isSevere = efficiency < SEVERE_EFFICIENCY;
  const isPraise =
    isFullNight(night) &&
    night.asleepMin >= SHORT_SLEEP_MIN &&
    (score >= PRAISE_SCORE || (improvement !== undefined && !isSevere));
  // Someone who lies awake most nights knows it, so any good news comes first.
  const isFamiliar =
    usual !== null && usual.efficiency < HEALTHY_RANGES.efficiency.low && main?.topic !== 'short';
  // Nor does deep sleep come first, since the sleeper has little say in it.
  const isSlight = main?.topic === 'noDeep' || main?.topic === 'littleDeep';
  const opensWell = good !== undefined && (isPraise || isSlight || (isFamiliar && !isSevere));

  const told = main ? [main, ...lesser.filter((one) => isToldBeside(main.topic, one, facts))] : [];
  const sentences = [
    ...(opensWell ? [good] : []),
    ...told,
    tellTotals(
      facts,
      told.some(({ topic }) => topic === 'short'),
    ),
    ...(main?.topic === 'feltTired' ? [] : tellRating(facts)),
    ...(good && !opensWell ? [good] : []),
  ];
  const summaryLength = opensWell && main ? 2 : 1;
  return {
    tone: isPraise ? 'praise' : 'advice',
    summary: sentences.slice(0, summaryLength),
    details: sentences.slice(summaryLength),
  };
}

/** For the last night of `history`, which is scored. */
export function outlineComment(history: readonly RatedNight[]): Outline {
  const facts = factsOf(history);
  const { turn, liesAwake, keepsShiftHours } = facts;
  const problems = findProblems(facts);
  const problem = problems[0]?.topic;
  return {
    ...chooseSentences(facts, problems),
    problem,
    advice: chooseAdvice(facts, problem),
    suggestsDoctor: suggestsDoctor(history),
    turn,
    liesAwake,
    keepsShiftHours,
  };
}
