import { earningsOf, savingsMonthOf } from '@smart-mattress/domain';
import type { Earning, SavingsMonth, Tally } from '@smart-mattress/domain';
import { useQueries } from '@tanstack/react-query';

import { useMember } from '@/hooks/useMember';

import { YEAR_KEY } from './keys';

const yearOf = (month: SavingsMonth): string => month.slice(0, 4);
const dataOf = (results: { data?: Earning[] }[]): (Earning[] | undefined)[] =>
  results.map(({ data }) => data);

/**
 * Each month's entries, or undefined while they are being read. The tally holds the newest months;
 * older ones come from the phone's copy of the nights, a year at a time.
 */
export function useMonthEntries(
  tally: Tally | undefined,
  months: readonly SavingsMonth[],
): (Earning[] | undefined)[] {
  const { nights } = useMember();
  const recent = tally?.recent;
  const keptFrom = savingsMonthOf(recent?.at(-1)?.nightOf ?? '');
  const years = [...new Set(months.filter((month) => month < keptFrom).map(yearOf))];
  const read = useQueries({
    queries: years.map((year) => ({
      queryKey: [...YEAR_KEY, year],
      queryFn: async () => earningsOf(await nights.readRange(`${year}-01-01`, `${year}-12-31`)),
    })),
    combine: dataOf,
  });

  return months.map((month) =>
    (month < keptFrom ? read[years.indexOf(yearOf(month))] : recent)?.filter(({ nightOf }) =>
      nightOf.startsWith(month),
    ),
  );
}
