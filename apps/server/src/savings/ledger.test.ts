import { applyCorrection, DAY_MS, EPOCH_MS, findCorrection } from '@smart-mattress/domain';
import { groupIntoNights, isPlacedOn, joinRecordings, middleOf } from '@smart-mattress/domain';
import { nightOf, scoreSessions, spanOf, toIso, totalsOf } from '@smart-mattress/domain';
import type { PlacedCorrection } from '@smart-mattress/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { link, type Caller } from '../testing/client';
import { recordingOf } from '../testing/samples';
import { shareTestServer, START } from '../testing/server';

type Upload = ReturnType<typeof recordingOf>;

const server = shareTestServer();
const RUNS = { numRuns: Number(process.env.LEDGER_RUNS ?? 20) };
const FIRST_START = Date.parse('2026-12-01T00:00:00Z');
const ALL_SESSIONS = '/sessions?from=2026-11-01&to=2027-03-01';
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
        stages(6),
        stages(60),
        stages(400),
        stages(720),
        fc.constantFrom('l'.repeat(2880), 'a'.repeat(1500)),
      ),
      gapEpochs: fc.oneof(
        fc.constantFrom(-Infinity, 0, 0, 0.4, 2, 10, 30, 120, 121, 360),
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

/** The rules applied to all recordings and corrections at once, with no database. */
function expectedLedger(uploads: Upload[], corrections: PlacedCorrection[] = []) {
  const recordings = uploads.map((upload) => ({ ...upload, inBedAt: Date.parse(upload.inBedAt) }));
  const sessions = joinRecordings(recordings, TOKYO).map((recorded) => {
    const correction = findCorrection(spanOf(recorded), corrections);
    const kept = applyCorrection(recorded, correction);
    return {
      ...totalsOf(kept.stages),
      inBedAt: toIso(kept.inBedAt),
      outOfBedAt: toIso(spanOf(kept).to),
      nightOf: nightOf(middleOf(spanOf(recorded)), TOKYO),
      stages: kept.stages,
      utcOffsets: TOKYO,
      correction,
    };
  });
  return groupIntoNights(sessions)
    .flatMap((night) => scoreSessions(night.sessions))
    .map(toLine);
}

function toLine({ inBedAt, nightOf, stages, points, correction }) {
  return { inBedAt, nightOf, stages, points, correction };
}

function cut({ inBedAt, stages }: Upload, pieces: number) {
  const size = Math.ceil(stages.length / pieces);
  return stages
    .match(new RegExp(`.{1,${size}}`, 'g'))!
    .map((piece, index) => recordingOf(Date.parse(inBedAt) + index * size * EPOCH_MS, piece));
}

/** Also checks that no sessions overlap, and that they, their change feed, the entries and the balance agree. */
async function ledgerOf(member: Caller) {
  const { sessions } = await member.read(`${ALL_SESSIONS}&epochs=packed`);
  const { balance, entries } = await member.read('/points');
  expect(balance).toBe(entries.reduce((sum, { points }) => sum + points, 0));
  expect(entries.toReversed().map(({ sessionId, points }) => [sessionId, points])).toEqual(
    sessions.filter(({ score }) => score !== null).map(({ id, points }) => [id, points]),
  );
  const changes = await member.read('/sessions/changes');
  expect(changes.balance).toBe(balance);
  const fed = changes.nights.flatMap((night) => night.sessions);
  expect(fed.toSorted((a, b) => a.inBedAt.localeCompare(b.inBedAt))).toEqual(
    (await member.read(`${ALL_SESSIONS}&epochs=none`)).sessions,
  );
  const edges = sessions.flatMap(({ inBedAt, outOfBedAt }) => [inBedAt, outOfBedAt]);
  expect(edges).toEqual(edges.toSorted());
  return sessions.map(toLine);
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
      RUNS,
    );
  });

  it('is the same however the recordings are cut into uploads', async () => {
    const apart = fc
      .array(fc.tuple(fc.oneof(stages(8), stages(500)), fc.nat(200)), { maxLength: 4 })
      .map((parts) => {
        let end = FIRST_START;
        return parts.map(([stages, gapEpochs]) => {
          end += (gapEpochs + stages.length) * EPOCH_MS;
          return recordingOf(end - stages.length * EPOCH_MS, stages);
        });
      });
    const cuttings = fc
      .tuple(apart, fc.integer({ min: 2, max: 4 }))
      .chain(([whole, pieces]) =>
        fc.tuple(fc.constant(whole), shuffled(whole.flatMap((one) => cut(one, pieces)))),
      );
    await fc.assert(
      fc.asyncProperty(cuttings, async ([whole, uploads]) => {
        const { member, mattress } = await server.addSleeper();
        for (const upload of uploads) await mattress.upload(upload);
        expect(await ledgerOf(member)).toEqual(expectedLedger(whole));
      }),
      RUNS,
    );
  });

  it('is the same when corrections, repeated or undone, come between the uploads', async () => {
    /** `from` and `to` are tenths of the session. No correction is an undo. */
    const anyEdit = fc.record({
      pick: fc.nat(),
      times: fc.constantFrom(1, 2),
      asked: fc.option(
        fc.record(
          { excluded: fc.boolean(), from: fc.nat(4), to: fc.integer({ min: 6, max: 10 }) },
          { requiredKeys: [] },
        ),
      ),
    });
    const anyEdits = fc.array(fc.option(anyEdit, { freq: 2 }), { minLength: 12, maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(history.chain(shuffled), anyEdits, async (uploads, edits) => {
        const { member, mattress } = await server.addSleeper();
        let corrections: PlacedCorrection[] = [];
        for (const [index, upload] of uploads.entries()) {
          await mattress.upload(upload);
          const edit = edits[index];
          if (!edit) continue;
          const { sessions } = await member.read(`${ALL_SESSIONS}&epochs=none`);
          const session = sessions[edit.pick % sessions.length];
          if (!session) continue;
          const { inBedAt, outOfBedAt } = session.recorded ?? session;
          const span = { from: Date.parse(inBedAt), to: Date.parse(outOfBedAt) };
          const at = (tenths?: number) =>
            tenths ? toIso(span.from + ((span.to - span.from) * tenths) / 10) : undefined;
          const { asked, times } = edit;
          const correction = asked && { ...asked, from: at(asked.from), to: at(asked.to) };
          const path = `/sessions/${session.id}/correction`;
          await Promise.all(
            Array.from({ length: times }, () =>
              correction ? member.ok('PUT', path, correction) : member.ok('DELETE', path),
            ),
          );
          corrections = corrections.filter((placed) => !isPlacedOn(placed, span));
          if (correction) corrections.push({ span, correction });
        }
        await mattress.upload(uploads[0]);
        expect(await ledgerOf(member)).toEqual(expectedLedger(uploads, corrections));
      }),
      RUNS,
    );
  });

  it('is kept through a change of zone, unlinking and another mattress, with uploads still late', async () => {
    await fc.assert(
      fc.asyncProperty(history.chain(shuffled), fc.nat(12), async (uploads, onTime) => {
        server.clock.set('2026-11-30T00:00:00Z');
        const { member, mattress } = await server.addSleeper();
        server.clock.set(START);
        await mattress.catchUp();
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
