import { MONTHS_PER_YEAR, sumPoints } from '@smart-mattress/domain';
import type { Earning, MonthTotal, Tally } from '@smart-mattress/domain';
import { useState } from 'react';

import { useMonthEntries } from './useMonthEntries';

export type HistoryRow =
  | ({ kind: 'month' } & MonthTotal)
  | { kind: 'night'; entry: Earning; isFirst: boolean; isLast: boolean };

interface History {
  rows: HistoryRow[];
  hasMore: boolean;
  showMore: () => void;
}

function nightRows(entries: readonly Earning[]): HistoryRow[] {
  return entries.map((entry, index) => ({
    kind: 'night',
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

/** Until there is a tally, the rows are `newest`, with no subtotals: its last month may be cut. */
export function useHistoryRows(
  tally: Tally | undefined,
  newest: readonly Earning[] | undefined,
): History {
  const [monthCount, setMonthCount] = useState(MONTHS_PER_YEAR);
  const months = tally?.months.slice(0, monthCount).map(({ month }) => month) ?? [];
  const entries = useMonthEntries(tally, months);
  const isReading = entries.includes(undefined);

  const rows = tally
    ? months.flatMap((month, index): HistoryRow[] => {
        const nights = entries[index];
        return nights
          ? [{ kind: 'month', month, points: sumPoints(nights) }, ...nightRows(nights)]
          : [];
      })
    : nightRows(newest ?? []);

  const hasOlder = months.length < (tally?.months.length ?? 0);
  return {
    rows,
    hasMore: hasOlder || isReading,
    showMore() {
      if (hasOlder) setMonthCount(monthCount + MONTHS_PER_YEAR);
    },
  };
}
