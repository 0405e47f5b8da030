import { expect, test } from 'vitest';

import { aSession, STANDARD } from '../testing/sessions';
import { scoreSessions, sessionKindOf } from './session';

test.each([
  ['10T14:00', 'l179', 'nap'],
  ['10T14:00', 'l180', 'sleep'],
  ['10T09:30', 'l60', 'nap'],
  ['10T09:29', 'l60', 'sleep'],
  ['10T20:29', 'l60', 'nap'],
  ['10T20:31', 'l60', 'sleep'],
  ['10T14:00', 'a90 l4', 'lieDown'],
  ['10T23:00', 'a400', 'sleepless'],
])('from %s, %s is a %s', (start, runs, kind) => {
  expect(sessionKindOf(aSession(start, runs))).toBe(kind);
});

const scoredOf = (...runs: string[]) =>
  scoreSessions(runs.map((each, index) => aSession(`11T0${index}:00`, each))).findIndex(
    ({ score }) => score !== null,
  );

test('the most sleep is scored, then the longest, then the earliest, and none under an hour', () => {
  expect(scoredOf('a480', 'l390 a30')).toBe(1);
  expect(scoredOf('l60', 'l60 a1')).toBe(1);
  expect(scoredOf('l59', 'l50 a10', 'l50 a10')).toBe(1);
  expect(scoredOf('l59.5')).toBe(-1);
});

test('an excluded session gives up its score to the next best', () => {
  const guest = aSession('10T23:00', STANDARD, { correction: { excluded: true }, score: 95 });
  expect(scoreSessions([guest, aSession('11T14:00', 'd60')])).toMatchObject([
    { score: null, points: null },
    { score: 100, points: 50 },
  ]);
});
