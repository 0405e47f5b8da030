import { sql, type Kysely } from 'kysely';

const ADDED = { dates: [], label: null, wakeWindowMin: 0, moves: [], keptHolidays: [] };

interface ScheduleRow {
  ownerId: string;
  id: string;
  item: string;
  updatedAt: number;
}

/** Schedules are stored as JSON: in their own table, and in each controller's last report. */
export async function addScheduleFields(db: Kysely<unknown>): Promise<void> {
  const schedules = await sql<ScheduleRow>`select * from schedules`.execute(db);
  for (const { ownerId, id, item, updatedAt } of schedules.rows) {
    const activeFrom = new Date(updatedAt).toISOString();
    const filled = JSON.stringify({ ...JSON.parse(item), ...ADDED, activeFrom });
    await sql`update schedules set item = ${filled}
      where "ownerId" = ${ownerId} and id = ${id}`.execute(db);
  }

  const mattresses = await sql<{ id: string; report: string }>`
    select id, report from mattresses`.execute(db);
  for (const { id, report } of mattresses.rows) {
    const { held, refused } = JSON.parse(report);
    if (!held) continue;
    held.schedules = held.schedules.map((schedule: object) => ({ ...schedule, ...ADDED }));
    await sql`update mattresses set report = ${JSON.stringify({ held, refused })}
      where id = ${id}`.execute(db);
  }
}
