import type { ScheduleList } from '@smart-mattress/contract';

import type { Client } from '@/api/client';
import type { ServerQuery } from '@/store/serverQueries';

import { scheduleListKey } from './outbox/scheduleEdits';

export function scheduleListQuery(client: Client, linkId: string): ServerQuery<ScheduleList> {
  return {
    queryKey: scheduleListKey(linkId),
    queryFn: ({ signal }) => client('GET /schedules', { signal }),
  };
}
