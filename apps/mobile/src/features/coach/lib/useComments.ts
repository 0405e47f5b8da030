import type { CoachComment } from '@smart-mattress/contract';
import { savingsMonthOf, shiftMonth } from '@smart-mattress/domain';
import type { LocalDate, SavingsMonth } from '@smart-mattress/domain';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { use, useState } from 'react';

import { useNightIndex } from '@/hooks/useNightIndex';
import { useSignedIn } from '@/hooks/useSignedIn';
import { AccessContext } from '@/store/access';

import { monthCommentsQuery, type MonthComments } from './monthComments';

const FEWEST_LISTED = 7;

interface Comments {
  /** Newest first. */
  comments: CoachComment[];
  /** The nights whose comment is on its way. */
  pendingNights: LocalDate[];
  oldestMonth: UseQueryResult<MonthComments> | undefined;
}

function joinMonths(months: UseQueryResult<MonthComments>[]): Comments {
  return {
    comments: months.flatMap(({ data }) => data?.comments ?? []),
    pendingNights: months.flatMap(({ data }) => data?.pendingNights ?? []),
    oldestMonth: months.at(-1),
  };
}

function useMonths(months: SavingsMonth[]): Comments {
  const { client } = useSignedIn();
  const queries = months.map((month) => monthCommentsQuery(client, month));
  return useQueries({ queries, combine: joinMonths });
}

/** Those of the newest night's month, and of the month before. */
export function useRecentComments(): Comments {
  const newest = useNightIndex().data?.newestNight;
  return useMonths(newest ? [0, -1].map((by) => shiftMonth(savingsMonthOf(newest), by)) : []);
}

/** Null when the night has none. The coach's screen is in the drawer, so also with no mattress. */
export function useNightComment(night: LocalDate): CoachComment | 'onItsWay' | null {
  const isLinked = use(AccessContext) === 'linked';
  const { comments, pendingNights } = useMonths(isLinked ? [savingsMonthOf(night)] : []);
  if (pendingNights.includes(night)) return 'onItsWay';
  return comments.find(({ nightOf }) => nightOf === night) ?? null;
}

/** From the night `start` back, a month more at each `showMore`. */
export function useCommentList(start: LocalDate): Comments & { showMore: () => void } {
  const first = savingsMonthOf(start);
  const [opened, setOpened] = useState([first]);
  const months = opened[0] === first ? opened : [first];
  const list = useMonths(months);
  const earlier = list.oldestMonth?.data?.earlierMonth;
  const comments = list.comments.filter(({ nightOf }) => nightOf <= start);
  function showMore(): void {
    if (earlier) setOpened([...months, earlier]);
  }
  // A list that is too short to scroll would never ask for more.
  if (comments.length < FEWEST_LISTED) showMore();
  return { ...list, comments, showMore };
}
