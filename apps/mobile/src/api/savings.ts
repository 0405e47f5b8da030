import type { PointsPage, SavingsTerms } from '@smart-mattress/contract';
import { KEPT_NIGHTS } from '@smart-mattress/domain';

import type { Client } from './client';

/** The balance and the newest entries. */
export function getPoints(client: Client, signal: AbortSignal): Promise<PointsPage> {
  return client('GET', '/points', { query: { limit: KEPT_NIGHTS }, signal });
}

export function getSavingsTerms(client: Client, signal: AbortSignal): Promise<SavingsTerms> {
  return client('GET', '/savings', { signal });
}
