import { expect, test } from 'vitest';

import { chooseFocus } from './chooseFocus';

test.each([
  [{ dayPart: 'beforeBed' }, 'nextSleep'],
  [{ dayPart: 'beforeBed', isOccupied: true }, 'inBed'],
  [{ dayPart: 'up', isOccupied: true }, 'resting'],
  [{ dayPart: 'justUp', isOccupied: true }, 'lastNight'],
  [{ dayPart: 'beforeBed', isOccupied: true, isAway: true }, 'away'],
  [{ dayPart: 'up', isOccupied: true, isWaking: true }, 'waking'],
] as const)('%j leads with %s', (situation, focus) => {
  expect(chooseFocus({ isAway: false, isOccupied: false, isWaking: false, ...situation })).toBe(
    focus,
  );
});
