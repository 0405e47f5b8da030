import type { ScheduleHistory } from '@smart-mattress/contract';
import { useQuery } from '@tanstack/react-query';

import { useMattress } from '@/hooks/useMattress';
import { useSignedIn } from '@/hooks/useSignedIn';

/** Newest first; empty until it has been read. */
export function useScheduleHistory(): ScheduleHistory['events'] {
  const { client } = useSignedIn();
  const { data } = useQuery({
    queryKey: ['history', useMattress().linkId],
    queryFn: ({ signal }) => client('GET /schedules/history', { signal }),
  });
  return data?.events ?? [];
}
