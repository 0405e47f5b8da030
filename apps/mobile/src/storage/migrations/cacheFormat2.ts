import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Connection } from '../database';
import { addFieldsToCachedDevice } from './addDeviceFields';
import { addFieldsToCachedNights } from './addFieldsToCachedNights';
import { addSavingsFields } from './addSavingsFields';
import { addFieldsToCachedSchedules } from './addScheduleFields';

/** Two values that only this phone has were kept among the server's answers. */
async function movePhoneStateToPreferences(connection: Connection): Promise<void> {
  const rows = await connection.getAllAsync<{ name: string; json: string }>(
    `SELECT key ->> 0 AS name, json FROM documents WHERE name IN ('savingsSeen', 'pushToken')`,
  );
  if (rows.length === 0) return;
  const state = Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
  await AsyncStorage.mergeItem('preferences', JSON.stringify({ state }));
}

/** These repeated the nights and the comments. Of the nights' answer, only its time still counts. */
const DROP_COPIES = `
  DELETE FROM documents WHERE key = '["savings","points"]'
    OR key ->> 0 IN ('savingsTally', 'savingsSeen', 'pushToken', 'comments');
  UPDATE documents SET json = 'null' WHERE key = '["sessions"]'`;

const GROUP_COMMENTS_BY_MONTH = `
  INSERT INTO documents
    SELECT account_id, json_array('comments', month), json_object(
      'comments', json(comments),
      'pendingNights', json_array(),
      'earlierMonth', lag(month) OVER (PARTITION BY account_id ORDER BY month)), 1
    FROM (SELECT account_id, substr(night_of, 1, 7) AS month,
        json_group_array(json(json) ORDER BY night_of DESC) AS comments
      FROM comments GROUP BY account_id, month);
  DROP TABLE comments`;

/** Rows take the form in which TanStack's persister writes them. */
const HAND_ANSWERS_TO_PERSISTER = `
  CREATE TABLE answers (
    account_id TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (account_id, key));
  INSERT INTO answers
    SELECT account_id, 'answer-' || key, json_object(
      'buster', '', 'queryHash', key, 'queryKey', json(key),
      'state', json_object('data', json(json), 'dataUpdatedAt', saved_at))
    FROM documents;
  DROP TABLE documents`;

/** A copy that was only half read gets no cursor, and so is read again from the start. */
const STORE_BALANCE_WITH_CURSOR = `
  CREATE TABLE ledgers (account_id TEXT PRIMARY KEY, cursor TEXT NOT NULL, balance INTEGER NOT NULL);
  INSERT INTO ledgers
    SELECT account_id, cursor, (
      SELECT total(value ->> 'points') FROM nights, json_each(sessions)
      WHERE nights.account_id = night_cursors.account_id)
    FROM night_cursors WHERE is_complete;
  DROP TABLE night_cursors`;

export async function upgradeCacheToFormat2(connection: Connection): Promise<void> {
  await movePhoneStateToPreferences(connection);
  await connection.execAsync(DROP_COPIES);
  await addFieldsToCachedSchedules(connection);
  await addFieldsToCachedDevice(connection);
  await addFieldsToCachedNights(connection);
  await addSavingsFields(connection);
  await connection.execAsync(GROUP_COMMENTS_BY_MONTH);
  await connection.execAsync(HAND_ANSWERS_TO_PERSISTER);
  await connection.execAsync(STORE_BALANCE_WITH_CURSOR);
}
