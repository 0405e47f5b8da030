import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { AT_REST, callerOf, outcomeOf } from '../testing/client';
import { createTestDatabase, inspect, POSTGRES_URL } from '../testing/database';
import { parked } from '../testing/polls';
import { alarm } from '../testing/samples';
import { startTestServer } from '../testing/server';

/** Started at once on an empty database, so their migrations race too. They share no memory. */
async function startServers(count: number) {
  const { database, drop } = await createTestDatabase();
  onTestFinished(drop);
  const servers = await Promise.all(
    Array.from({ length: count }, () => startTestServer({ database })),
  );
  for (const server of servers) onTestFinished(server.close);
  return servers;
}

describe.runIf(POSTGRES_URL)('servers on one PostgreSQL', () => {
  it('wake a mattress, and a phone, that wait on another', async () => {
    const [one, two] = await startServers(4);
    const { member, mattress } = await one.addSleeper();
    const phone = callerOf(two.url, member.token);
    const pull = await parked(() => mattress.report({}, 25));
    await phone.ok('POST', '/schedules', alarm('06:30'));
    expect((await pull.answer).plan.schedules).toHaveLength(1);

    const { cursor } = await phone.read('/changes');
    const poll = await parked(() => phone.read(`/changes?cursor=${cursor}&wait=25`));
    await mattress.catchUp();
    expect((await poll.answer).topics).toEqual(['schedules']);
  });

  it('agree that a mattress is online while one holds its heartbeat back', async () => {
    const [one, two] = await startServers(2);
    const { member, mattress } = await one.addSleeper();
    for (let beat = 0; beat < 4; beat++) {
      for (const { clock } of [one, two]) clock.advance(20_000);
      await mattress.report();
      expect((await callerOf(two.url, member.token).read('/device')).online).toBe(true);
    }
  });

  it('have a mattress call again when a stale report has overwritten its heartbeat', async () => {
    const [one, two] = await startServers(2);
    const { member, mattress } = await one.addSleeper();
    const heartbeat = await parked(() => mattress.report({ seq: 8 }, 25));
    const stale = {
      firmware: '1.0.0',
      seq: 7,
      state: { ...AT_REST, ringing: true },
      held: mattress.held,
    };
    const { overtakenBy } = await callerOf(two.url, mattress.token).ok(
      'POST',
      '/controller/sync',
      stale,
    );
    // Unless the heartbeat happened to be stored first.
    if (!overtakenBy) await heartbeat.answer;
    await mattress.report({ seq: 9 });
    expect((await member.read('/device')).ringing).toBe(false);
  });

  it('catch up on what they missed while not listening, and listen again', async () => {
    const [one, two] = await startServers(2);
    const { member, mattress } = await one.addSleeper();
    const startedBy = new Date();
    const cutConnections = sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where pid != pg_backend_pid() and backend_start < ${startedBy}
        and application_name = current_setting('application_name')`;
    for (const time of ['06:30', '07:30']) {
      const pull = await parked(() => mattress.report({}, 25));
      if (time === '06:30')
        expect(
          (await inspect(one.database, (db) => cutConnections.execute(db))).rows.length,
        ).toBeGreaterThan(1);
      const saved = alarm(time, { id: time });
      await vi.waitFor(
        () => callerOf(two.url, member.token).ok('POST', '/schedules', saved),
        20_000,
      );
      mattress.held = (await pull.answer).plan;
      expect(mattress.held.schedules.at(-1)).toMatchObject({ time });
    }
  });

  it('apply racing copies of an edit once, and only one of two rival edits', async () => {
    const servers = await startServers(2);
    const { member } = await servers[0].addSleeper();
    await member.ok('POST', '/schedules', alarm('06:00', { id: 'a' }));
    const race = async (...edits: object[]) => {
      const calls = edits.map((edit, index) =>
        callerOf(servers[index].url, member.token).call(
          'PUT',
          '/schedules/a',
          alarm('07:00', edit),
        ),
      );
      return (await Promise.all(calls)).map(outcomeOf).sort();
    };
    for (let revision = 1; revision < 21; revision += 2) {
      const copy = { editId: `copy-${revision}` };
      expect(await race(copy, copy)).toEqual(['200', '200']);
      const rival = { revision: revision + 1 };
      expect(await race(rival, rival)).toEqual(['200', '409 stale_edit']);
    }
    expect((await member.read('/schedules')).schedules).toMatchObject([{ revision: 21 }]);
  });

  it('keep the schedule limit and the attempt limit between them', async () => {
    const servers = await startServers(3);
    const { member } = await servers[0].addSleeper();
    const spread = async (path: string, bodyOf: (index: number) => object) => {
      const send = (index: number) =>
        callerOf(servers[index % 3].url, member.token).call('POST', path, bodyOf(index));
      return (await Promise.all([...Array(12).keys()].map(send))).map(outcomeOf);
    };
    const saves = await spread('/schedules', (index) => alarm(`${10 + index}:00`));
    expect(saves.sort()).toEqual([...Array(5).fill('201'), ...Array(7).fill('422 schedule_limit')]);
    const guesses = await spread('/auth/login', () => ({ email: member.email, password: 'guess' }));
    expect(guesses.sort()).toEqual([
      ...Array(10).fill('401 wrong_credentials'),
      ...Array(2).fill('429 too_many_attempts'),
    ]);
  });
});
