import type { CoachComment, CommentsPage } from '@smart-mattress/contract';
import { shiftDate, MINUTE_MS, type LocalDate } from '@smart-mattress/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useMember } from '@/hooks/useMember';
import { refresh } from '@/store/refresh';

import { fetchPage, LIST_KEY, PAGE_SIZE, readPage } from './commentPages';

/** A nap today must not hide last night's comment. */
const KEPT_FOR_HOME = 2;

/** Fills the cache with the newest page. Its own answer is small, since it is read at cold start. */
export function useLatestComments(): UseQueryResult<
  Pick<CommentsPage, 'comments' | 'pendingNights'>
> {
  const member = useMember();
  return useQuery({
    queryKey: ['comments'],
    async queryFn({ signal }) {
      const { comments, pendingNights } = await fetchPage(member, undefined, signal);
      void refresh(member.queries, LIST_KEY);
      return { comments: comments.slice(0, KEPT_FOR_HOME), pendingNights };
    },
  });
}

/** Newest first, from the night `start` or else from the latest. */
export function useCommentList(
  start: LocalDate | undefined,
): UseInfiniteQueryResult<CoachComment[]> {
  const member = useMember();
  return useInfiniteQuery({
    queryKey: [...LIST_KEY, start],
    queryFn: ({ pageParam }) => readPage(member, pageParam),
    initialPageParam: start,
    getNextPageParam: (page) =>
      page.length < PAGE_SIZE ? undefined : shiftDate(page.at(-1)!.nightOf, -1),
    select: ({ pages }) => pages.flat(),
    gcTime: MINUTE_MS,
  });
}
