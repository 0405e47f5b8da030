import type { CoachComment, Locale } from '@smart-mattress/contract';

import type { Figures } from '../rules/findings';
import type { Outline, Sentence } from '../rules/outlineComment';
import { english } from './english';
import { japanese } from './japanese';
import { durationIn, type Phrasebook } from './phrasebook';

export const PHRASEBOOKS: Record<Locale, Phrasebook> = { en: english, ja: japanese };

export type Wording = Pick<CoachComment, 'summary' | 'text' | 'source' | 'tone' | 'locale'>;

/** An outline's parts in the prepared sentences. `doctor` is empty when none is suggested. */
export function wordParts(
  outline: Outline,
  locale: Locale,
): Record<'summary' | 'details' | 'advice' | 'doctor', string> {
  const book = PHRASEBOOKS[locale];
  const pick = (wordings: string[]): string => wordings[outline.turn % wordings.length]!;
  const say = ({ topic, figures }: Sentence): string =>
    pick(book.topics[topic]).replace(/\{(\w+)\}/g, (_, name: keyof Figures) =>
      name === 'n' ? String(figures.n) : durationIn(locale, figures[name]!),
    );
  return {
    summary: joinSentences(locale, outline.summary.map(say)),
    details: joinSentences(locale, outline.details.map(say)),
    advice: pick(book.advice[outline.advice]),
    doctor: outline.suggestsDoctor ? pick(book.doctor) : '',
  };
}

export function joinSentences(locale: Locale, sentences: string[]): string {
  return sentences.filter(Boolean).join(PHRASEBOOKS[locale].gap);
}

export function writeBuiltIn(outline: Outline, locale: Locale): Wording {
  const { summary, details, advice, doctor } = wordParts(outline, locale);
  const text = joinSentences(locale, [summary, details, advice, doctor]);
  // Home shows only the summary, and many never open the rest.
  const isBareProblem = outline.summary[0]!.topic === outline.problem;
  const short = joinSentences(locale, [summary, doctor || (isBareProblem ? advice : '')]);
  return { source: 'rules', tone: outline.tone, locale, summary: short, text };
}
