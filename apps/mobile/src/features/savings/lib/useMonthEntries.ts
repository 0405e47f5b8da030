import { earningsOf, savingsMonthOf } from '@smart-mattress/domain';
import type { Earning, SavingsMonth, Tally } from '@smart-mattress/domain';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useMember } from '@/hooks/useMember';

import { MONTH_KEY } from './keys';

const dataOf = (results: { data?: Earning[] }[]): (Earning[] | undefined)[] =>
  results.map(({ data }) => data);

/**
 * Each month's entries, or undefined while they are being read. The tally holds the newest months;
 * older ones come from the phone's copy of the nights.
 */
export function useMonthEntries(
  tally: Tally | undefined,
  months: readonly SavingsMonth[],
): (Earning[] | undefined)[] {
  const { nights } = useMember();
  const recent = tally?.recent;
  const keptFrom = savingsMonthOf(recent?.at(-1)?.nightOf ?? '');
  const read = useQueries({
    queries: months.map((month) => ({
      queryKey: [...MONTH_KEY, month],
      queryFn: async () => earningsOf(await nights.readRange(`${month}-01`, `${month}-31`)),
      enabled: month < keptFrom,
    })),
    combine: dataOf,
  });
  return useMemo(
    () =>
      months.map((month, index) =>
        month < keptFrom
          ? read[index]
          : recent?.filter(({ nightOf }) => savingsMonthOf(nightOf) === month),
      ),
    [months, keptFrom, read, recent],
  );
}
