import fc from 'fast-check';
import { expect, it } from 'vitest';

import { aSession, nightsOf } from '../testing/sessions';
import { findOpportunities } from './opportunities';

const opportunitiesOf = (runs: string, start = '10T23:00') =>
  findOpportunities(nightsOf(aSession(start, runs)));

it('ranks ten minutes of each kind by the real formula', () => {
  expect(opportunitiesOf('a40 d60 l170 a40 l170')).toEqual([
    { change: 'bedWhenSleepy', minutes: 10, points: 5 },
  ]);
  expect(opportunitiesOf('d100 l150 a120 l150')).toEqual([
    { change: 'upWhenAwake', minutes: 10, points: 1 },
  ]);
});

it('says nothing of deep sleep, of a start that the sensor missed, or of a nap', () => {
  expect(opportunitiesOf('l480')).toEqual([]);
  expect(opportunitiesOf('a40 -30 d110 l300')).toEqual([]);
  expect(opportunitiesOf('a40 d20 l60', '10T14:00')).toEqual([]);
});

it('never promises more than a night lacks', () => {
  const minutes = fc.nat(300);
  fc.assert(
    fc.property(minutes, minutes, minutes, fc.nat(90), (light, deep, awake, onset) => {
      const nights = nightsOf(aSession('10T23:00', `a${onset} l60 d${deep} a${awake} l${light}`));
      for (const { points } of findOpportunities(nights)) {
        expect(points).toBeLessThanOrEqual(50 - nights[0].scored!.points);
      }
    }),
  );
});
