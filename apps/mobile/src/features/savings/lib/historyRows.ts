import { listEmptyNights, savingsMonthOf, shiftDate } from '@smart-mattress/domain';
import type {
  AwayRange,
  Earning,
  EmptyNights,
  LocalDate,
  SavingsMonth,
  Tally,
} from '@smart-mattress/domain';

/** A month's lines together make one card. */
export interface CardEnds {
  isFirst: boolean;
  isLast: boolean;
}

interface MonthRow {
  kind: 'month';
  key: SavingsMonth;
  points: number;
}

type LineRow = CardEnds & { key: LocalDate } & (
    { kind: 'night'; entry: Earning } | { kind: 'empty'; nights: EmptyNights }
  );

export type HistoryRow = MonthRow | LineRow;

/** Every entry, newest first, with the empty nights between them and each month's total above. */
export function historyRows(
  tally: Tally,
  markedAway: readonly AwayRange[],
  overNight: LocalDate,
): HistoryRow[] {
  const totals = new Map(tally.months.map(({ month, points }) => [month, points]));
  const rows: HistoryRow[] = [];
  let above: LineRow | undefined;

  function addLine(line: LineRow): void {
    const month = savingsMonthOf(line.key);
    if (above?.key.startsWith(month)) above.isLast = line.isFirst = false;
    else rows.push({ kind: 'month', key: month, points: totals.get(month) ?? 0 });
    rows.push(line);
    above = line;
  }

  let later = shiftDate(overNight, 1);
  for (const entry of tally.entries) {
    for (const nights of listEmptyNights(entry.nightOf, later, tally, markedAway)) {
      addLine({ kind: 'empty', key: nights.from, nights, isFirst: true, isLast: true });
    }
    addLine({ kind: 'night', key: entry.nightOf, entry, isFirst: true, isLast: true });
    later = entry.nightOf;
  }
  return rows;
}
