import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DAY_MS, SECOND_MS } from '@smart-mattress/domain';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { addMember, ADMIN_TOKEN, callerOf, outcomeOf, type Caller } from '../testing/client';
import { createTestDatabase, POSTGRES_URL } from '../testing/database';
import { bundleCli, withClockMoved } from '../testing/processes';
import { countRecentSessions, dozeFromNow } from '../testing/realTime';
import { alarm } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';

const scratch = scratchFolder();
const cli = await bundleCli();
afterAll(cli.dispose);

const eventually = <T>(check: () => T | Promise<T>) => vi.waitFor(check, { timeout: 60_000 });

/** Backs the database up as the manual says, and gives how to restore it. */
async function backUp(database: string) {
  const file = scratch(randomUUID());
  if (!POSTGRES_URL) {
    await cli.run(['backup', file, '--database', database]).ended;
    return () => file;
  }
  const schema = new URL(database).searchParams.get('application_name')!;
  execFileSync('pg_dump', ['-Fc', '-n', schema, '-f', file, POSTGRES_URL]);
  return () => {
    execFileSync('pg_restore', ['--clean', '-1', '-d', POSTGRES_URL, file]);
    return database;
  };
}

/** A server and a simulator, each a process. Both are started again for the restore. */
async function setUp() {
  const { database, drop } = await createTestDatabase(scratch(randomUUID()));
  const [serial, folder] = [randomBytes(6).toString('hex').toUpperCase(), scratch(randomUUID())];
  let server = await cli.serve(database);
  let simulator: ReturnType<typeof cli.run>;
  let secret: string;
  let served = database;
  let nodeArgs: string[] = [];
  const stop = () => Promise.all([simulator.stop('SIGTERM'), server.stop()]);
  onTestFinished(() => stop().then(drop));

  const simulate = (...args: string[]) =>
    cli.run(
      ['simulate', '--server', server.url, '--data', folder, '--serial', serial, ...args],
      { MATTRESS_SECRET: secret },
      nodeArgs,
    );
  async function start() {
    server = await cli.serve(served, {}, nodeArgs);
    simulator = simulate();
  }
  const memory = () => JSON.parse(readFileSync(join(folder, 'memory.json'), 'utf8'));
  const heldTimes = () => memory().plan.schedules.map(({ time }) => time);
  const as = ({ token }: Pick<Caller, 'token'>) => callerOf(server.url, token);
  const shownCode = () => eventually(() => /\d{6}/.exec(memory().pairingCode)![0]);
  return {
    as,
    shownCode,
    addMember: () => addMember(server.url),
    async register() {
      ({ secret } = await as({ token: ADMIN_TOKEN }).ok('POST', '/admin/mattresses', {
        serial,
        secret,
      }));
      simulator ??= simulate();
    },
    async link(member: Caller) {
      await as(member).ok('POST', '/devices/claim', { serial, pairingCode: await shownCode() });
      await eventually(() => expect(memory().pairingCode).toBeNull());
    },
    async setAlarm(member: Caller, method: string, time: string) {
      await as(member).ok(
        method,
        method === 'PUT' ? '/schedules/wake' : '/schedules',
        alarm(time, { id: 'wake' }),
      );
      await eventually(() => expect(heldTimes()).toEqual([time]));
    },
    async sleep(member: Caller) {
      writeFileSync(`${folder}.json`, JSON.stringify(dozeFromNow()));
      await simulate('--replay', `${folder}.json`).ended;
      await eventually(() => expect(readdirSync(join(folder, 'sent'))).toHaveLength(1));
      expect(await countRecentSessions(as(member))).toBe(1);
    },
    async backUp() {
      const restoreDatabase = await backUp(database);
      return async () => {
        await stop();
        served = restoreDatabase();
        await start();
      };
    },
    /** Starts both again, with their clocks just before the next such time in Tokyo. */
    async expectRingAt(time: string) {
      await stop();
      const timeOfDay = Date.parse(`1970-01-01T${time}+09:00`);
      nodeArgs = withClockMoved(DAY_MS - ((Date.now() - timeOfDay) % DAY_MS) - 2 * SECOND_MS);
      await start();
      await eventually(() => expect(simulator.output.stdout).toContain(`ALARM for ${time} rings`));
    },
    expectBack: (member: Caller, time: string) =>
      eventually(async () => {
        expect((await as(member).read('/schedules')).schedules).toMatchObject([
          { time, syncState: 'synced' },
        ]);
        expect(await countRecentSessions(as(member))).toBe(1);
        expect(heldTimes()).toEqual([time]);
      }),
  };
}

it('a bed that was resold after the backup stays the buyer’s', async () => {
  const bed = await setUp();
  const [seller, buyer] = [await bed.addMember(), await bed.addMember()];
  await bed.register();
  await bed.link(seller);
  await bed.setAlarm(seller, 'POST', '04:30');
  const restore = await bed.backUp();
  await seller.ok('DELETE', '/device');
  await bed.link(buyer);
  await bed.setAlarm(buyer, 'POST', '07:00');
  await bed.sleep(buyer);

  await restore();
  await bed.shownCode();
  await bed.expectRingAt('07:00');
  const heat = { kind: 'setHeater', payload: { on: true } };
  expect(outcomeOf(await bed.as(seller).call('POST', '/device/commands', heat))).toBe(
    '404 no_mattress',
  );
  await bed.link(buyer);
  await bed.expectBack(buyer, '07:00');
  expect(await countRecentSessions(bed.as(seller))).toBe(0);
});

it.each(['linked', 'registered and linked'])(
  'a bed that was %s after the backup keeps its alarm, and gives it back with the night',
  async (what) => {
    const bed = await setUp();
    const member = await bed.addMember();
    if (what === 'linked') await bed.register();
    const restore = await bed.backUp();
    if (what !== 'linked') await bed.register();
    await bed.link(member);
    await bed.setAlarm(member, 'POST', '06:30');
    await bed.sleep(member);

    await restore();
    if (what !== 'linked') await bed.register();
    await bed.shownCode();
    await bed.expectRingAt('06:30');
    await bed.link(member);
    await bed.expectBack(member, '06:30');
  },
);

it('an alarm that was changed after the backup stands, and the night comes again', async () => {
  const bed = await setUp();
  const member = await bed.addMember();
  await bed.register();
  await bed.link(member);
  await bed.setAlarm(member, 'POST', '06:00');
  const restore = await bed.backUp();
  await bed.setAlarm(member, 'PUT', '09:00');
  await bed.sleep(member);

  await restore();
  await bed.expectBack(member, '09:00');
  await bed.expectRingAt('09:00');
  await bed.setAlarm(member, 'PUT', '08:00');
});
