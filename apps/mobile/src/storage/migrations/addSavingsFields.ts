import type { Connection } from '../database';
import { packEntry } from '../packedEntries';

/** Gives each cached night its entry, and the cached terms their wishes and marked nights. */
export async function addSavingsFields(connection: Connection): Promise<void> {
  await connection.execAsync(`
    ALTER TABLE nights ADD COLUMN entry TEXT;
    -- It holds the entries themselves, so reading them touches no session.
    CREATE INDEX night_entries ON nights (account_id, night_of, entry);
    UPDATE documents SET json = json_insert(json, '$.wishes', json_array(), '$.markedAway', json_array())
      WHERE key = '["savings","terms"]'`);
  const rows = await connection.getAllAsync<{ id: number; nightOf: string; sessions: string }>(
    'SELECT rowid AS id, night_of AS nightOf, sessions FROM nights',
  );
  const entries = rows.map((row) => [row.id, packEntry(row.nightOf, JSON.parse(row.sessions))]);
  await connection.runAsync(
    'UPDATE nights SET entry = value -> 1 FROM json_each(?) WHERE nights.rowid = value ->> 0',
    JSON.stringify(entries),
  );
}
