import { execFileSync } from 'node:child_process';
import { closeSync, openSync, readFileSync, statSync, writeFileSync } from 'node:fs';

import { DAY_MS } from '@smart-mattress/domain';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { addSleeper, AT_REST, callerOf, outcomeOf, type Caller } from '../testing/client';
import { createTestDatabase, POSTGRES_URL } from '../testing/database';
import { bundleCli } from '../testing/processes';
import { alarm, night } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';

const scratch = scratchFolder();
const cli = await bundleCli();
afterAll(cli.dispose);

const KILLS = 50;
const PATIENTLY = { timeout: 30_000 };
const nthNight = (index: number) => night(Date.UTC(2000, 0, 1, 14) + index * DAY_MS);

async function emptyDatabase(name: string) {
  const { database, drop } = await createTestDatabase(scratch(name));
  onTestFinished(drop);
  return database;
}

/** Each night is worth 45, so a night stored in part would show in one of these. */
async function countWholeNights(member: Caller) {
  const { sessions } = await member.read('/sessions?from=2000-01-01&to=2019-12-31&epochs=none');
  expect(sessions.filter(({ points }) => points !== 45)).toEqual([]);
  expect((await member.read('/points')).balance).toBe(sessions.length * 45);
  return sessions.length;
}

describe('kill -9 in the middle of writes', () => {
  it(`loses nothing acknowledged, ${KILLS} times`, async () => {
    const database = await emptyDatabase('killed.db');
    let server = await cli.serve(database);
    const [alarms, nights] = [await addSleeper(server.url), await addSleeper(server.url)];
    await alarms.member.ok('POST', '/schedules', alarm('06:30', { id: 'wake' }));
    const acked = { revision: 1, nights: 0 };

    for (let round = 0; round < KILLS; round++) {
      const phone = callerOf(server.url, alarms.member.token);
      const controller = callerOf(server.url, nights.mattress.token);
      const target = acked.nights + 1 + (round % 3);
      let isKilled = false;
      // Two writers never pause, so the kill falls inside the one that did not just finish.
      const writeUntilKilled = async (write: () => Promise<void>) => {
        try {
          for (;;) await write();
        } catch (error) {
          if (!isKilled || !(error instanceof TypeError)) throw error;
        }
      };
      const killSoon = () => setTimeout(() => ((isKilled = true), server.stop()), round % 7);
      await Promise.all([
        writeUntilKilled(async () => {
          acked.revision = (await phone.ok('PUT', '/schedules/wake', alarm('06:30'))).revision;
        }),
        writeUntilKilled(async () => {
          await controller.ok('POST', '/controller/recordings', nthNight(acked.nights));
          if (++acked.nights === target) killSoon();
        }),
      ]);

      server = await cli.serve(database);
      const { schedules } = await callerOf(server.url, alarms.member.token).read('/schedules');
      // The one write in flight may have been stored without its answer arriving.
      expect([0, 1]).toContain(schedules[0].revision - acked.revision);
      acked.revision = schedules[0].revision;
      expect([0, 1]).toContain(
        (await countWholeNights(callerOf(server.url, nights.member.token))) - acked.nights,
      );
    }
    await server.stop();
  });
});

