import fc from 'fast-check';
import { expect, test } from 'vitest';

import { TOKYO } from '../testing/fixtures';
import { aRecording, stagesOf, tokyo } from '../testing/sessions';
import { toWallTime } from '../time';
import { joinRecordings } from './joinRecordings';
import { EPOCH_MS, MAX_EPOCHS, outOfBedAt, sliceRecording } from './recording';

const join = (parts: string) =>
  joinRecordings(
    parts.split(', ').map((part) => aRecording(...(part.split(/ (.*)/) as [string, string]))),
    TOKYO,
  );
const spans = (parts: string) =>
  join(parts)
    .map(({ inBedAt, stages }) => `${toWallTime(TOKYO, inBedAt).time} ${stages.length / 2}`)
    .join(', ');

test.each([
  ['sleeps an hour apart join', '10T08:00 l60, 10T10:00 l60', '08:00 180'],
  ['a minute more parts them', '10T08:00 l60, 10T10:01 l60', '08:00 60, 10:01 60'],
  ['in the small hours three hours join', '10T23:00 l60, 11T03:00 l60', '23:00 300'],
  ['and no more', '10T23:00 l60, 11T03:01 l60', '23:00 60, 03:01 60'],
  ['a gap centred on midnight joins', '10T22:00 l60, 11T01:00 l60', '22:00 240'],
  ['one centred before it does not', '10T21:59 l60, 11T00:59 l60', '21:59 60, 00:59 60'],
  ['nor one centred after 05:00', '11T03:01 l60, 11T06:01 l60', '03:01 60, 06:01 60'],
  ['a day sleep broken for 70 minutes is one', '10T09:30 l140, 10T13:00 l130', '09:30 340'],
  ['from 3 hours of sleep', '10T12:00 l90, 10T15:00 l90', '12:00 270'],
  ['with less, they are two naps', '10T12:00 a1 l89, 10T15:00 l90', '12:00 90, 15:00 90'],
  ['as with a gap of over half the sleep', '10T12:00 l90, 10T15:01 l90', '12:00 90, 15:01 90'],
  ['a nap stays apart from a day sleep', '10T09:00 l180, 10T13:10 l90', '09:00 180, 13:10 90'],
  [
    'and from the first piece of a night',
    '10T19:00 l120, 10T22:10 l120, 11T02:00 l240',
    '19:00 120, 22:10 470',
  ],
  ['reading that runs into sleep is part of it', '10T22:00 a59.5, 10T23:00 l60', '22:00 120'],
  ['a minute out of bed ends the reading', '10T22:00 a59, 10T23:00 l60', '23:00 60'],
  ['a sit lengthens neither end', '10T22:20 a0.5, 10T23:00 l480, 11T07:20 a0.5', '23:00 480'],
  ['nor does one light epoch', '10T23:00 l480, 11T07:50 l0.5', '23:00 480'],
  ['unless it is within 5 minutes', '10T23:00 l480, 11T07:02 a1, 11T07:05 l1', '23:00 486'],
  ['dozes 5 minutes apart add up to sleep', '10T14:00 l3, 10T14:08 l2', '14:00 10'],
  ['under 5 minutes of sleep is no session', '10T14:00 a20 l4.5', ''],
  ['sits 15 minutes apart make one of an hour', '10T20:00 a25, 10T20:40 a20', '20:00 60'],
  ['but not 16 minutes apart', '10T20:00 a25, 10T20:41 a20', ''],
  ['nor across a sleep', '10T20:00 a40, 10T20:42 l5, 10T20:49 a40', '20:42 5'],
  ['a join stops at 24 hours', '10T00:00 l1200, 10T20:30 l360', '00:00 1200, 20:30 360'],
  ['an unbroken run is cut there', '10T00:00 l1200, 10T20:00 l360', '00:00 1440, 00:00 120'],
])('%s', (_, parts, expected) => {
  expect(spans(parts)).toBe(expected);
});

test('a stay between two sleeps keeps its epochs, and the gaps count as awake', () => {
  const [night] = join('10T23:00 d60, 11T00:20 l1 -2, 11T01:00 d60');
  expect(night!.stages).toBe(stagesOf('d60 a20 l1 -2 a37 d60'));
});

test('the longest of one start counts, and the earlier start stands in an overlap', () => {
  expect(join('10T23:00 l90, 10T23:00 d60')[0]!.stages).toBe(stagesOf('l90'));
  expect(join('10T23:10 d20, 10T23:00 l20')[0]!.stages).toBe(stagesOf('l20 d10'));
});

const anyStages = fc
  .array(
    fc.tuple(
      fc.constantFrom(...'aalld-'),
      fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 900 })),
    ),
    { minLength: 1, maxLength: 3 },
  )
  .map((runs) => runs.map(([code, epochs]) => code.repeat(epochs)).join(''));

const historyWith = (gapEpochs: fc.Arbitrary<number>) =>
  fc.array(fc.tuple(anyStages, gapEpochs), { maxLength: 14, size: 'max' }).map((parts) => {
    let start = tokyo('10T20:00');
    return parts.map(([stages, gap], index) => {
      const inBedAt = start;
      start += (stages.length + gap) * EPOCH_MS;
      return { inBedAt, stages, movement: Array<number>(stages.length).fill(index) };
    });
  });
const gaps = fc.oneof(fc.constantFrom(0, 1, 2, 10, 11, 30, 31, 120, 121, 360), fc.nat(900));
const anyHistory = historyWith(fc.oneof(gaps, fc.constantFrom(-300, -7.3, 0.4, 1.6)));

test('order and repeats do not matter, and sessions never overlap or pass 24 hours', () => {
  fc.assert(
    fc.property(anyHistory, (recordings) => {
      const sessions = joinRecordings(recordings, TOKYO);
      const again = joinRecordings([...recordings].reverse().concat(recordings), TOKYO);
      expect(JSON.stringify(again)).toBe(JSON.stringify(sessions));
      for (const [index, session] of sessions.entries()) {
        expect(session.stages.length).toBeLessThanOrEqual(MAX_EPOCHS);
        expect(session.movement).toHaveLength(session.stages.length);
        expect(outOfBedAt(session)).toBeLessThanOrEqual(sessions[index + 1]?.inBedAt ?? Infinity);
      }
    }),
  );
});

test('it does not matter how recordings are cut into uploads', () => {
  fc.assert(
    fc.property(historyWith(gaps), fc.integer({ min: 7, max: 400 }), (recordings, size) => {
      const pieces = recordings.flatMap((recording) =>
        Array.from({ length: Math.ceil(recording.stages.length / size) }, (_, index) =>
          sliceRecording(recording, index * size, (index + 1) * size),
        ),
      );
      expect(JSON.stringify(joinRecordings(pieces, TOKYO))).toBe(
        JSON.stringify(joinRecordings(recordings, TOKYO)),
      );
    }),
  );
});

test('starting at any session gives that session and the same ones after it', () => {
  fc.assert(
    fc.property(anyHistory, fc.nat(), (recordings, pick) => {
      const sessions = joinRecordings(recordings, TOKYO);
      const rest = sessions.slice(pick % (sessions.length || 1));
      expect(JSON.stringify(joinRecordings(recordings, TOKYO, rest[0]?.inBedAt))).toBe(
        JSON.stringify(rest),
      );
    }),
  );
});
