import type { Account, Device, HistoryRun } from '@smart-mattress/contract';
import type { QueryKey } from '@tanstack/react-query';

import type { Client } from '@/api/client';
import { getDevice } from '@/api/device';

import { ACCOUNT_KEY, DEVICE_KEY, HISTORY_KEY } from './queryKeys';

/** A read that both a hook and the background task make. */
export interface ServerQuery<T> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<T>;
}

export function accountQuery(client: Client): ServerQuery<Account> {
  return { queryKey: ACCOUNT_KEY, queryFn: ({ signal }) => client('GET /account', { signal }) };
}

export function deviceQuery(client: Client): ServerQuery<Device | null> {
  return { queryKey: DEVICE_KEY, queryFn: ({ signal }) => getDevice(client, signal) };
}

export function historyQuery(client: Client): ServerQuery<HistoryRun[]> {
  return {
    queryKey: HISTORY_KEY,
    queryFn: async ({ signal }) => (await client('GET /history', { signal })).runs,
  };
}
