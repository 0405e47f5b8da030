import type { CheckIn, CheckInRequest } from '@smart-mattress/contract';

import type { Client } from './client';

export function postCheckIn(client: Client, body: CheckInRequest): Promise<CheckIn> {
  return client('POST', '/checkins', { body });
}
