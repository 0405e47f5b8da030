import { expect, test } from 'vitest';

import { dailyAlarm, inTokyo, TOKYO } from '../testing/plans';
import { findProblem, impliedChanges, toFields, toValues, withDaysOf } from './editorValues';

const NOW = inTokyo('2027-01-11T21:00');
const { utcOffsets } = TOKYO;
const once = (onceOn: string, changes = {}) =>
  dailyAlarm('06:30', { days: [], onceOn, ...changes });

function edit(saved: any, changes: object) {
  const opened = toValues(saved, utcOffsets, NOW);
  const values = { ...opened, ...impliedChanges(opened, changes, utcOffsets, NOW), ...changes };
  return { ...toFields(values, utcOffsets, NOW), problem: findProblem(values, utcOffsets, NOW) };
}

test('a skipped one-off keeps its skip for a new strength, and loses it for a new time', () => {
  const skipped = once('2027-01-12', { skipDates: ['2027-01-12'] });
  expect(edit(skipped, { level: 3 }).skipDates).toEqual(['2027-01-12']);
  expect(edit(skipped, { time: '07:00' }).skipDates).toEqual([]);
});

test('a new time keeps a one-off’s later date, and otherwise means the next such time', () => {
  expect(edit(once('2027-01-15'), { time: '23:00' }).onceOn).toBe('2027-01-15');
  expect(edit(once('2027-01-12'), { time: '23:00' }).onceOn).toBe('2027-01-11');
  expect(edit(once('2027-01-04'), { level: 3 }).enabled).toBe(false);
  expect(edit(once('2027-01-04'), { time: '07:00' })).toMatchObject({
    onceOn: '2027-01-12',
    enabled: true,
  });
});

test.each([
  [{ days: [] }, 'noDays'],
  [{ repeat: 'dates' }, 'noDates'],
  [{ repeat: 'dates', dates: ['2027-01-11'] }, 'past'],
  [{ repeat: 'once', onceOn: '2027-01-11' }, 'past'],
  [{ label: '夜'.repeat(31) }, 'longName'],
  [{ label: ` ${'😴'.repeat(30)}\n` }, null],
])('%j has the problem %s', (changes, problem) => {
  expect(edit(dailyAlarm('06:30'), changes).problem).toBe(problem);
});

test('a pasted name becomes one line, and a blank one none', () => {
  expect(edit(dailyAlarm('06:30'), { label: '　早番\r\n\tA ' }).label).toBe('早番 A');
  expect(edit(dailyAlarm('06:30'), { label: '　' }).label).toBeNull();
});

test('a duplicate with extra days can give them to the first', () => {
  const first = dailyAlarm('06:30', { days: [1, 2] });
  expect(withDaysOf(first, dailyAlarm('06:30', { days: [2, 6] }))?.days).toEqual([1, 2, 6]);
  expect(withDaysOf(first, dailyAlarm('06:30', { days: [2] }))).toBeNull();
  expect(withDaysOf(first, once('2027-01-12'))).toBeNull();
});