describe('a disk that takes no more', () => {
  it('gives 503 to writes and /health, keeps answering reads, and recovers, its log too', async () => {
    // Longer than the limit that is set below, so that the log cannot grow either.
    writeFileSync(scratch('full.log'), ' '.repeat(8e6));
    const log = openSync(scratch('full.log'), 'a');
    const server = await cli.serve(scratch('full.db'), { LOG_LEVEL: 'debug' }, [], log);
    closeSync(log);
    const { member, mattress } = await addSleeper(server.url);
    const limitFiles = (bytes: number | string) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    await mattress.upload(nthNight(0));

    // What is left is too little for these writes, but enough for a smaller one.
    limitFiles(statSync(scratch('full.db-wal')).size + 10_000);
    const refused = await Promise.all([
      mattress.call('POST', '/controller/recordings', nthNight(1)),
      member.call('POST', '/schedules', alarm('06:30')),
    ]);
    expect(refused.map(outcomeOf)).toEqual(['503 unavailable', '503 unavailable']);
    expect(await countWholeNights(member)).toBe(1);
    expect(outcomeOf(await member.call('GET', '/health'))).toBe('503 unavailable');

    limitFiles('unlimited');
    await mattress.upload(nthNight(1));
    expect(await countWholeNights(member)).toBe(2);
    expect((await member.read('/schedules')).schedules).toEqual([]);
    expect(outcomeOf(await member.call('GET', '/health'))).toBe('204');
    const logged = readFileSync(scratch('full.log'), 'utf8').trim();
    expect(logged).not.toContain('request failed');
    expect(logged).toContain('"method":"GET","route":"/schedules"');
  });
});

describe.runIf(POSTGRES_URL && process.env.TEST_POSTGRES_CTL)('a PostgreSQL restart', () => {
  const control = (...args: string[]) =>
    execFileSync(process.env.TEST_POSTGRES_CTL!, args, { stdio: 'ignore' });

  it.each(['fast', 'immediate'])('(%s) gives 503, then two processes carry on', async (mode) => {
    const database = await emptyDatabase('unused');
    const servers = await Promise.all([cli.serve(database), cli.serve(database)]);
    const { member, mattress } = await addSleeper(servers[0].url);
    const phone = callerOf(servers[1].url, member.token);
    await phone.ok('POST', '/schedules', alarm('06:30', { id: 'wake' }));
    const edit = () => phone.call('PUT', '/schedules/wake', alarm('06:30'));
    const writers = [1, 2, 3].map(async () => {
      for (;;) {
        const answer = await edit();
        if (answer.status !== 200) return outcomeOf(answer);
      }
    });
    await edit();

    control('stop', '-m', mode);
    try {
      expect(await Promise.all(writers)).toEqual(Array(3).fill('503 unavailable'));
      expect(outcomeOf(await phone.call('GET', '/health'))).toBe('503 unavailable');
    } finally {
      control('start');
    }

    await vi.waitFor(mattress.catchUp, PATIENTLY);
    const pull = mattress.report({}, 25);
    await vi.waitFor(() => phone.ok('PUT', '/schedules/wake', alarm('07:00')), PATIENTLY);
    expect((await pull).plan.schedules).toMatchObject([{ time: '07:00' }]);
    await Promise.all(servers.map((server) => server.stop()));
  });
});

describe('SIGTERM', () => {
  it('answers an open long poll and ends cleanly', async () => {
    const server = await cli.serve(await emptyDatabase('stopped.db'));
    const { member, mattress } = await addSleeper(server.url);
    const poll = mattress.report({ state: { ...AT_REST, heaterLevel: 3 } }, 25);
    await vi.waitFor(
      async () => expect((await member.read('/device')).heaterLevel).toBe(3),
      PATIENTLY,
    );
    expect((await server.stop('SIGTERM')).code).toBe(0);
    expect(await poll).toMatchObject({ plan: null, commands: [] });
  });
});

describe('backup', () => {
  it('copies a consistent state while another process writes', async () => {
    const live = await cli.serve(scratch('live.db'));
    const { member, mattress } = await addSleeper(live.url);
    await mattress.upload(nthNight(0));
    let isCopied = false;
    const backup = cli
      .run(['backup', scratch('copy.db'), '--database', scratch('live.db')])
      .ended.finally(() => (isCopied = true));
    for (let index = 1; !isCopied; index++) await mattress.upload(nthNight(index));
    expect((await backup).code).toBe(0);
    const restored = await cli.serve(scratch('copy.db'));
    expect(await countWholeNights(callerOf(restored.url, member.token))).toBeGreaterThan(0);
  });
});
