import { SECOND_MS } from '@smart-mattress/domain';
import { sql } from 'kysely';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { addSleeper, callerOf, outcomeOf, type Caller } from '../testing/client';
import { createTestDatabase, inspect, POSTGRES_URL } from '../testing/database';
import { startPostgresProxy } from '../testing/postgresProxy';
import { bundleCli } from '../testing/processes';
import { alarm } from '../testing/samples';

const cli = await bundleCli();
afterAll(cli.dispose);

const IN_TIME = { timeout: 15 * SECOND_MS };
const edit = (phone: Caller, time = '07:00') => phone.call('PUT', '/schedules/wake', alarm(time));
const expectSaved = async (phone: Caller, time?: string) =>
  expect(outcomeOf(await edit(phone, time))).toBe('200');

/** Two servers, of which one reaches the database through the proxy, and a member with an alarm. */
async function setUp() {
  const { database, drop } = await createTestDatabase();
  onTestFinished(drop);
  const proxy = await startPostgresProxy(database);
  const [stalling, healthy] = await Promise.all([cli.serve(proxy.database), cli.serve(database)]);
  onTestFinished(async () => void (await Promise.all([stalling.stop(), healthy.stop()])));
  const sleeper = await addSleeper(stalling.url);
  await sleeper.member.ok('POST', '/schedules', alarm('06:30', { id: 'wake' }));
  return {
    ...sleeper,
    database,
    proxy,
    healthy,
    elsewhere: callerOf(healthy.url, sleeper.member.token),
  };
}

describe.runIf(POSTGRES_URL)('on PostgreSQL', () => {
  it('a link that goes silent before a commit holds up only its member, for under 15 s', async () => {
    const { member, elsewhere, proxy, healthy } = await setUp();
    const other = await addSleeper(healthy.url);
    const silenced = proxy.silenceNextCommit();
    const lost = edit(member, '05:00');
    await silenced;

    // More than the healthy server has connections.
    const outcomes: string[] = [];
    for (let count = 0; count < 30; count++)
      void edit(elsewhere).then((answer) => outcomes.push(outcomeOf(answer)));
    const unlocked = vi.waitFor(() => expect(outcomes).toHaveLength(30), IN_TIME);
    await vi.waitFor(() => expect(outcomes).toEqual(['503 unavailable']), IN_TIME);
    await other.member.ok('POST', '/device/commands', { kind: 'stop' });
    await other.member.ok('GET', '/health');
    expect((await elsewhere.read('/schedules')).schedules).toMatchObject([{ time: '06:30' }]);
    expect(outcomes).not.toContain('200');

    await unlocked;
    expect([...new Set(outcomes)]).toEqual(['503 unavailable', '200']);
    expect(outcomeOf(await lost)).toBe('503 unavailable');
  });

  it('a server whose connections all go silent recovers within 15 s, and its polls too', async () => {
    const { member, mattress, elsewhere, proxy } = await setUp();
    // Fills the pool.
    await Promise.all(
      Array.from({ length: 12 }, (_, index) => mattress.report({ firmware: `${index}` })),
    );
    await mattress.catchUp();
    const { cursor } = await member.read('/changes');
    proxy.silenceAll();

    await vi.waitFor(() => expectSaved(member), IN_TIME);
    const after = await member.read(`/changes?cursor=${cursor}`);
    const poll = member.read(`/changes?cursor=${after.cursor}&wait=25`);
    await member.ok('GET', '/health');
    await expectSaved(elsewhere, '08:00');
    expect((await vi.waitFor(() => poll, IN_TIME)).topics).toContain('schedules');
  });

  it('/health fails while the database reads but cannot write', async () => {
    const { member, database } = await setUp();
    // The error that a full disk gives.
    await inspect(database, async (db) => {
      await sql`create function refuse() returns trigger language plpgsql
        as $$ begin raise disk_full; end $$`.execute(db);
      for (const { name } of (
        await sql<any>`select tablename as name from pg_tables where schemaname = current_schema()`.execute(
          db,
        )
      ).rows)
        await sql`create trigger refuse before insert on ${sql.id(name)} execute function refuse()`.execute(
          db,
        );
    });
    const answers = [edit(member), member.call('GET', '/health'), member.call('GET', '/schedules')];
    expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([503, 503, 200]);
  });

  it('a server carries on after a newer one has added a column', async () => {
    const { member, database } = await setUp();
    await expectSaved(member);
    await inspect(database, (db) =>
      db.schema.alterTable('mattresses').addColumn('later', 'text').execute(),
    );
    expect(['200', '503 unavailable']).toContain(outcomeOf(await edit(member)));
    await vi.waitFor(() => expectSaved(member), IN_TIME);
  });
});
