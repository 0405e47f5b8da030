import { expect, it } from 'vitest';

import { dayOf, daysInTheLifeOf, historyOf } from '../../testing/histories';
import { outlineComment } from '../rules/outlineComment';
import { writeBuiltIn } from './builtInWriter';
import { findFault, tellsMainProblem } from './findFault';

const STANDARD = outlineComment(historyOf([dayOf('a10 d108 l324 a38')]));

it.each([
  ['en', 'You scored 95, with 7 h 12 min asleep.', null],
  ['ja', 'スコアは９５点で、７時間１２分と十分に眠れました。', null],
  ['en', 'You scored 9.5.', /number/],
  ['en', 'You slept nine hours.', /number/],
  ['ja', 'スコアは９６点でした。', /number/],
  ['ja', '八時間眠れました。', /number/],
  ['ja', 'You slept well です.', /language/],
  ['ja', '昨晚睡得很好。', /language/],
  ['en', 'Has dormido muy bien.', /language/],
  ['en', 'You slept well, and your routi', /full stop/],
  ['en', 'You may have sleep apnea.', /medical/],
  ['en', 'You could ask a doctor about melatonin.', /medical/],
  ['ja', '不眠症かもしれません。', /medical/],
  ['en', 'You slept\0 well.', /broken/],
  ['en', 'You could go to bed a little earlier.', /time in bed/],
  ['en', 'You might take a nap to catch up.', /time in bed/],
  ['ja', '少し早めに休んでみてください。', /time in bed/],
  ['en', 'You could dim the lights this evening.', /time of day/],
  ['ja', '今夜もこの調子で過ごせそうです。', /time of day/],
] as const)(
  "judges a model's words to a wakeful shift worker, in %s: %j",
  (locale, words, fault) => {
    const outline = { ...STANDARD, liesAwake: true, keepsShiftHours: true };
    expect(findFault(words, outline, locale)).toEqual(fault && expect.stringMatching(fault));
  },
);

it.each(['en', 'ja'] as const)('passes a model that repeats what it was given, in %s', (locale) => {
  for (const sleeper of ['short', 'poor', 'shift'] as const) {
    const history = historyOf(daysInTheLifeOf(sleeper, 20));
    for (const end of history.keys()) {
      const outline = outlineComment(history.slice(0, end + 1));
      const { text } = writeBuiltIn(outline, locale);
      expect(findFault(text, outline, locale), text).toBeNull();
      expect(tellsMainProblem(text, outline, locale), text).toBe(true);
    }
  }
});

it('sees that the main problem was left out', () => {
  const outline = outlineComment(historyOf([dayOf('a20 l245 a201')]));
  expect(tellsMainProblem('It was a calm night of 4 h 5 min.', outline, 'en')).toBe(false);
});
