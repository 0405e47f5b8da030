import type { INotation } from '../notation';

const WEEKDAYS = ['日', '月', '火', '水', '木', '金', '土'];

export const notation: INotation = {
  weekdays: { narrow: WEEKDAYS, short: WEEKDAYS, long: WEEKDAYS.map((name) => `${name}曜日`) },
  hours: (count) => `${count}時間`,
  minutes: (count) => `${count}分`,
  unitGap: '',
  listGap: '・',
  separator: '・',
  monthShort: ({ month }) => `${month}月`,
  month: ({ year, month }) => `${year}年${month}月`,
  dateShort: ({ month, day }) => `${month}月${day}日`,
  dateWithWeekday: ({ month, day }, weekday) => `${month}月${day}日（${weekday}）`,
  dateLong: ({ year, month, day }) => `${year}年${month}月${day}日`,
  spanInMonth: (from, to) => `${from.month}月${from.day}日〜${to.day}日`,
  spanGap: '〜',
  withYear: (dates, year) => `${year}年${dates}`,
  yesterday: '昨日',
  today: '今日',
  tomorrow: '明日',
  once: '1回のみ',
  everyDay: '毎日',
  workdays: '平日',
  weekends: '土日',
};
