import { MAX_EPOCHS, toIso } from '@smart-mattress/domain';
import { expect, it } from 'vitest';

import { generateNight } from '../nights/generateNight';
import { Bench, jan } from '../testing/bench';

const BEDTIME = jan('10 23:00');
const inBed = (stages: string) => new Bench(BEDTIME).hold([], { version: 'link' }).sleep(stages);

it('a night that is played into the sensor is recorded as it was, with its link', () => {
  const { stages, movement } = generateNight(1, '2027-01-10');
  const night = { stages: `--${stages}`, movement: [0, 0, ...movement], simulated: true };
  const bench = new Bench(BEDTIME).hold([], { version: 'link' });
  bench.sensor.play(night);
  expect(bench.runTo(jan('11 10:00')).unsentRecordings).toEqual([
    { ...night, inBedAt: toIso(BEDTIME), planVersion: 'link' },
  ]);
});

it('says that the bed is occupied or empty only while it knows', () => {
  const bench = inBed('l'.repeat(20) + '-'.repeat(20) + 'l'.repeat(20));
  const times = ['23:00', '23:05', '23:12', '23:18', '23:30:30', '23:31'];
  const occupancy = times.map((time) => bench.runTo(jan(`10 ${time}`)).state.occupied);
  expect(occupancy).toEqual([null, true, true, null, true, false]);
  bench.sensor.nextReadingAt = Infinity;
  expect(bench.runTo(jan('10 23:33')).state.occupied).toBe(null);
});

it('a recording goes on through a power cut, whose epochs are missed', () => {
  const bench = inBed('llllddddllll').runTo(jan('10 23:02')).powerCutUntil(jan('10 23:04:10'));
  bench.sync();
  expect(bench.runTo(jan('10 23:30')).unsentRecordings).toMatchObject([
    { inBedAt: toIso(BEDTIME), stages: 'llll---dllll' },
  ]);
});

it('a night slept under a lost clock gets its true time from the first answer', () => {
  const bench = new Bench(jan('10 20:00')).hold([]);
  bench.powerCutUntil(BEDTIME, { clockError: Date.parse('2000-01-01') - BEDTIME }).sleep('alld');
  expect(bench.runTo(jan('11 08:00')).unsentRecordings).toEqual([]);
  bench.sync();
  expect(bench.unsentRecordings).toMatchObject([{ inBedAt: toIso(BEDTIME), stages: 'alld' }]);
});

it('a recording that a full disk would not take is stored when there is room', () => {
  const bench = inBed('alld');
  bench.isDiskFull = true;
  expect(bench.runTo(jan('10 23:10')).unsentRecordings).toEqual([]);
  bench.isDiskFull = false;
  expect(bench.runTo(jan('10 23:11')).unsentRecordings).toMatchObject([{ stages: 'alld' }]);
});

it('a recording ends at a change of owner, and at 24 hours', () => {
  const bench = inBed('l'.repeat(MAX_EPOCHS + 10)).runTo(jan('10 23:02'));
  const recordings = bench
    .hold([], { linkId: 'next', version: 'next' })
    .runTo(jan('11 23:30')).unsentRecordings;
  expect(recordings.map(({ planVersion, stages }) => [planVersion, stages.length])).toEqual([
    ['link', 4],
    ['next', MAX_EPOCHS],
    ['next', 6],
  ]);
});
