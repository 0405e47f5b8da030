import type { Instant } from '@smart-mattress/domain';

import type { MattressRow } from '../db/schema';

/**
 * A backup looks like any other database, and a restore ends with starting the server. So after
 * each start, a mattress's rows may be out of date until its controller has called.
 */
export function mayBeRestored(
  { lastSeenAt }: Pick<MattressRow, 'lastSeenAt'>,
  serverStartedAt: Instant,
): boolean {
  return (lastSeenAt ?? 0) < serverStartedAt;
}
