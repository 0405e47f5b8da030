import type { MakerPages } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import type { Store } from './db/store';
import type { Heartbeats } from './mattresses/Heartbeats';

/** What every service is given. */
export interface Context extends Store {
  /** The only clock that rules read. Long polls wait on real timers. */
  now(): Instant;
  /** When this process opened the database. */
  startedAt: Instant;
  heartbeats: Heartbeats;
  makerPages: MakerPages;
}
