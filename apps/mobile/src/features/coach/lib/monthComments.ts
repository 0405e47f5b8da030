import type { CommentsPage } from '@smart-mattress/contract';
import { nightsOfMonth, savingsMonthOf, type SavingsMonth } from '@smart-mattress/domain';
import type { UseQueryOptions } from '@tanstack/react-query';

import type { Client } from '@/api/client';

/** Comments are read and cached by the month, so that each is kept once however it was reached. */
export interface MonthComments extends Pick<CommentsPage, 'comments' | 'pendingNights'> {
  /** The next month back that has a comment. */
  earlierMonth: SavingsMonth | null;
}

export function monthCommentsQuery(
  client: Client,
  month: SavingsMonth,
): UseQueryOptions<MonthComments> {
  return {
    queryKey: ['comments', month],
    async queryFn({ signal }) {
      const nights = nightsOfMonth(month);
      const query = { until: nights.at(-1), limit: nights.length + 1 };
      const page = await client('GET /comments', { query, signal });
      const comments = page.comments.filter(({ nightOf }) => nights.includes(nightOf));
      const earlier = page.comments[comments.length];
      return {
        comments,
        pendingNights: page.pendingNights.filter((night) => nights.includes(night)),
        earlierMonth: earlier ? savingsMonthOf(earlier.nightOf) : null,
      };
    },
  };
}
