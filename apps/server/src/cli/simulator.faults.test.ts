import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { afterAll, expect, it, vi } from 'vitest';

import { addMattress, addMember, ADMIN_TOKEN, callerOf } from '../testing/client';
import { bundleCli, withClockMoved } from '../testing/processes';
import { alarm, night } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';

const scratch = scratchFolder();
const cli = await bundleCli();
afterAll(cli.dispose);

const PATIENTLY = { timeout: 90_000, interval: 100 };
const NIGHT_FILE = scratch('night.json');
writeFileSync(NIGHT_FILE, JSON.stringify({ stages: night(0).stages, movement: null }));
const PREVIEW = { SMART_MATTRESS_PREVIEW: scratch('preview') };
mkdirSync(scratch('preview'));
writeFileSync(scratch('preview/index.html'), '<!doctype html>');

function printed(running, pattern: RegExp) {
  return vi.waitFor(() => {
    expect(running.output.stdout + running.output.stderr).toMatch(pattern);
    return pattern.exec(running.output.stdout)!;
  }, PATIENTLY);
}

it('the demo has 90 nights, takes a replay, rings on time, and keeps it all', async () => {
  async function startDemo() {
    const env = { ...PREVIEW, TZ: 'UTC' };
    const demo = cli.run(['demo', '--port', '0', '--data', scratch('demo')], env);
    const [, url, email, password] = await printed(
      demo,
      /(http:\S+)\/app\/\nEmail: +(\S+)\nPassword: +(\S+)/,
    );
    const { token } = await callerOf(url!).ok('POST', '/auth/login', { email, password });
    return { demo, member: callerOf(url!, token) };
  }

  const { demo, member } = await startDemo();
  const time = new Date(Date.now() + 65_000).toISOString().slice(11, 16);
  await member.ok('POST', '/schedules', alarm(time));
  const before = await member.read('/points');
  // Soon after midnight or 04:00 a long last night may not fit on its date yet.
  expect(before.entries.length).toBeGreaterThanOrEqual(89);

  const replay = ['simulate', '--data', scratch('demo/mattress'), '--replay', NIGHT_FILE];
  expect((await cli.run(replay).ended).stdout).toMatch(/480 min in bed, 432 asleep, score 95/);
  await vi.waitFor(
    async () => expect((await member.read('/points')).balance).toBe(before.balance + 45),
    PATIENTLY,
  );
  await printed(demo, new RegExp(`${time} +ALARM for ${time} rings`));
  expect((await demo.stop('SIGTERM')).code).toBe(0);

  const again = await startDemo();
  expect((await again.member.read('/points')).balance).toBeGreaterThanOrEqual(before.balance + 45);
  expect((await again.member.read('/schedules')).schedules).toMatchObject([{ time }]);
  expect(again.demo.output.stdout).not.toContain('ALARM');
});

it('a controller killed at any moment keeps its plan and its unsent nights', async () => {
  const { url } = await cli.serve(':memory:');
  const member = await addMember(url);
  const simulate = (...args: string[]) =>
    cli.run(['simulate', '--server', url, '--data', scratch('killed'), ...args], { ADMIN_TOKEN });
  const nightCount = async () => (await member.read('/points?limit=1000')).entries.length;

  let controller = simulate();
  const [, serial, pairingCode] = await printed(controller, /Serial (\w+), pairing code (\d+)/);
  await member.ok('POST', '/devices/claim', { serial, pairingCode });
  await member.ok('POST', '/schedules', alarm('06:30'));
  await printed(controller, /Holding alarm 06:30/);
  await controller.stop();

  controller = simulate('--offline', '--nights', '300');
  await printed(controller, /(?:Night of .*\n){300}/);
  await controller.stop();
  expect(await nightCount()).toBe(0);

  for (const uploaded of [1, 60, 150]) {
    controller = simulate();
    await vi.waitFor(async () => expect(await nightCount()).toBeGreaterThan(uploaded), {
      ...PATIENTLY,
      interval: 5,
    });
    await controller.stop();
    const { plan } = JSON.parse(readFileSync(scratch('killed/memory.json'), 'utf8'));
    expect(plan.schedules).toMatchObject([{ time: '06:30' }]);
  }
  simulate();
  await vi.waitFor(async () => expect(await nightCount()).toBe(300), PATIENTLY);
});

