import type { Locale } from '@smart-mattress/contract';
import { z } from 'zod';

import type { Outline } from '../rules/outlineComment';
import { joinSentences, wordParts, type Wording } from './builtInWriter';
import { findFault, tellsMainProblem } from './findFault';
import { createModelClient, type ModelAddress } from './modelClient';

export interface ModelOptions extends ModelAddress {
  timeoutMs?: number;
}

/** Rejects when it has no usable comment. */
export type ModelWriter = (
  outline: Outline,
  locale: Locale,
  signal: AbortSignal,
) => Promise<Wording>;

/** It has no lengths, since llama.cpp would enforce them by cutting a word in two. */
const answer = z.object({ summary: z.string(), text: z.string() });
const MAX_LENGTHS = { summary: 200, text: 800 };

const LANGUAGES: Record<Locale, string> = { en: 'English', ja: 'polite Japanese (です・ます)' };

function instructionsFor({ keepsShiftHours }: Outline, locale: Locale): string {
  return [
    'You are a calm, warm sleep coach. The user message holds, as JSON, what to tell a sleeper.',
    `Put it into your own words, to the sleeper, in ${LANGUAGES[locale]}.`,
    'Answer in JSON. "summary" is the main point, in one or two short sentences.',
    '"text" is the whole comment in up to five: the main point, the details, then the advice.',
    'Add no fact, judgement or advice of your own, and nothing medical.',
    'Keep every number exactly as it is written. Do no arithmetic.',
    'Suggest, never order. Use no exclamation marks.',
    ...(keepsShiftHours ? ['They may sleep by day, so never say morning, evening or night.'] : []),
  ].join('\n');
}

/** The rules have chosen what to say. The model is given only that, and only words it. */
export function createModelWriter(options: ModelOptions): ModelWriter {
  const ask = createModelClient(options);

  return async (outline, locale, signal) => {
    const { summary: mainPoint, details, advice, doctor } = wordParts(outline, locale);
    const question = {
      instructions: instructionsFor(outline, locale),
      message: JSON.stringify({ mainPoint, details, advice }),
      answer,
    };
    const written = await ask(question, signal);

    function check(part: keyof typeof written): string {
      const words = written[part].replace(/\s+/g, ' ').trim();
      const fault =
        words.length > MAX_LENGTHS[part] ? 'is too long' : findFault(words, outline, locale);
      if (fault) throw new Error(`The ${part} ${fault}`);
      return words;
    }
    const [summary, text] = [check('summary'), check('text')];
    if (!tellsMainProblem(text, outline, locale)) {
      throw new Error('The text leaves out the main problem');
    }
    // The suggestion of a doctor is never reworded.
    return {
      source: 'model',
      tone: outline.tone,
      locale,
      summary: joinSentences(locale, [summary, doctor]),
      text: joinSentences(locale, [text, doctor]),
    };
  };
}
