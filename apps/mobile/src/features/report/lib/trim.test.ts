import { keptEpochs } from '@smart-mattress/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { dragTrim, setTrimTime, trimToCorrection } from './trim';

/** 22:02 to 07:10:30. */
const RECORDING = {
  inBedAt: Date.parse('2027-01-10T22:02Z'),
  stages: 'l'.repeat(1097),
  movement: [],
  utcOffsets: [],
};
const WHOLE = { from: 0, to: 1097 };

test('a drag moves the nearer end to a round time, and at the edge keeps everything', () => {
  const trim = dragTrim(RECORDING, dragTrim(RECORDING, WHOLE, 0.107), 0.9);
  expect(trimToCorrection(RECORDING, trim)).toEqual({
    from: '2027-01-10T23:00:00.000Z',
    to: '2027-01-11T06:15:00.000Z',
  });
  expect(dragTrim(RECORDING, dragTrim(RECORDING, trim, -0.1), 1)).toEqual(WHOLE);
});

test('after any drags a minute or more is kept, and the server keeps the same epochs', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -20, max: 1020 }), { size: 'medium' }), (touches) => {
      const trim = touches.reduce((sum, touch) => dragTrim(RECORDING, sum, touch / 1000), WHOLE);
      expect(trim.to - trim.from).toBeGreaterThanOrEqual(2);
      expect(keptEpochs(RECORDING, trimToCorrection(RECORDING, trim))).toEqual([
        trim.from,
        trim.to,
      ]);
    }),
  );
});

test.each([
  ['from', '00:02', { from: 240, to: 1000 }],
  ['from', '22:02', { from: 0, to: 1000 }],
  ['from', '22:01', null],
  ['from', '06:30', null],
  ['to', '07:10', { from: 100, to: 1097 }],
  ['to', '22:30', null],
] as const)('%s %s gives %j', (end, time, expected) => {
  expect(setTrimTime(RECORDING, { from: 100, to: 1000 }, end, time)).toEqual(expected);
});

test('of an hour that the clock showed twice, the pass nearer to the end counts', () => {
  const utcOffsets = [
    { from: '2027-01-01T00:00Z', minutes: 0 },
    { from: '2027-01-11T02:00Z', minutes: -60 },
  ];
  const turnedBack = { ...RECORDING, utcOffsets };
  expect(setTrimTime(turnedBack, WHOLE, 'from', '01:02')?.from).toBe(360);
  expect(setTrimTime(turnedBack, WHOLE, 'to', '01:02')?.to).toBe(480);
});
