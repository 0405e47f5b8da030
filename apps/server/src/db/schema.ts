import type { Kysely, Transaction } from 'kysely';

import type { AccountTables } from './tables/accounts';
import type { CoachTables } from './tables/coach';
import type { CommandTables } from './tables/commands';
import type { HistoryTables } from './tables/history';
import type { MattressTables } from './tables/mattresses';
import type { SavingsTables } from './tables/savings';
import type { ScheduleTables } from './tables/schedules';
import type { SleepTables } from './tables/sleep';

export type * from './tables/accounts';
export type * from './tables/coach';
export type * from './tables/commands';
export type * from './tables/history';
export type * from './tables/mattresses';
export type * from './tables/schedules';
export type * from './tables/sleep';

export interface Schema
  extends
    AccountTables,
    CoachTables,
    CommandTables,
    HistoryTables,
    MattressTables,
    SavingsTables,
    ScheduleTables,
    SleepTables {
  migrations: { name: string };
  writeChecks: { id: string; padding: Buffer };
}

export type Db = Kysely<Schema>;
export type Trx = Transaction<Schema>;
