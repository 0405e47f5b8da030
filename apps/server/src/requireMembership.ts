import { ApiError } from './ApiError';
import type { AccountRow } from './db/schema';

export function requireMembership({
  membershipActive,
}: Pick<AccountRow, 'membershipActive'>): void {
  if (!membershipActive) throw new ApiError('membership_required', 'An active plan is needed');
}
