import type { ScheduleList } from '@smart-mattress/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSchedules } from '@/api/schedules';
import { useMattress } from '@/hooks/useMattress';
import { useMember } from '@/hooks/useMember';

import { scheduleListKey } from './outbox/memberOutbox';

/** The server's list, without this phone's unsent edits. */
export function useScheduleList(): UseQueryResult<ScheduleList> {
  const { client } = useMember();
  return useQuery({
    queryKey: scheduleListKey(useMattress().linkId),
    queryFn: ({ signal }) => getSchedules(client, signal),
  });
}
