import type { Connection } from '../database';

/** The cached history goes too: it was another route's answer, under a key that is no longer read. */
export function addFieldsToCachedDevice(connection: Connection): Promise<void> {
  return connection.execAsync(`
    UPDATE documents
      SET json = json_insert(json, '$.alarm', NULL, '$.occupied', NULL, '$.trialStrength', NULL)
      WHERE key = '["device"]';
    DELETE FROM documents WHERE key ->> 0 = 'history'`);
}
