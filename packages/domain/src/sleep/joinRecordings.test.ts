import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE_MS } from '../time';
import { joinRecordings } from './joinRecordings';
import { MAX_EPOCHS } from './recording';

const recording = (startMin: number, minutes: number, code = 'l') => ({
  inBedAt: startMin * MINUTE_MS,
  stages: code.repeat(minutes * 2),
  movement: Array<number>(minutes * 2).fill(1),
});
const spans = (...recordings: ReturnType<typeof recording>[]) =>
  joinRecordings(recordings).map(({ inBedAt, stages }) => [inBedAt / MINUTE_MS, stages.length / 2]);

test('recordings up to an hour apart join, the gap counted as awake', () => {
  const [night] = joinRecordings([recording(0, 180), recording(190, 290)]);
  expect(night!.stages).toBe('l'.repeat(360) + 'a'.repeat(20) + 'l'.repeat(580));
  expect(spans(recording(0, 60), recording(120, 60))).toEqual([[0, 180]]);
  expect(spans(recording(0, 60), recording(121, 60))).toHaveLength(2);
});

test('the longest of one start counts, and the earlier start stands in an overlap', () => {
  expect(spans(recording(0, 90), recording(0, 60, 'd'))).toEqual([[0, 90]]);
  const [night] = joinRecordings([recording(1, 2, 'd'), recording(0, 2)]);
  expect(night!.stages).toBe('lllldd');
});

test('a recording with no sleep joins only between two that have some', () => {
  const reading = (startMin: number) => recording(startMin, 30, 'a');
  expect(spans(reading(0), recording(40, 60), reading(110))).toHaveLength(3);
  expect(spans(recording(0, 60), reading(110), recording(190, 60))).toEqual([[0, 250]]);
  expect(spans(recording(0, 120), reading(30))).toEqual([[0, 120]]);
});

test('order and repeats do not matter, and no session passes 24 hours', () => {
  const anyRecording = fc
    .tuple(fc.nat(60), fc.integer({ min: 1, max: 700 }), fc.constantFrom('a', 'l', 'd'))
    .map(([slot, minutes, code]) => recording(slot * 45, minutes, code));
  fc.assert(
    fc.property(fc.array(anyRecording), (recordings) => {
      const sessions = joinRecordings(recordings);
      expect(joinRecordings([...recordings].reverse().concat(recordings))).toEqual(sessions);
      for (const { stages, movement } of sessions) {
        expect(stages.length).toBeLessThanOrEqual(MAX_EPOCHS);
        expect(movement).toHaveLength(stages.length);
      }
    }),
  );
});
