import type { Kysely } from 'kysely';

import { addRunHistory } from './addRunHistory';
import { addCommentOutlines } from './addCommentOutlines';
import { addCorrections } from './addCorrections';
import { addOperationsTables } from './addOperationsTables';
import { addScheduleFields } from './addScheduleFields';
import { createCoachTables } from './createCoachTables';
import { createCoreTables } from './createCoreTables';
import { createSavingsTables } from './createSavingsTables';
import { dropRestoreMark } from './dropRestoreMark';
import { makeTopicsRows } from './makeTopicsRows';

/** Applied in this order. A released migration is never edited or renamed: add another. */
export const MIGRATIONS: Record<string, (db: Kysely<unknown>) => Promise<void>> = {
  core: createCoreTables,
  coach: createCoachTables,
  topics: makeTopicsRows,
  scheduleFields: addScheduleFields,
  corrections: addCorrections,
  runHistory: addRunHistory,
  commentOutlines: addCommentOutlines,
  savings: createSavingsTables,
  operations: addOperationsTables,
  noRestoreMark: dropRestoreMark,
};
