// Two phones edit one mattress's schedules while the network and every party fail at random.
// SEEDS=1-10000 runs other seeds; a failure names its seed.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { BLANK_SCHEDULE, fieldsOf, toTimeOfDay } from '@smart-mattress/domain';
import { startServer } from '@smart-mattress/server';
import { afterAll, expect, test, vi } from 'vitest';

import { openOutboxDatabase } from '@/storage/outboxDatabase';

import { diceFor, type Dice } from './dice';
import { createLedger, markOf } from './ledger';
import { startMattress } from './mattress';
import { lossyNetwork, type Request } from './network';
import { startPhone, type Phone } from './phone';

vi.mock('expo-sqlite', () => import('@/testing/native/sqlite'));

const [FIRST, LAST = FIRST] = (process.env.SEEDS ?? '1-40').split('-').map(Number);
const STEPS = 220;
const ADMIN = 'the back office of this simulation';
/** Half a minute off the hour, so that no step falls exactly on a set time. */
const START = Date.parse('2027-01-11T05:30:30+09:00');

const folder = mkdtempSync(join(tmpdir(), 'two-phones-'));
const clock = { now: START };
const boot = () =>
  startServer({
    database: join(folder, 'server.db'),
    adminToken: ADMIN,
    now: () => clock.now,
    rateLimitPerMinute: 1e9,
  });
let server = await boot();
const database = await openOutboxDatabase();

afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

async function inject({ token, method, path, body }: Request) {
  const answer = await server.app.inject({
    method: method as 'GET',
    url: path,
    headers: { authorization: `Bearer ${token}` },
    payload: body as object,
  });
  expect(answer.statusCode, answer.body).toBeLessThan(500);
  return { status: answer.statusCode, body: answer.body && answer.json() };
}

const ask = async (token: string, method: string, path: string, body?: unknown) =>
  (await inject({ token, method, path, body })).body;

/** Few times and days, so that clashes, the limit and rings are all common. */
function anyFields(dice: Dice) {
  return {
    ...BLANK_SCHEDULE,
    type: dice.chance(75) ? ('alarm' as const) : ('heater' as const),
    time: toTimeOfDay(6 * 60 + dice.below(7) * 30),
    days: dice.pick([[], [1], [1, 2], [1, 2, 3, 4, 5], [0, 6]])!,
    level: 1 + dice.below(3),
    enabled: dice.chance(85),
  };
}

async function run(seed: number) {
  clock.now = START;
  const dice = diceFor(seed);
  const ledger = createLedger();
  const login = { email: `member${seed}@example.com`, password: 'a long night of sleep' };
  const serial = String(seed).padStart(12, 'S');
  await ask(ADMIN, 'PUT', `/admin/members/${login.email}`, { ...login, membershipActive: true });
  const { token } = await ask('', 'POST', '/auth/login', login);
  const { secret } = await ask(ADMIN, 'POST', '/admin/mattresses', { serial });
  const stored = async () => (await ask(token, 'GET', '/schedules')).schedules;

  const network = lossyNetwork(dice, async (request) => {
    const answer = await inject(request);
    if (request.token === token && request.method !== 'GET') {
      ledger.noteStored(await stored(), device.utcOffsets, clock.now);
    }
    return answer;
  });
  const mattress = startMattress(network.client(secret), clock);
  mattress.sync();
  await network.deliverAll();
  const { pairingCode } = mattress.memory();
  const device = await ask(token, 'POST', '/devices/claim', { serial, pairingCode });
  const shared = { dice, client: network.client(token), database, device, now: () => clock.now };
  const phones = [
    await startPhone({ ...shared, name: `a${seed}` }),
    await startPhone({ ...shared, name: `b${seed}` }),
  ];

  async function edit(phone: Phone) {
    const item = dice.chance(30) ? undefined : dice.pick(phone.items());
    if (item?.state === 'refused' && dice.chance(50)) return phone.outbox().discard(item.id);
    if (item && dice.chance(15)) {
      ledger.noteDelete(item.id);
      return phone.outbox().remove(item.id);
    }
    const mark = ledger.nextMark();
    const fields = { ...(item && dice.chance(40) ? fieldsOf(item) : anyFields(dice)) };
    const marked = { ...fields, skipDates: [mark] };
    if (!item) {
      const id = await phone.outbox().add(marked);
      return ledger.noteEdit(mark, { phone: phone.name, id, saw: undefined });
    }
    // Keeping one's own side of a conflict builds on the other phone's version, now in view.
    const target = item.refusal?.code === 'stale_edit' && item.saved ? item.saved : item;
    ledger.noteEdit(mark, { phone: phone.name, id: item.id, saw: markOf(item.saved) });
    await phone.outbox().change(target, marked);
  }

  async function look() {
    await setImmediate();
    for (const phone of phones) {
      await phone.reviveIfKilled();
      const refused = phone.items().filter(({ state }) => state === 'refused');
      for (const item of refused) ledger.noteShownRefused(markOf(item));
    }
  }

  async function restartServer() {
    await server.close();
    server = await boot();
    await network.loseAll();
  }

  const serverRestartStep = dice.chance(10) ? dice.below(STEPS) : -1;
  for (let step = 0; step < STEPS; step++) {
    const phone = dice.pick(phones)!;
    const roll = dice.below(100);
    if (step === serverRestartStep) await restartServer();
    else if (roll < 50) await network.step();
    else if (roll < 60) await edit(phone);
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
  expect(summary(mattress.memory().plan!.schedules)).toEqual(summary(schedules));
  for (const phone of phones) {
    for (const { scheduleId } of phone.queue()) await phone.outbox().discard(scheduleId);
    expect(phone.queue()).toEqual([]);
    expect(summary(phone.items())).toEqual(summary(schedules));
    expect(phone.items().filter(({ state }) => state !== 'synced')).toEqual([]);
  }
  return { ...ledger.verify(schedules), rang: mattress.verify() };
}

test(`seeds ${FIRST} to ${LAST}: all agree, and nothing is lost or doubled`, async () => {
  const totals = { stored: 0, refused: 0, rang: 0 };
  for (let seed = FIRST!; seed <= LAST!; seed++) {
    const counts = await run(seed).catch((error) => {
      error.message = `Seed ${seed}: ${error.message}`;
      throw error;
    });
    for (const key of ['stored', 'refused', 'rang'] as const) totals[key] += counts[key];
  }
  console.log(totals);
  // A run in which nothing happened would prove nothing.
  if (LAST! - FIRST! > 10) expect(Math.min(...Object.values(totals))).toBeGreaterThan(10);
}, 0);
