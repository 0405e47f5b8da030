// One morning a seed: the real controller and server, while the power, the network, the disk, the
// sensor and both clocks fail at random. SEEDS=1-10000 runs other seeds; a failure names its seed.
import assert from 'node:assert/strict';

import { HOUR_MS, MINUTE_MS, SECOND_MS, shiftDate, toIso } from '@smart-mattress/domain';
import { startServer } from '@smart-mattress/server';
import { expect, test } from 'vitest';

import { diceFor, type Dice } from '../twoPhones/dice';
import { createBedroom, type Bedroom, type Clocks } from './bedroom';
import { createObserver } from './observer';
import { plainRuns } from './plainRuns';
import { anyCommand, anySchedule, createSensor } from './sleeper';

const [FIRST, LAST = FIRST] = (process.env.SEEDS ?? '1-40').split('-').map(Number) as [number];
const ADMIN = 'the back office of this simulation';
const LOGIN = { email: 'member@example.com', password: 'a long night of sleep' };
const FAULTY_EPOCHS = 2.5 * 120;
/** Signing in is slow by design, so this many seeds share a member, each on a date of its own. */
const SEEDS_PER_SERVER = 50;
/** No two are alike, since two clocks that agree outvote the controller by design. */
const SERVER_STEPS = [45 * SECOND_MS, 4 * MINUTE_MS, 400 * SECOND_MS, 40 * MINUTE_MS, 9 * HOUR_MS];
const HARDWARE_STEPS = [20 * SECOND_MS, 3 * MINUTE_MS, 50 * MINUTE_MS, 26 * HOUR_MS];

const dateOf = (seed: number) => shiftDate('2027-01-12', 2 * ((seed - 1) % SEEDS_PER_SERVER));
/** Seven seconds off the half minute, so that no step falls exactly on a set time. */
const startOf = (seed: number) => Date.parse(`${dateOf(seed)}T05:00:07+09:00`);

const clocks: Clocks = { now: 0, serverError: 0, hardwareError: 0 };

async function openServer() {
  const server = await startServer({
    database: ':memory:',
    adminToken: ADMIN,
    now: () => clocks.now + clocks.serverError,
    rateLimitPerMinute: 1e9,
  });
  async function ask(token: string, method: string, url: string, payload?: any) {
    const headers = { authorization: `Bearer ${token}` };
    const answer = await server.app.inject({ method: method as 'GET', url, headers, payload });
    // Only the rules for schedules may refuse a call.
    assert(answer.statusCode < 300 || answer.statusCode === 422, `${url}: ${answer.body}`);
    return answer.statusCode < 300 && answer.body ? answer.json() : null;
  }
  await ask(ADMIN, 'PUT', `/admin/members/${LOGIN.email}`, { ...LOGIN, membershipActive: true });
  const { token } = await ask('', 'POST', '/auth/login', LOGIN);
  return { ask, token: token as string, close: server.close };
}

const anyStep = (dice: Dice, steps: number[]) => dice.pick(steps)! * dice.pick([-1, 1])!;

/** For one spell the server's clock is wrong: always, or on one of two machines. */
function planServerFault(dice: Dice) {
  const from = dice.chance(50) ? dice.below(FAULTY_EPOCHS) : Infinity;
  const to = from + dice.pick([1, 20, 100, 200])!;
  const [error, share] = [anyStep(dice, SERVER_STEPS), dice.pick([50, 100, 100])!];
  return (epoch: number) => (epoch >= from && epoch < to && dice.chance(share) ? error : 0);
}

async function breakSomething(dice: Dice, bedroom: Bedroom) {
  const roll = dice.below(1000);
  if (roll < (bedroom.isOnline ? 6 : 15)) {
    bedroom.isOnline = !bedroom.isOnline;
    await bedroom.sync();
  } else if (roll >= 100 && roll < (bedroom.isDiskFull ? 125 : 103)) {
    bedroom.isDiskFull = !bedroom.isDiskFull;
  } else if (roll >= 200 && roll < 203) clocks.hardwareError = anyStep(dice, HARDWARE_STEPS);
}

