import type { CommandAction } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import type { Json } from './columns';

export interface CommandRow {
  id: string;
  linkId: string;
  /** Delivery order, which the clock cannot give within one millisecond. */
  ordinal: number;
  kind: CommandAction['kind'];
  payload: Json;
  /** A command still `sent` or `received` at `expiresAt` has timed out. */
  progress: 'sent' | 'received' | 'acked' | 'failed';
  sentAt: Instant;
  expiresAt: Instant;
  ackedAt: Instant | null;
}

export interface CommandTables {
  commands: CommandRow;
}
