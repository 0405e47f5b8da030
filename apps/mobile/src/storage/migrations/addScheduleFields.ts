import type { Connection } from '../database';

const ADDED = { dates: [], label: null, wakeWindowMin: 0, moves: [], keptHolidays: [] };

/** Gives the fields that format 1 lacked to every schedule within a JSON text. */
function fillSchedules(json: string): string {
  return JSON.stringify(JSON.parse(json), (_key, value) =>
    value?.skipDates ? { ...ADDED, ...value } : value,
  );
}

async function fillColumn(
  connection: Connection,
  table: string,
  column: string,
  condition: string,
): Promise<void> {
  const rows = await connection.getAllAsync<{ id: number; json: string }>(
    `SELECT rowid AS id, ${column} AS json FROM ${table} WHERE ${condition}`,
  );
  for (const { id, json } of rows) {
    const update = `UPDATE ${table} SET ${column} = ? WHERE rowid = ?`;
    await connection.runAsync(update, fillSchedules(json), id);
  }
}

export function addFieldsToCachedSchedules(connection: Connection): Promise<void> {
  return fillColumn(connection, 'documents', 'json', `key ->> 0 = 'schedules'`);
}

export function addFieldsToScheduleEdits(connection: Connection): Promise<void> {
  return fillColumn(connection, 'queues', 'items', `name = 'scheduleEdits'`);
}
