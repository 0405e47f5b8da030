import type {
  Schedule,
  ScheduleCreate,
  ScheduleHistory,
  ScheduleList,
  ScheduleUpdate,
} from '@smart-mattress/contract';

import type { Client } from './client';

export function getSchedules(client: Client, signal?: AbortSignal): Promise<ScheduleList> {
  return client('GET', '/schedules', { signal });
}

export function getScheduleHistory(client: Client, signal?: AbortSignal): Promise<ScheduleHistory> {
  return client('GET', '/schedules/history', { signal });
}

export function postSchedule(
  client: Client,
  body: ScheduleCreate,
  signal?: AbortSignal,
): Promise<Schedule> {
  return client('POST', '/schedules', { body, signal });
}

export function putSchedule(
  client: Client,
  id: string,
  body: ScheduleUpdate,
  signal?: AbortSignal,
): Promise<Schedule> {
  return client('PUT', `/schedules/${id}`, { body, signal });
}

export function deleteSchedule(client: Client, id: string, signal?: AbortSignal): Promise<void> {
  return client('DELETE', `/schedules/${id}`, { signal });
}
