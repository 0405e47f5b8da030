import type { ScheduleList } from '@smart-mattress/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMattress } from '@/hooks/useMattress';
import { useSignedIn } from '@/hooks/useSignedIn';

import { scheduleListKey } from './outbox/scheduleEdits';

/** The server's list, without this phone's unsent edits. */
export function useScheduleList(): UseQueryResult<ScheduleList> {
  const { client } = useSignedIn();
  return useQuery({
    queryKey: scheduleListKey(useMattress().linkId),
    queryFn: ({ signal }) => client('GET /schedules', { signal }),
  });
}
