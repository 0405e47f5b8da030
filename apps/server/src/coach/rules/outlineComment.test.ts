import { expect, it } from 'vitest';

import { dayOf, historyOf, type Day } from '../../testing/histories';
import { writeBuiltIn } from '../writers/builtInWriter';
import { outlineComment } from './outlineComment';

const STANDARD = dayOf('a10 d108 l324 a38');
/** 466 minutes in bed and 245 asleep, with two wakings. */
const WAKEFUL = dayOf('a36 d50 a90 l100 a95 l95');
const repeat = (day: Day, count: number): Day[] => Array(count).fill(day);

function commentsOn(days: Day[]) {
  const history = historyOf(days);
  return history.map((_, at) => writeBuiltIn(outlineComment(history.slice(0, at + 1)), 'en'));
}
const lastCommentOn = (...days: Day[]) => commentsOn(days).at(-1)!;

it('makes the time awake the point, though the night had fewer wakings than usual', () => {
  const broken = dayOf(`a10 ${'d10 l30 a3 '.repeat(11)}`);
  const { tone, summary, text } = lastCommentOn(...repeat(broken, 21), WAKEFUL);
  expect(tone).toBe('advice');
  expect(summary).toMatch(/awake.*3 h 41 min|3 h 41 min awake/);
  expect(text).not.toMatch(/calm|fewer|less broken/);
});

it('suggests a steady rising time after every night that was mostly lost to lying awake', () => {
  for (const { summary, text } of commentsOn(repeat(WAKEFUL, 12))) {
    expect(summary).toMatch(/steady rising time|up at the same time/);
    expect(text).not.toMatch(/earlier|more time|nap/);
  }
});

it('does not tell someone who already rises steadily to begin', () => {
  const advice = (count: number) => outlineComment(historyOf(repeat(WAKEFUL, count))).advice;
  expect([advice(3), advice(12)]).toEqual(['riseSteadily', 'keepRisingSteadily']);
});

it('praises neither a start that was still very slow, nor the bedtime of someone who lies awake', () => {
  const slow = (minutes: number) => dayOf(`a${minutes} d50 l250 a${170 - minutes}`);
  const texts = commentsOn([...repeat(slow(80), 12), slow(50)]).map(({ text }) => text);
  expect(texts.join()).not.toMatch(/less than usual|faster|usual bedtime|went to bed close/);
});

it('advises more time for a short sleep, unless the sleeper has been lying awake', () => {
  const short = dayOf('a5 d80 l220 a5');
  const adviceAfter = (days: Day[]) => outlineComment(historyOf([...days, short])).advice;
  expect(adviceAfter(repeat(STANDARD, 7))).toBe('makeTime');
  expect(adviceAfter(repeat(WAKEFUL, 7))).toBe('riseSteadily');
  expect(adviceAfter(repeat(dayOf('a10 l400', null, 33 * 60), 7))).toBe('makeTimeOnShifts');
});

it('praises a poor sleeper for doing better, and gently suggests a doctor after three weeks', () => {
  const runs = ['a60 l370 a50', 'a45 l360 a60', 'a50 l380 a40', 'a15 l410 a40'];
  const comments = commentsOn(
    Array.from({ length: 30 }, (_, index) => dayOf(runs[index % 4], 1 + (index % 2))),
  );
  const datesOf = (pattern: RegExp) =>
    comments.flatMap(({ tone, summary }, at) => (pattern.test(tone + summary) ? at + 1 : []));
  expect(datesOf(/^praise.*your usual/)).toEqual([8, 12, 16, 20, 24, 28]);
  expect(datesOf(/doctor/)).toEqual([21]);
  expect(comments.map(({ text }) => text).join()).not.toMatch(/\b0(%| min)|insomnia|apnoea/);
});

it('never praises a short sleep, though it is the best score yet', () => {
  const comment = lastCommentOn(...repeat(WAKEFUL, 10), dayOf('a5 d80 l220 a5'));
  expect(comment).toMatchObject({ tone: 'advice', summary: expect.stringContaining('5 h') });
});

it('turns to another topic when every night is the same', () => {
  const history = historyOf(repeat(STANDARD, 20));
  const leads = history.map((_, at) => outlineComment(history.slice(0, at + 1)).summary[0].topic);
  expect(new Set(leads.slice(-5)).size).toBe(5);
});
