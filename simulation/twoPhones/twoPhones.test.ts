// Two phones edit one mattress's schedules while the network and every party fail at random.
// SEEDS=1-10000 runs other seeds; a failure names its seed.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { startServer } from '@smart-mattress/server';
import { afterAll, expect, test, vi } from 'vitest';

import { openOutboxDatabase } from '@/storage/outboxDatabase';

import { diceFor } from './dice';
import { createLedger, expectSyncedToBeTrue, markOf } from './ledger';
import { startMattress } from './mattress';
import { lossyNetwork, type Request } from './network';
import { startPhone, type Phone } from './phone';
import { createSleeper } from './sleeper';

vi.mock('expo-sqlite', () => import('@/testing/native/sqlite'));
vi.mock('@react-native-async-storage/async-storage', () => ({ default: { setItem: vi.fn() } }));
// Hashing a password would take longer than the rest of a seed.
vi.mock('@node-rs/argon2', () => ({ hash: async () => 'hash', verify: async () => true }));

const [FIRST, LAST = FIRST] = (process.env.SEEDS ?? '1-40').split('-').map(Number);
const STEPS = 220;
const ADMIN = 'the back office of this simulation';
/** Half a minute off the hour, so that no step falls exactly on a set time. */
const START = Date.parse('2027-01-11T05:30:30+09:00');

const folder = mkdtempSync(join(tmpdir(), 'two-phones-'));
const clock = { now: START };
const boot = (database: string) =>
  startServer({
    database,
    adminToken: ADMIN,
    now: () => clock.now,
    rateLimitPerMinute: 1e9,
  });
const FILE = join(folder, 'server.db');
/** Only a seed that restarts its server waits for a disk. */
const servers = { inMemory: await boot(':memory:'), onDisk: await boot(FILE) };
let server = servers.inMemory;
const database = await openOutboxDatabase();

afterAll(async () => {
  for (const each of Object.values(servers)) await each.close();
  rmSync(folder, { recursive: true });
});

async function inject({ token, method, path, body }: Request) {
  const answer = await server.app.inject({
    method: method as 'GET',
    url: path,
    headers: { authorization: `Bearer ${token}` },
    payload: body as object,
  });
  assert(answer.statusCode < 500 && answer.statusCode !== 400, answer.body);
  return { status: answer.statusCode, body: answer.body && answer.json() };
}

const ask = async (token: string, method: string, path: string, body?: unknown) =>
  (await inject({ token, method, path, body })).body;

