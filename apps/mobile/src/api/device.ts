import type { ClaimRequest, Device, DevicePatch } from '@smart-mattress/contract';

import { hasCode } from './ApiError';
import type { Client } from './client';

function nullIfUnlinked(error: unknown): null {
  if (hasCode(error, 'no_mattress')) return null;
  throw error;
}

/** Null when no mattress is linked. */
export function getDevice(client: Client, signal?: AbortSignal): Promise<Device | null> {
  return client<Device>('GET', '/device', { signal }).catch(nullIfUnlinked);
}

export function claimDevice(client: Client, body: ClaimRequest): Promise<Device> {
  return client('POST', '/devices/claim', { body });
}

export function patchDevice(client: Client, body: DevicePatch): Promise<Device> {
  return client('PATCH', '/device', { body });
}

export async function unlinkDevice(client: Client): Promise<null> {
  await client('DELETE', '/device').catch(nullIfUnlinked);
  return null;
}
