import {
  DAY_MS,
  EPOCH_MS,
  joinRecordings,
  nightOf,
  pickScored,
  pointsFor,
  scoreOf,
  toIso,
  totalsOf,
} from '@smart-mattress/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { link, type Caller } from '../testing/client';
import { recordingOf } from '../testing/samples';
import { shareTestServer, START } from '../testing/server';

const server = shareTestServer();
const RUNS = { numRuns: Number(process.env.LEDGER_RUNS ?? 20) };
const FIRST_START = Date.parse('2026-12-01T00:00:00Z');
const TOKYO = [{ from: toIso(0), minutes: 540 }];

const stages = (maxRun: number) =>
  fc
    .array(
      fc.tuple(fc.constantFrom('a', 'l', 'l', 'd', '-'), fc.integer({ min: 1, max: maxRun })),
      { minLength: 1, maxLength: 4 },
    )
    .map((runs) => runs.map(([code, length]) => code.repeat(length)).join(''));

/** Naps, nights and day-long recordings that overlap, touch, only just join or only just do not. */
const history = fc
  .array(
    fc.record({
      stages: fc.oneof(
        stages(60),
        stages(400),
        stages(720),
        fc.constantFrom('l'.repeat(2880), 'a'.repeat(1500)),
      ),
      gapEpochs: fc.oneof(
        fc.constantFrom(-Infinity, 0, 0.4, 120, 121),
        fc.integer({ min: -600, max: 120 }),
        fc.integer({ min: 121, max: 3000 }),
      ),
    }),
    { minLength: 2, maxLength: 12, size: 'max' },
  )
  .map((parts) => {
    let start = FIRST_START;
    return parts.map(({ stages, gapEpochs }) => {
      const recording = recordingOf(start, stages);
      start += Math.max(0, stages.length + gapEpochs) * EPOCH_MS;
      return recording;
    });
  });

const shuffled = <T>(items: T[]) => fc.shuffledSubarray(items, { minLength: items.length });

/** The rules applied to all recordings at once, with no database. */
function expectedLedger(uploads: ReturnType<typeof recordingOf>[]) {
  const sessions = joinRecordings(
    uploads.map((upload) => ({ ...upload, inBedAt: Date.parse(upload.inBedAt) })),
  ).map((session) => ({
    ...session,
    ...totalsOf(session.stages),
    nightOf: nightOf(session.inBedAt, TOKYO),
  }));
  return sessions.map((session) => {
    const isScored =
      pickScored(sessions.filter((other) => other.nightOf === session.nightOf)) === session;
    return {
      inBedAt: toIso(session.inBedAt),
      nightOf: session.nightOf,
      stages: session.stages,
      points: isScored ? pointsFor(scoreOf(session)) : null,
    };
  });
}

/** Also checks that the sessions, their change feed, the entries and the balance agree. */
async function ledgerOf(member: Caller) {
  const range = '/sessions?from=2026-11-01&to=2027-03-01';
  const { sessions } = await member.read(`${range}&epochs=packed`);
  const { balance, entries } = await member.read('/points');
  expect(balance).toBe(entries.reduce((sum, { points }) => sum + points, 0));
  expect(entries.toReversed().map(({ sessionId, points }) => [sessionId, points])).toEqual(
    sessions.filter(({ score }) => score !== null).map(({ id, points }) => [id, points]),
  );
  const fed = (await member.read('/sessions/changes')).nights.flatMap((night) => night.sessions);
  expect(fed.toSorted((a, b) => a.inBedAt.localeCompare(b.inBedAt))).toEqual(
    (await member.read(`${range}&epochs=none`)).sessions,
  );
  return sessions.map(({ inBedAt, nightOf, stages, points }) => ({
    inBedAt,
    nightOf,
    stages,
    points,
  }));
}

describe('the ledger', () => {
  it('is the same for any order, repetition and racing of uploads', async () => {
    const deliveries = history.chain((all) =>
      fc.subarray(all).chain((repeats) => shuffled([...all, ...repeats])),
    );
    await fc.assert(
      fc.asyncProperty(deliveries, fc.constantFrom(1, 1, 4), async (uploads, atOnce) => {
        const { member, mattress } = await server.addSleeper();
        for (let index = 0; index < uploads.length; index += atOnce)
          await Promise.all(uploads.slice(index, index + atOnce).map(mattress.upload));
        expect(await ledgerOf(member)).toEqual(expectedLedger(uploads));
      }),
      { numRuns: RUNS.numRuns * 2 },
    );
  });

  it('is the same when a night comes in pieces that each have some sleep', async () => {
    const pieces = fc.array(
      stages(60).map((piece) => `${piece}l`),
      { minLength: 2, maxLength: 8 },
    );
    await fc.assert(
      fc.asyncProperty(
        pieces.chain((all) => fc.tuple(fc.constant(all), shuffled([...all.keys()]))),
        async ([all, order]) => {
          const { member, mattress } = await server.addSleeper();
          for (const index of order)
            await mattress.upload(
              recordingOf(FIRST_START + all.slice(0, index).join('').length * EPOCH_MS, all[index]),
            );
          expect(await ledgerOf(member)).toEqual(
            expectedLedger([recordingOf(FIRST_START, all.join(''))]),
          );
        },
      ),
      RUNS,
    );
  });

  it('is kept through a change of zone, unlinking and another mattress, with uploads still late', async () => {
    await fc.assert(
      fc.asyncProperty(history.chain(shuffled), fc.nat(12), async (uploads, onTime) => {
        server.clock.set(START);
        const { member, mattress } = await server.addSleeper();
        for (const upload of uploads.slice(0, onTime)) await mattress.upload(upload);
        await member.ok('PATCH', '/device', { timeZone: 'America/Los_Angeles' });
        await member.ok('DELETE', '/device');
        expect(await ledgerOf(member)).toEqual(expectedLedger(uploads.slice(0, onTime)));

        const next = await server.addMattress();
        await link(member, next);
        server.clock.advance(3 * DAY_MS);
        const newNight = recordingOf('2027-01-12T23:00:00+09:00', 'd'.repeat(900));
        await Promise.all([next.upload(newNight), ...uploads.slice(onTime).map(mattress.upload)]);
        expect(await ledgerOf(member)).toEqual(expectedLedger([...uploads, newNight]));
      }),
      RUNS,
    );
  });
});