async function run(seed: number) {
  clock.now = START;
  const dice = diceFor(seed);
  const ledger = createLedger();
  const serverRestartStep = dice.chance(10) ? dice.below(STEPS) : -1;
  server = serverRestartStep < 0 ? servers.inMemory : servers.onDisk;
  const login = { email: `member${seed}@example.com`, password: 'a long night of sleep' };
  const serial = String(seed).padStart(12, 'S');
  await ask(ADMIN, 'PUT', `/admin/members/${login.email}`, { ...login, membershipActive: true });
  const { token } = await ask('', 'POST', '/auth/login', login);
  const { secret } = await ask(ADMIN, 'POST', '/admin/mattresses', { serial });

  async function stored() {
    const list = await ask(token, 'GET', '/schedules');
    expectSyncedToBeTrue(list, clock.now);
    return list.schedules;
  }

  const network = lossyNetwork(dice, async (request) => {
    const answer = await inject(request);
    if (request.token === token && request.method !== 'GET') {
      ledger.noteStored(await stored(), device.utcOffsets, clock.now);
    }
    return answer;
  });
  const mattress = startMattress(network.client(secret), clock, dice.chance(30));
  mattress.sync();
  await network.deliverAll();
  const { pairingCode } = mattress.memory();
  const device = await ask(token, 'POST', '/devices/claim', { serial, pairingCode });
  const shared = { dice, client: network.client(token), database, device, now: () => clock.now };
  const phones = [
    await startPhone({ ...shared, name: `a${seed}` }),
    await startPhone({ ...shared, name: `b${seed}` }),
  ];

  const edits = new Map(
    phones.map((phone) => [phone, createSleeper(phone, dice, ledger, device, shared.now)]),
  );

  async function look() {
    await setImmediate();
    for (const phone of phones) {
      await phone.reviveIfKilled();
      if (!phone.queue().some(({ refusal }) => refusal)) continue;
      const refused = phone.items().filter(({ state }) => state === 'refused');
      for (const item of refused) ledger.noteShownRefused(markOf(item));
    }
  }

  async function restartServer() {
    await server.close();
    server = servers.onDisk = await boot(FILE);
    await network.loseAll();
  }

  const updateStep = dice.chance(40) ? dice.below(STEPS) : -1;
  for (let step = 0; step < STEPS; step++) {
    const phone = dice.pick(phones)!;
    const roll = dice.below(100);
    if (step === serverRestartStep) await restartServer();
    else if (step === updateStep) mattress.updateFirmware();
    else if (roll < 50) await network.step();
    else if (roll < 60) await edits.get(phone)!();
    else if (roll < 77) phone.send();
    else if (roll < 84) phone.read();
    else if (roll < 91) mattress.sync();
    else if (roll < 93) await phone.restart();
    else if (roll < 95) mattress.restart();
    else mattress.live(1 + dice.below(30), roll < 99);
    await look();
  }

  for (const phone of phones) phone.isFragile = false;
  const hasUnsent = (phone: Phone) => phone.queue().some(({ refusal }) => !refusal);
  for (let round = 0; round === 0 || phones.some(hasUnsent); round++) {
    expect(round, 'an outbox never empties').toBeLessThan(STEPS);
    for (const phone of phones) phone.send();
    await network.deliverAll();
    await look();
  }
  for (const catchUp of [mattress.sync, mattress.sync, ...phones.map(({ read }) => read)]) {
    catchUp();
    await network.deliverAll();
  }

  const schedules = await stored();
  const summary = (items: any[]) =>
    items.map((item) => `${item.id} ${item.revision} ${markOf(item)}`).sort();
  const canBeHeld = ({ dates, moves, keptHolidays, wakeWindowMin }: any) =>
    !mattress.isOldFirmware() ||
    dates.length + moves.length + keptHolidays.length + wakeWindowMin === 0;
  expect(summary(mattress.memory().plan!.schedules)).toEqual(summary(schedules));
  for (const phone of phones) {
    for (const { scheduleId } of phone.queue()) await phone.outbox().discard(scheduleId);
    expect(phone.queue()).toEqual([]);
    expect(summary(phone.items())).toEqual(summary(schedules));
    expect(phone.items().filter((item) => item.state !== 'synced' && canBeHeld(item))).toEqual([]);
  }
  // Such a copy would ring on a day that was never asked for.
  expect(
    schedules.filter(({ dates, days, onceOn }) => dates[0] && (days.length || onceOn)),
  ).toEqual([]);
  mattress.live(180, true);
  return {
    ...ledger.verify(schedules),
    rang: mattress.verify(),
    moved: schedules.filter(({ moves }) => moves.length > 0).length,
    notHeld: schedules.filter(({ syncState }) => syncState !== 'synced').length,
  };
}

test(`seeds ${FIRST} to ${LAST}: all agree, and nothing is lost or doubled`, async () => {
  const totals = { stored: 0, refused: 0, rang: 0, moved: 0, notHeld: 0 };
  for (let seed = FIRST!; seed <= LAST!; seed++) {
    const counts = await run(seed).catch((error) => {
      error.message = `Seed ${seed}: ${error.message}`;
      throw error;
    });
    for (const key of Object.keys(totals)) totals[key] += counts[key];
  }
  if (process.env.SEEDS) console.log(totals);
  // A run in which nothing happened would prove nothing.
  if (LAST! - FIRST! > 10) expect(Math.min(...Object.values(totals))).toBeGreaterThan(3);
}, 0);
