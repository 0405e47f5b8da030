import type { Device } from '@smart-mattress/contract';

import { hasCode } from './ApiError';
import type { Client } from './client';

function nullIfUnlinked(error: unknown): null {
  if (hasCode(error, 'no_mattress')) return null;
  throw error;
}

/** Null when no mattress is linked. */
export function getDevice(client: Client, signal?: AbortSignal): Promise<Device | null> {
  return client('GET /device', { signal }).catch(nullIfUnlinked);
}

export async function unlinkDevice(client: Client): Promise<void> {
  await client('DELETE /device', {}).catch(nullIfUnlinked);
}
