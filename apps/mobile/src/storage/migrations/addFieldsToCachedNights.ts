import type { Connection } from '../database';

/** Fills in what the server gives for nights and accounts from before these fields. */
export function addFieldsToCachedNights(connection: Connection): Promise<void> {
  return connection.execAsync(`
    UPDATE nights SET sessions = (
      SELECT json_group_array(json_insert(value, '$.correction', NULL, '$.recorded', NULL,
        '$.missingOnsetMin', 0, '$.beforeHoliday', json('false')))
      FROM json_each(sessions));
    UPDATE documents SET json = json_insert(json, '$.sleepGoalMin', 420) WHERE key = '["account"]';
    CREATE TABLE ratings (account_id TEXT NOT NULL, night_of TEXT NOT NULL, rating INTEGER NOT NULL,
      PRIMARY KEY (account_id, night_of));
    -- Past ratings and holidays come only with their nights, so those are read again.
    UPDATE night_cursors SET cursor = ''`);
}
