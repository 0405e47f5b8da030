import type { ScheduleHistory } from '@smart-mattress/contract';
import { useQuery } from '@tanstack/react-query';

import { getScheduleHistory } from '@/api/schedules';
import { useMattress } from '@/hooks/useMattress';
import { useMember } from '@/hooks/useMember';

/** Newest first; empty until it has been read. */
export function useScheduleHistory(): ScheduleHistory['events'] {
  const { client } = useMember();
  const { data } = useQuery({
    queryKey: ['history', useMattress().linkId],
    queryFn: ({ signal }) => getScheduleHistory(client, signal),
  });
  return data?.events ?? [];
}
