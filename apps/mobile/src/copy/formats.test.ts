import { shiftDate } from '@smart-mattress/domain';
import { expect, test } from 'vitest';

import { FORMATS } from './formats';

const { en, ja } = FORMATS;
const MONDAY = '2027-01-11';

test.each([
  ['duration', [468], '7\u00a0h 48\u00a0min', '7時間48分'],
  ['duration', [119.6], '2\u00a0h', '2時間'],
  ['duration', [0], '0\u00a0min', '0分'],
  ['number', [1234567], '1,234,567', '1,234,567'],
  ['number', [-999.96, 1], '-1,000.0', '-1,000.0'],
  ['weekday', [4], 'Thu', '木'],
  ['weekday', [0, 'narrow'], 'S', '日'],
  ['weekdays', [[5, 4, 3, 2, 1]], 'Weekdays', '平日'],
  ['weekdays', [[0, 6]], 'Weekends', '土日'],
  ['weekdays', [[0, 1, 2, 3, 4, 5, 6]], 'Every day', '毎日'],
  ['weekdays', [[]], 'Once', '1回のみ'],
  ['weekdays', [[4]], 'Thursday', '木曜日'],
  ['weekdays', [[0, 1, 3]], 'Mon, Wed, Sun', '月・水・日'],
  ['weekdays', [[0, 1, 2, 3, 4]], 'Sun – Thu', '日〜木'],
  ['weekdays', [[0, 1, 5, 6]], 'Fri – Mon', '金〜月'],
  ['weekdays', [[1, 2, 4, 5]], 'Mon, Tue, Thu, Fri', '月・火・木・金'],
  ['list', ['A', false, null, '', 'B'], 'A · B', 'A・B'],
  ['dateWithWeekday', [MONDAY], 'Mon 11 Jan', '1月11日（月）'],
  ['night', ['2027-01-05'], '5–6 Jan', '1月5日〜6日'],
  ['night', ['2026-12-31'], '31 Dec – 1 Jan', '12月31日〜1月1日'],
  ['dateSpan', [MONDAY, MONDAY], '11 Jan', '1月11日'],
  ['month', ['2027-02'], 'February 2027', '2027年2月'],
  ['monthShort', ['2027-09-30'], 'Sep', '9月'],
  ['relativeDay', ['2027-01-09', MONDAY], 'Sat 9 Jan', '1月9日（土）'],
  ['relativeDay', ['2027-01-10', MONDAY], 'yesterday', '昨日'],
  ['relativeDay', [MONDAY, MONDAY], 'today', '今日'],
  ['relativeDay', ['2027-01-12', MONDAY], 'tomorrow', '明日'],
  ['relativeDay', ['2027-01-17', MONDAY], 'Sunday', '日曜日'],
  ['relativeDay', ['2027-01-18', MONDAY], 'Mon 18 Jan', '1月18日（月）'],
])('%s of %j is %s', (name, args, english, japanese) => {
  expect([en[name](...args), ja[name](...args)]).toEqual([english, japanese]);
});

test.each([
  ['en-GB', en],
  ['ja-JP', ja],
])('every date of a leap year reads as Intl has it in %s', (locale, format) => {
  const intl = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const dates = Array.from({ length: 366 }, (_, day) => shiftDate('2028-01-01', day));
  expect(dates.map(format.dateLong)).toEqual(dates.map((date) => intl.format(new Date(date))));
});
