import fc from 'fast-check';
import { expect, test } from 'vitest';

import { normalizeCode, normalizeEmail, normalizeSearch } from './typedInput';

test('Japanese keyboards give the same as clean input', () => {
  expect(normalizeCode('０１２３４５')).toBe('012345');
  expect(normalizeCode('ａｂ１２ー３４ＣＤ　５６７８')).toBe('AB1234CD5678');
  expect(normalizeEmail('　Member＠Ｅxample．com\n')).toBe('member@example.com');
  expect(normalizeSearch(' Ａmerica ／ New　York ')).toBe(normalizeSearch('America/New_York'));
});

test('no dash, space or letter case changes a serial', () => {
  const separator = fc.constantFrom('', ...' 　\t\n-‐‑‒–—―−－ーｰ﹣\u200B');
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{12}$/), separator, (serial, between) => {
      expect(normalizeCode([...serial.toLowerCase()].join(between))).toBe(serial);
    }),
  );
});
