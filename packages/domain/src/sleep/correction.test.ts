import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aRecording, STANDARD, tokyo } from '../testing/sessions';
import { toIso } from '../time';
import { applyCorrection, findCorrection, findEmptyingField, type Correction } from './correction';
import { EPOCH_MS, outOfBedAt } from './recording';

const at = (time: string) => toIso(tokyo(time));
const span = (from: string, to: string) => ({ from: tokyo(from), to: tokyo(to) });
const READING_THEN_NIGHT = aRecording('10T22:00', `a60 ${STANDARD}`);

test('a trim leaves the part kept', () => {
  expect(applyCorrection(READING_THEN_NIGHT, { from: at('10T23:00') })).toEqual(
    aRecording('10T23:00'),
  );
});

test.each([
  [{ from: at('11T07:00') }, 'from'],
  [{ to: at('10T22:00') }, 'to'],
  [{ from: at('11T02:00'), to: at('11T01:00') }, 'to'],
  [{ from: at('09T00:00'), to: at('13T00:00') }, null],
])('%j is faulted for %s', (correction, field) => {
  expect(findEmptyingField(READING_THEN_NIGHT, correction)).toBe(field);
});

test('any trim keeps some whole epochs of the recording, and twice is the same as once', () => {
  const instant = fc.integer({ min: tokyo('10T20:00'), max: tokyo('11T09:00') }).map(toIso);
  fc.assert(
    fc.property(fc.record({ from: instant, to: instant }, { requiredKeys: [] }), (correction) => {
      const kept = applyCorrection(READING_THEN_NIGHT, correction);
      const start = (kept.inBedAt - READING_THEN_NIGHT.inBedAt) / EPOCH_MS;
      expect(kept.stages).not.toBe('');
      expect(READING_THEN_NIGHT.stages.startsWith(kept.stages, start)).toBe(true);
      expect(outOfBedAt(applyCorrection(kept, correction))).toBe(outOfBedAt(kept));
    }),
  );
});

test('a correction follows its session as it grows, and reaches no neighbour', () => {
  const placed = [{ span: span('11T02:00', '11T04:00'), correction: { excluded: true } }];
  expect(findCorrection(span('10T22:00', '11T07:00'), placed)).toEqual({ excluded: true });
  expect(findCorrection(span('11T03:50', '11T09:00'), placed)).toBeNull();
});

const [from, to] = [at('10T23:00'), at('11T06:00')];
test.each<[Correction, Correction, Correction]>([
  [{ from }, { to }, { from, to }],
  [{ to: at('11T00:30') }, { from: at('11T05:10') }, {}],
  [{ excluded: true }, { to }, { from: at('11T05:00'), to }],
  [{ excluded: false }, { excluded: true }, { to: at('11T01:00') }],
  [{ excluded: true }, { excluded: true }, { excluded: true }],
])('joined, %j and %j become %j', (first, second, joined) => {
  const placed = [
    { span: span('11T05:00', '11T07:00'), correction: second },
    { span: span('10T22:00', '11T01:00'), correction: first },
  ];
  expect(findCorrection(span('10T22:00', '11T07:00'), placed)).toEqual(joined);
});