async function run(seed: number, { ask, token }: Awaited<ReturnType<typeof openServer>>) {
  Object.assign(clocks, { now: startOf(seed), serverError: 0, hardwareError: 0 });
  const dice = diceFor(seed);
  const serial = String(seed).padStart(12, 'S');
  const { secret } = await ask(ADMIN, 'POST', '/admin/mattresses', { serial });
  const observer = createObserver(clocks);
  const bedroom = createBedroom(clocks, observer, (body) =>
    ask(secret, 'POST', '/controller/sync', body),
  );
  await bedroom.powerOn();
  const { pairingCode } = bedroom.controller!.memory;
  await ask(token, 'POST', '/devices/claim', { serial, pairingCode });

  const saved = new Map<string, any>();
  const asked: any[] = [];
  let ids = 0;
  async function edit(id?: string) {
    if (id && dice.chance(20)) {
      saved.delete(id);
      return ask(token, 'DELETE', `/schedules/${id}`);
    }
    await save(id, anySchedule(dice, dateOf(seed)));
  }

  async function deleteAndUndo(id: string) {
    const fields = saved.get(id);
    saved.delete(id);
    await ask(token, 'DELETE', `/schedules/${id}`);
    await bedroom.sync();
    await save(undefined, fields);
    await bedroom.sync();
  }

  async function save(id: string | undefined, fields: object) {
    const schedule = id
      ? await ask(token, 'PUT', `/schedules/${id}`, fields)
      : await ask(token, 'POST', '/schedules', { ...fields, id: `${seed}.${++ids}` });
    if (schedule) saved.set(schedule.id, schedule);
  }

  async function sendCommand() {
    await bedroom.sync();
    const { state } = bedroom.controller!;
    const command = anyCommand(dice, state.alarm !== null);
    observer.noteCommand(command, state);
    await ask(token, 'POST', '/device/commands', command);
    await bedroom.sync();
    const { ringing } = bedroom.controller!.state;
    assert(command.kind !== 'stop' || !ringing, 'a stop left the alarm ringing');
  }

  for (let count = 1 + dice.below(4); count > 0; count--) await edit();
  await bedroom.sync();
  if (dice.chance(30)) await sendCommand();
  const readSensor = createSensor(dice);
  const serverErrorAt = planServerFault(dice);
  let wasServerWrong = false;
  let powerBackAt = 0;
  for (let epoch = 0; epoch < FAULTY_EPOCHS; epoch++) {
    const before = clocks.now;
    bedroom.liveEpoch(readSensor());
    asked.push(...plainRuns([...saved.values()], before, clocks.now));
    clocks.serverError = serverErrorAt(epoch);
    wasServerWrong ||= clocks.serverError !== 0;

    const { controller, isOnline } = bedroom;
    if (!controller && epoch >= powerBackAt) await bedroom.powerOn();
    else if (controller && dice.below(1000) < 4) {
      if (bedroom.isDiskFull) observer.noteLostMemory();
      bedroom.powerOff();
      powerBackAt = epoch + dice.pick([1, 6, 30, 70, 110])!;
      if (dice.chance(20)) clocks.hardwareError = Date.parse('2000-01-01') - clocks.now;
    } else if (controller && isOnline && dice.below(1000) < (controller.state.alarm ? 50 : 3)) {
      await sendCommand();
    } else if (dice.below(1000) < 8) {
      await edit(dice.chance(70) ? dice.pick([...saved.keys()]) : undefined);
      await bedroom.sync();
    } else if (saved.size > 0 && dice.below(1000) < 4) {
      await deleteAndUndo(dice.pick([...saved.keys()])!);
    } else if (dice.chance(clocks.serverError === 0 ? 2 : 8)) await bedroom.sync();
    await breakSomething(dice, bedroom);
  }

  // Everything is mended, for long enough that a misled controller believes the server again.
  Object.assign(bedroom, { isOnline: true, isDiskFull: false });
  clocks.serverError = 0;
  if (!bedroom.controller) await bedroom.powerOn();
  for (let round = 0; round < 2; round++) {
    await bedroom.sync();
    bedroom.liveUntil(clocks.now + 61 * MINUTE_MS);
  }
  await bedroom.sync();

  const from = toIso(startOf(seed) - 12 * HOUR_MS);
  const { runs: history } = await ask(token, 'GET', `/history?from=${from}`);
  await ask(token, 'DELETE', '/device');
  // What was asked for when is known only to the server's clock.
  const counts = observer.verify(history, wasServerWrong ? [] : asked);
  return { counts, outcomes: history.map(({ outcome }: any) => outcome) as string[] };
}

test(`seeds ${FIRST} to ${LAST}: each alarm rings once or has a true reason, and heat ends`, async () => {
  const totals: Record<string, number> = {};
  const add = (key: string, count: number) => (totals[key] = (totals[key] ?? 0) + count);
  for (let first = FIRST; first <= LAST; first += SEEDS_PER_SERVER) {
    clocks.now = startOf(first);
    const server = await openServer();
    try {
      for (let seed = first; seed <= Math.min(LAST, first + SEEDS_PER_SERVER - 1); seed++) {
        const { counts, outcomes } = await run(seed, server).catch((cause) => {
          throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
        });
        for (const [key, count] of Object.entries(counts)) add(key, count);
        for (const outcome of outcomes) add(outcome, 1);
      }
    } finally {
      await server.close();
    }
  }
  if (process.env.SEEDS) console.log(totals);
  // A run in which nothing happened would prove nothing.
  const common = ['early', 'late', 'heatedEpochs', 'stopped', 'gotUp', 'unanswered', 'noPower'];
  if (LAST - FIRST >= 39) expect(common.filter((key) => !totals[key])).toEqual([]);
}, 0);
