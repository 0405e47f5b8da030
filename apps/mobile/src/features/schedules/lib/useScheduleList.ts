import type { ScheduleList } from '@smart-mattress/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMattress } from '@/hooks/useMattress';
import { useSignedIn } from '@/hooks/useSignedIn';

import { scheduleListQuery } from './scheduleListQuery';

/** The server's list, without this phone's unsent edits. */
export function useScheduleList(): UseQueryResult<ScheduleList> {
  return useQuery(scheduleListQuery(useSignedIn().client, useMattress().linkId));
}