it('a controller outlives a full disk, and boots with its heat off when its clock is lost', async () => {
  const { url } = await cli.serve(':memory:');
  const member = await addMember(url);
  const args = ['simulate', '--server', url, '--data', scratch('unlucky')];
  const controller = cli.run([...args, '--play', NIGHT_FILE], { ADMIN_TOKEN });
  const [, serial, pairingCode] = await printed(controller, /Serial (\w+), pairing code (\d+)/);
  await member.ok('POST', '/devices/claim', { serial, pairingCode, timeZone: 'UTC' });
  await member.ok('POST', '/device/commands', { kind: 'setHeater', payload: { on: true } });
  await printed(controller, /Playing a night[^]*Heater on/);

  // Room for the start of the file only, so that each write is cut short.
  execFileSync('prlimit', [`--pid=${controller.child.pid}`, '--fsize=100:']);
  const [editedAt, dueAt] = [600_000, 120_000].map((ago) =>
    new Date(Date.now() - ago).toISOString(),
  );
  await member.ok('POST', '/schedules', alarm(dueAt!.slice(11, 16), { editedAt }));
  await printed(controller, /Cannot save[^]*ALARM .* only now reached the mattress/);
  await controller.stop();
  const saved = JSON.parse(readFileSync(scratch('unlucky/memory.json'), 'utf8'));
  expect(saved.manualHeat).not.toBeNull();

  const lostClock = withClockMoved(Date.parse('2000-01-01') - Date.now());
  const rebooted = cli.run([...args, '--offline'], {}, lostClock);
  await printed(rebooted, /is linked/);
  await vi.waitFor(() => {
    expect(JSON.parse(readFileSync(scratch('unlucky/memory.json'), 'utf8')).manualHeat).toBeNull();
  }, PATIENTLY);
  expect(rebooted.output.stdout).not.toContain('Heater on');
});

it('a mistyped serial can be corrected, until the server has answered to it', async () => {
  const { url } = await cli.serve(':memory:');
  const { serial, token } = await addMattress(url);
  const simulate = (typed: string, secret: string) =>
    cli.run(['simulate', '--server', url, '--data', scratch('typo'), '--serial', typed], {
      MATTRESS_SECRET: secret,
    });
  const mistyped = simulate('AAAAAAAAAAAA', 'wrong');
  await printed(mistyped, /Cannot sync/);
  await mistyped.stop('SIGTERM');
  const corrected = simulate(serial, token!);
  await printed(corrected, /pairing code|belongs to/);
  expect((await corrected.stop('SIGTERM')).code).toBe(0);
  expect((await simulate('AAAAAAAAAAAA', 'wrong').ended).stderr).toContain('belongs to');
});

it('the demo says what to do about a taken port, and a mattress from another database', async () => {
  const demo = async (port: string) =>
    (await cli.run(['demo', '--port', port, '--data', scratch('stray')], PREVIEW).ended).stderr;
  const { url } = await cli.serve(':memory:');
  expect(await demo(new URL(url).port)).toContain('Give another --port');
  const identity = { serial: 'AAAAAAAAAAAA', secret: 'unknown' };
  writeFileSync(scratch('stray/mattress/identity.json'), JSON.stringify(identity));
  expect(await demo('0')).toMatch(/does not know .* Delete .*stray to start afresh/);
});

it.each([
  [['--replay', scratch('none.json')], /none\.json: there is no such file/],
  [[], /MATTRESS_SECRET, or set ADMIN_TOKEN/],
  [['--serial', 'abc'], /--serial.*12 letters or digits/],
  [['--replay', NIGHT_FILE], /no mattress in .* Start the demo/],
  [['--ack', 'soon'], /--ack.*whole number/],
  [['--server', 'example'], /--server.*http/],
])('simulate %j ends with one line that names the cause', async (args, cause) => {
  const { code, stderr } = await cli.run(['simulate', '--data', scratch('bad'), ...args]).ended;
  expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringMatching(cause)]]);
});
