import type { Locale, Topic } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import type { Flag } from './columns';

export interface AccountRow {
  id: string;
  email: string;
  /** Null until the back office sets a password. */
  passwordHash: string | null;
  displayName: string;
  membershipActive: Flag;
  locale: Locale;
  sleepGoalMin: number;
  createdAt: Instant;
  /** The sum of the points entries, moved in the same transaction as they are. */
  balance: number;
  /** The last number given out to `nightChanges`. */
  nightSeq: number;
}

export interface AccountTables {
  accounts: AccountRow;
  tokens: { hash: string; accountId: string; lastUsedAt: Instant };
  /** A goal holds from its month (`YYYY-MM`) until the next row's. */
  monthlyGoals: { ownerId: string; month: string; points: number | null };
  /** A topic with no row is at version 0. */
  topics: { ownerId: string; topic: Topic; version: number };
  failedAttempts: { key: string; count: number; expiresAt: Instant };
  /** A digest of an email and an address from which it has signed in. */
  knownAddresses: { key: string; expiresAt: Instant; accountId: string | null };
}
