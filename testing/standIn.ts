import { randomUUID } from 'node:crypto';

import type { Locale, MemberRequest, RecordingUpload } from '@smart-mattress/contract';
import { ONLINE_WINDOW_MS, SECOND_MS, toIso } from '@smart-mattress/domain';
import { Nightbook, type Sleeper } from '@smart-mattress/mattress';
import { startServer } from '@smart-mattress/server';

import { callerOf } from '../apps/server/src/testing/client';
import { parseInstant, sharedClock } from './sharedClock';
import { standInMattress, type StandInMattress } from './standInMattress';

/** A Monday, and a public holiday in Japan. */
export const DEFAULT_NOW = '2027-01-11T09:00:00+09:00';
const PASSWORD = 'a long night of sleep';

export interface StandInOptions {
  now?: string;
  previewDir?: string;
  rateLimitPerMinute?: number;
}

interface NewMember extends Omit<MemberRequest, 'password'> {
  email?: string;
}

/**
 * The real server on an in-memory database, with real simulators, on one running clock.
 * Every method is async, takes and gives JSON, and needs no `this`, so it can be called over IPC.
 */
export async function startStandIn({ now = DEFAULT_NOW, ...settings }: StandInOptions = {}) {
  const clock = sharedClock(parseInstant(now));
  const adminToken = randomUUID();
  const server = await startServer({
    database: ':memory:',
    port: 0,
    adminToken,
    now: clock.now,
    makerPages: {
      join: 'https://example.com/join',
      passwordReset: 'https://example.com/password',
      help: 'https://example.com/help',
    },
    ...settings,
  });
  const mattresses = new Map<string, StandInMattress>();
  const secrets = new Map<string, string>();
  let serials = 0;
  let members = 0;

  function find(serial: string) {
    const mattress = mattresses.get(serial);
    if (!mattress) throw new Error(`The stand-in has no mattress ${serial}`);
    return mattress;
  }

  async function call(token: string | null, method: string, path: string, body?: unknown) {
    const answer = await callerOf(server.url, token ?? undefined).call(
      method,
      path,
      body ?? undefined,
    );
    return { status: answer.status, body: answer.body || null };
  }

  async function succeed(...request: Parameters<typeof call>) {
    const { status, body } = await call(...request);
    if (status >= 300) throw new Error(`${request[1]} ${request[2]}: ${status} ${body?.message}`);
    return body;
  }

  async function updateMember(email: string, patch: MemberRequest) {
    await succeed(adminToken, 'PUT', `/admin/members/${encodeURIComponent(email)}`, patch);
  }

  /** Signed in, with no mattress. Active and in English unless told otherwise. */
  async function addMember({ email = `member${++members}@example.com`, ...rest }: NewMember = {}) {
    await updateMember(email, {
      password: PASSWORD,
      displayName: rest.displayName ?? 'Sample member',
      membershipActive: rest.membershipActive ?? true,
      locale: rest.locale ?? 'en',
    });
    const { token } = await succeed(null, 'POST', '/auth/login', { email, password: PASSWORD });
    return { email, password: PASSWORD, token: token as string };
  }

  /** Online and unlinked. */
  async function addMattress() {
    const serial = `SM${String(++serials).padStart(10, '0')}`;
    const { secret } = await succeed(adminToken, 'POST', '/admin/mattresses', { serial });
    const mattress = standInMattress(server.url, secret, clock);
    mattresses.set(serial, mattress);
    secrets.set(serial, secret);
    mattress.runner.setOnline(true);
    await mattress.runner.settle();
    return { serial, pairingCode: mattress.controller.memory.pairingCode! };
  }

  async function moveClock(to: () => number, powerCut = false) {
    // No call may be under way across the jump, or its answer would set a mattress's clock back.
    const all = [...mattresses.values()];
    const online = all.filter(({ runner }) => runner.isOnline);
    await Promise.all(all.map(({ runner }) => runner.settle().then(() => runner.stop())));
    const instant = to();
    if (!powerCut) for (const mattress of all) mattress.runUpTo(instant);
    clock.set(instant);
    if (powerCut) for (const mattress of all) mattress.reboot();
    for (const { runner } of online) runner.setOnline(true);
    await Promise.all(all.map(({ runner }) => runner.settle()));
    server.wakePolls();
  }

  return {
    url: server.url,
    call,
    addMember,
    updateMember,
    addMattress,

    now: async () => toIso(clock.now()),

    /**
     * Mattresses live through the time between, ringing and warming as planned. With `powerCut`
     * they were off until then, and report what they missed. Online ones have synced on return.
     */
    async setNow(iso: string, options?: { powerCut?: boolean }) {
      const instant = parseInstant(iso);
      await moveClock(() => instant, options?.powerCut);
    },

    /** A member with a linked, online mattress that holds its first plan. */
    async addSleeper({ timeZone, locale }: { timeZone?: string; locale?: Locale } = {}) {
      const [member, mattress] = await Promise.all([addMember({ locale }), addMattress()]);
      await succeed(member.token, 'POST', '/devices/claim', { ...mattress, timeZone });
      await find(mattress.serial).runner.settle();
      return { ...member, serial: mattress.serial, secret: secrets.get(mattress.serial)! };
    },

    /**
     * Back online, it has synced on return. Offline, it still counts as online for 45 s, unless
     * `noticed` moves the clock past that.
     */
    async setOnline(serial: string, isOnline: boolean, options?: { noticed?: boolean }) {
      const { runner } = find(serial);
      if (isOnline) runner.setOnline(true);
      await runner.settle();
      runner.setOnline(isOnline);
      if (!isOnline && options?.noticed) {
        await moveClock(() => clock.now() + ONLINE_WINDOW_MS + SECOND_MS);
      }
    },

    async setAck(serial: string, delayMs: number | 'never') {
      find(serial).controller.behaviour.ack = delayMs;
    },

    /** Refuses new revisions with `reason`: all, or those set for `time`. Null accepts again. */
    async refuse(serial: string, reason: string | null, time?: string) {
      const { controller, runner } = find(serial);
      await runner.settle();
      controller.behaviour.refuse = (item) => (!time || item.time === time ? reason : null);
    },

    /** Plays a night into the sensor from now on. `setNow` lives through it. */
    async playNight(serial: string, night: Omit<RecordingUpload, 'inBedAt'>) {
      find(serial).sensor.play(night);
    },

    /** The sensor reads it at once, and every 30 seconds after. */
    async moveSleeper(serial: string, move: 'lieDown' | 'stir' | 'getUp') {
      const { sensor, runner } = find(serial);
      await runner.settle();
      sensor[move]();
      await runner.settle();
    },

    /** On the server on return, or kept until the mattress is online and linked. */
    async upload(serial: string, recording: RecordingUpload) {
      const mattress = find(serial);
      await mattress.deliver([mattress.recordings.add(recording)]);
    },

    /**
     * Made-up nights on the latest `count` free dates up to last night. Gives them newest first.
     * Any `sleeper` but the default, `unbroken`, also naps, reads in bed and gets up at night.
     */
    async addNights(serial: string, count: number, seed?: number, sleeper?: Sleeper) {
      const mattress = find(serial);
      const book = new Nightbook(mattress.recordings, mattress.controller.memory, clock.now());
      const nights = book.makeUp(count, seed ?? 1, sleeper ?? 'unbroken');
      await mattress.deliver(nights.flatMap(({ keys }) => keys));
      return nights.map(({ nightOf }) => nightOf);
    },

    /** What it holds and has done. An online mattress syncs first, so there is no need to poll. */
    async mattress(serial: string) {
      const { controller, runner, recordings, log } = find(serial);
      await runner.settle();
      const { plan, pairingCode, refused } = controller.memory;
      const unsentNights = recordings.list('unsent').length;
      return { plan, refused, state: controller.state, pairingCode, log: [...log], unsentNights };
    },

    async close() {
      await Promise.all([...mattresses.values()].map(({ runner }) => runner.stop()));
      // A browser opens spare connections that it never uses, and closing would wait for them.
      server.app.server.closeAllConnections();
      await server.close();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
