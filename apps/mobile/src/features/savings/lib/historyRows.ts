import { savingsMonthOf, type Earning, type MonthTotal, type Tally } from '@smart-mattress/domain';

export type HistoryRow =
  | ({ kind: 'month' } & MonthTotal)
  | { kind: 'night'; entry: Earning; isFirst: boolean; isLast: boolean };

/** Every entry, newest first, with each month's total above its nights. */
export function historyRows({ entries, months }: Pick<Tally, 'entries' | 'months'>): HistoryRow[] {
  const totals = new Map(months.map(({ month, points }) => [month, points]));
  return entries.flatMap((entry, index): HistoryRow[] => {
    const month = savingsMonthOf(entry.nightOf);
    const isFirst = !entries[index - 1]?.nightOf.startsWith(month);
    const isLast = !entries[index + 1]?.nightOf.startsWith(month);
    const night = { kind: 'night', entry, isFirst, isLast } as const;
    return isFirst ? [{ kind: 'month', month, points: totals.get(month)! }, night] : [night];
  });
}
