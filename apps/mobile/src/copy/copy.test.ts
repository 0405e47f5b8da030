import { getLocales } from 'expo-localization';
import { expect, test, vi, type Mock } from 'vitest';

import { en } from './en';
import { i18n, phoneLocale, setLanguage } from './i18n';
import { ja } from './ja';

vi.mock('expo-localization', () => ({ getLocales: vi.fn(() => [{ languageCode: 'ja' }]) }));

function flatten(area, path = '') {
  return Object.entries(area).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
}

const english = new Map<string, string>(flatten(en));
const japanese = new Map<string, string>(flatten(ja));

// English may spell a count of one out, as in "one night".
const placeholders = (key, text) =>
  [...new Set(text.match(/{{.+?}}/g))]
    .filter((name) => !(key.endsWith('_one') && name === '{{count}}'))
    .sort();

test('both languages have the same keys, with the same placeholders', () => {
  const shapeOf = (strings) =>
    Object.fromEntries([...strings].map(([key, text]) => [key, placeholders(key, text)]));
  expect(shapeOf(japanese)).toEqual(shapeOf(english));
});

test('a counted string has both plural forms, which Hermes needs in Japanese too', () => {
  const missing = [...english.keys()]
    .filter((key) => /_(one|other)$/.test(key))
    .flatMap((key) => ['_one', '_other'].map((form) => key.replace(/_(one|other)$/, form)))
    .filter((key) => !japanese.has(key));
  expect(missing).toEqual([]);
});

test('no string exclaims', () => {
  expect([...english, ...japanese].filter(([, text]) => /[!！]/.test(text))).toEqual([]);
});

test("starts at once in the phone's language, and switches at once", () => {
  expect(i18n.t('common.save')).toBe('保存');
  setLanguage('en');
  expect(i18n.t('common.save')).toBe('Save');
});

test.each([
  [['fr', 'ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['fr'], 'en'],
])('a phone that prefers %j gets %s', (codes, locale) => {
  (getLocales as Mock).mockReturnValueOnce(codes.map((languageCode) => ({ languageCode })));
  expect(phoneLocale()).toBe(locale);
});
