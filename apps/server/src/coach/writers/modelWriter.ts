import type { Locale } from '@smart-mattress/contract';
import { RATINGS } from '@smart-mattress/domain';
import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

import type { Facts } from '../facts';
import { findFault } from './findFault';
import { durationIn } from './phrasebook';
import type { Writer } from './writer';

export interface ModelOptions {
  /** The base of an OpenAI-compatible API, such as `http://127.0.0.1:8080/v1`. */
  url: string;
  /** A server that holds one model takes any name. */
  name?: string;
  key?: string;
  timeoutMs?: number;
}

const answer = z.object({ summary: z.string().min(1).max(120), text: z.string().min(1).max(500) });
const MAX_TOKENS = 1000;

const LANGUAGES: Record<Locale, string> = { en: 'English', ja: 'polite Japanese (です・ます)' };
const TONES: Record<Facts['tone'], string> = {
  praise: 'It was a good night: say what went well.',
  advice: 'The night could have been better: end with one small, practical suggestion.',
};

function instructionsFor({ locale, tone }: Facts): string {
  return [
    'You are a calm, warm sleep coach. The user message holds the facts of one night as JSON.',
    `Write to the sleeper in ${LANGUAGES[locale]}, about the one or two most notable facts.`,
    TONES[tone],
    'Answer in JSON: "summary" is one short sentence, and "text" is the whole comment in up to four.',
    'Use only numbers that are in the facts, in digits, as they are written there. Do no arithmetic.',
    'Suggest, never order. Use no exclamation marks. Give no diagnosis and name no medical condition.',
  ].join('\n');
}

/** Only figures: no name, email, id or date. */
function factSheetOf({ locale, night, usual, trend, rating, recentRating }: Facts): string {
  const time = (minutes: number): string => durationIn(locale, Math.abs(minutes));
  const figuresOf = (of: NonNullable<Facts['night' | 'usual']>): object => ({
    score: of.score,
    asleep: time(of.asleepMin),
    deepSleep: time(of.deepMin),
    timeToFallAsleep: of.onsetMin === null ? null : time(of.onsetMin),
    wakings: of.awakenings,
  });
  const shift = usual?.bedtimeShiftMin ?? null;
  return JSON.stringify({
    highestPossibleScore: 100,
    thisNight: {
      ...figuresOf(night),
      inBed: time(night.inBedMin),
      missedBySensor: time(night.missingMin),
    },
    usualNight: usual && figuresOf(usual),
    bedtime: shift === null ? null : `${time(shift)} ${shift < 0 ? 'earlier' : 'later'} than usual`,
    averageScore: trend,
    ownRatingOnWaking: { thisMorning: rating, recentAverage: recentRating, outOf: RATINGS.length },
  });
}

export function createModelWriter({ url, name = 'default', key }: ModelOptions): Writer {
  // Each is stated, or the client would send what it finds in OPENAI_* variables.
  const client = new OpenAI({
    baseURL: url,
    apiKey: key ?? 'none',
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
    fetchOptions: { redirect: 'error' },
  });

  return async ({ facts }, signal) => {
    const factSheet = factSheetOf(facts);
    const { choices } = await client.chat.completions.parse(
      {
        model: name,
        max_tokens: MAX_TOKENS,
        response_format: zodResponseFormat(answer, 'comment'),
        messages: [
          { role: 'system', content: instructionsFor(facts) },
          { role: 'user', content: factSheet },
        ],
      },
      { signal },
    );
    const check = (words = ''): string => {
      const tidy = words.replace(/\s+/g, ' ').trim();
      const fault = tidy === '' ? 'is empty' : findFault(tidy, facts.locale, factSheet);
      if (fault) throw new Error(`The answer ${fault}`);
      return tidy;
    };
    const parsed = choices[0]?.message.parsed;
    return {
      source: 'model',
      summary: check(parsed?.summary),
      text: check(parsed?.text),
      topics: [],
    };
  };
}
