import type { Locale } from '@smart-mattress/contract';

const NUMBER = /\d+(?:\.\d+)?/g;
/** A figure in words would slip past the check of digits. 十分 mostly means "enough". */
const SPELLED_FIGURE =
  /\b(two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty(-\w+)?|hundred) (hours|minutes|points|percent|times)\b|(?!十分)[一二三四五六七八九十百]+(時間|分|点|回)/i;
const DIAGNOSIS =
  /apno?ea|insomnia|narcolepsy|disorder|syndrome|disease|depressi|diagnos|無呼吸|不眠症|障害|症候群|疾患|うつ病|診断/i;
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

/** Why a model's words may not be shown, or null. `factSheet` is what the model was given. */
export function findFault(words: string, locale: Locale, factSheet: string): string | null {
  const text = words.normalize('NFKC');
  const known = new Set(factSheet.match(NUMBER)?.map(Number));
  if (/[\p{Cc}\p{Cs}\uFFFD]/u.test(text)) return 'has broken characters';
  if (!IS_WRITTEN_IN[locale](text)) return 'is in the wrong language';
  if (
    text.match(NUMBER)?.some((number) => !known.has(Number(number))) ||
    SPELLED_FIGURE.test(text)
  ) {
    return 'has a number that is not among the facts';
  }
  return DIAGNOSIS.test(text) ? 'names a medical condition' : null;
}
