import { savingsMonthOf, sumPoints } from '@smart-mattress/domain';
import type { Earning, MonthTotal, Tally } from '@smart-mattress/domain';
import { useMemo, useState } from 'react';

import { useMonthEntries } from './useMonthEntries';

export type HistoryRow =
  | ({ kind: 'month' } & MonthTotal)
  | { kind: 'night'; entry: Earning; isFirst: boolean; isLast: boolean };

interface History {
  rows: HistoryRow[];
  hasMore: boolean;
  showMore: () => void;
}

const MONTHS_PER_PAGE = 6;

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
  const [olderPages, setOlderPages] = useState(0);
  const months = useMemo(() => {
    const kept = new Set(tally?.recent.map(({ nightOf }) => savingsMonthOf(nightOf))).size;
    const shown = tally?.months.slice(0, kept + olderPages * MONTHS_PER_PAGE) ?? [];
    return shown.map(({ month }) => month);
  }, [tally, olderPages]);
  const entries = useMonthEntries(tally, months);
  const isReading = entries.includes(undefined);

  const rows = useMemo(() => {
    if (!tally) return nightRows(newest ?? []);
    return months.flatMap((month, index): HistoryRow[] => {
      const nights = entries[index];
      return nights
        ? [{ kind: 'month', month, points: sumPoints(nights) }, ...nightRows(nights)]
        : [];
    });
  }, [tally, newest, months, entries]);

  const hasOlder = months.length < (tally?.months.length ?? 0);
  return {
    rows,
    hasMore: hasOlder || isReading,
    showMore() {
      if (hasOlder) setOlderPages(olderPages + 1);
    },
  };
}
