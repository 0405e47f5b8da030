import type { Locale } from '@smart-mattress/contract';

import type { Outline } from '../rules/outlineComment';
import { wordParts } from './builtInWriter';

const NUMBER = /\d+(?:\.\d+)?/g;
/** A figure in words would slip past the check of digits. 十分 mostly means "enough". */
const SPELLED_FIGURE =
  /\b(two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty(-\w+)?|hundred) (hours|minutes|points|percent|times)\b|(?!十分)[一二三四五六七八九十百]+(時間|分|点|回)/gi;
const MEDICAL =
  /apno?ea|insomnia|narcolepsy|disorder|syndrome|disease|depressi|diagnos|doctor|physician|clinic|specialist|medic|melatonin|\bpills?\b|supplement|無呼吸|不眠症|障害|症候群|疾患|うつ病|診断|医|受診|病院|クリニック|薬|メラトニン|サプリ/i;
const MORE_TIME_IN_BED =
  /earl(y|ier) (night|bedtime|to bed)|(bed|turn\w* in|wind\w* down)\b[^.]*\b(earl(y|ier)|sooner)|(more|extra) (time (in bed|for sleep|to sleep)|sleep|rest)|(in bed|sleep(ing)?) (a \w+ )?longer|sleep(ing)? in\b(?! all)|lie-in|\bnap|catch up|早寝|早(く|め)[^。]{0,4}(寝|休|就寝|ベッド|布団|床)|長(く|め)[^。]{0,4}(眠|寝|休|と)|(睡眠|眠る)(時間)?を[^。]{0,6}(増や|確保)|昼寝|仮眠|寝だめ/gi;
const TIME_OF_DAY = /tonight|evening|morning|at night|今夜|今晩|夕方|夜[はにの]|朝/gi;
const SENTENCE_END = /[.?。]$/;
const JAPANESE_LETTER = /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/gu;

function countOf(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

const IS_WRITTEN_IN: Record<Locale, (text: string) => boolean> = {
  en: (text) =>
    countOf(text, /[a-z]/gi) === countOf(text, /\p{L}/gu) &&
    /\b(you|your|the|and|of|sleep|slept|night|asleep)\b/i.test(text),
  // Chinese shares the kanji, and has no hiragana.
  ja: (text) =>
    /\p{sc=Hiragana}/u.test(text) && countOf(text, JAPANESE_LETTER) > countOf(text, /\p{L}/gu) / 2,
};

function numbersIn(text: string): number[] {
  return text.match(NUMBER)?.map(Number) ?? [];
}

/** Why a model's wording of `outline` may not be shown, or null. */
export function findFault(words: string, outline: Outline, locale: Locale): string | null {
  const text = words.normalize('NFKC');
  const { summary, details, advice } = wordParts(outline, locale);
  const given = [summary, details, advice].join(' ').toLowerCase();
  const adds = (pattern: RegExp): boolean =>
    text.match(pattern)?.some((phrase) => !given.includes(phrase.toLowerCase())) ?? false;

  if (/[\p{Cc}\p{Cs}\uFFFD]/u.test(text)) return 'has broken characters';
  if (!IS_WRITTEN_IN[locale](text)) return 'is in the wrong language';
  if (!SENTENCE_END.test(text)) return 'does not end in a full stop';
  if (
    numbersIn(text).some((number) => !numbersIn(given).includes(number)) ||
    adds(SPELLED_FIGURE)
  ) {
    return 'has a number that is not among the facts';
  }
  if (MEDICAL.test(text)) return 'speaks of medical matters';
  if (outline.liesAwake && adds(MORE_TIME_IN_BED)) return 'advises more time in bed';
  return outline.keepsShiftHours && adds(TIME_OF_DAY) ? 'assumes a time of day' : null;
}

/** Whether the text gives the figure of the night's main problem, if it has one. */
export function tellsMainProblem(text: string, outline: Outline, locale: Locale): boolean {
  const summary = outline.summary.filter(({ topic }) => topic === outline.problem);
  const told = numbersIn(text.normalize('NFKC'));
  return numbersIn(wordParts({ ...outline, summary }, locale).summary).every((number) =>
    told.includes(number),
  );
}
