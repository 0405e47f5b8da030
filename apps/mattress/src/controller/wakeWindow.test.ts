import { EPOCH_MS, MINUTE_MS, toIso } from '@smart-mattress/domain';
import { ringsNow } from '@smart-mattress/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { alarm, Bench, heater, jan } from '../testing/bench';

const SET = jan('11 06:30');
const GENTLE = alarm('06:30', { wakeWindowMin: 20 });
/** From 04:30, with a waking that ends at 06:26. */
const STIRS = 'l'.repeat(231) + 'a' + 'l'.repeat(100);

it('rings when the sleeper stirs, ends the warm-up, and not again at the set time', () => {
  const bench = new Bench(jan('11 04:30')).hold([GENTLE, heater('06:30')]).sleep(STIRS);
  expect(bench.runTo(jan('11 06:26')).state).toMatchObject({ ringing: true, heaterOn: false });
  bench.send('stop').powerCutUntil(jan('11 06:28')).runTo(jan('11 08:00'));
  expect(bench.switches('heaterOn')).toEqual(['06:00', '06:26']);
  expect(bench.events).toMatchObject([
    { kind: 'warmed', ending: 'earlyAlarm' },
    { kind: 'rang', at: toIso(SET), startedAt: toIso(jan('11 06:26')), cause: 'stirring' },
  ]);
});

function rangEarlyThenGot(schedules: ReturnType<typeof alarm>[]) {
  const bench = new Bench(jan('11 04:30')).hold([GENTLE, heater('06:30')]).sleep(STIRS);
  return bench.runTo(jan('11 06:27')).send('stop').hold([]).hold(schedules).runTo(jan('11 08:00'));
}

it('neither rings nor warms again after a delete that was undone', () => {
  const bench = rangEarlyThenGot([{ ...GENTLE, id: 'undone' }, heater('06:30', { id: 'too' })]);
  expect(bench.when('rang')).toEqual([jan('11 06:26')]);
  expect(bench.switches('heaterOn')).toEqual(['06:00', '06:26']);
});

it('rings a new alarm for that time which allows no early ring', () => {
  const bench = rangEarlyThenGot([alarm('06:30', { id: 'new' })]);
  expect(bench.when('rang')).toEqual([jan('11 06:26'), SET]);
});

it('rings for a stir straight after lying down, as the demo’s keys give it', () => {
  const bench = new Bench(jan('11 06:25')).hold([GENTLE]);
  for (const move of ['lieDown', 'lieDown', 'stir'] as const) {
    bench.sensor[move]();
    bench.runTo(bench.time + 1000);
  }
  expect(bench.state.ringing).toBe(true);
  bench.sensor.getUp();
  expect(bench.runTo(bench.time + EPOCH_MS).events).toMatchObject([{ ending: 'gotUp' }]);
});

it('leaves alone somebody who sets it for a nap and is still awake', () => {
  const bench = new Bench(jan('11 04:30')).hold([]).sleep('l'.repeat(200) + 'a'.repeat(100));
  bench.runTo(jan('11 06:12')).hold([GENTLE]);
  expect(bench.runTo(jan('11 08:00')).when('rang')).toEqual([SET]);
});

it('keeps a second alarm for its time while the sleeper lies awake after the first', () => {
  const bench = new Bench(jan('11 04:30')).hold([alarm('06:15'), GENTLE]);
  bench
    .sleep('l'.repeat(210) + 'a'.repeat(100))
    .runTo(jan('11 06:16'))
    .send('stop');
  expect(bench.runTo(jan('11 08:00')).when('rang')).toEqual([jan('11 06:15'), SET]);
});

it('rings once, at the first epoch of its window that the rule picks, or else at its time', () => {
  const lastHour = fc.string({
    unit: fc.constantFrom(...'llllllllllllllllllllad-'),
    minLength: 80,
    maxLength: 80,
  });
  fc.assert(
    fc.property(fc.constantFrom(0, 10, 20, 30), lastHour, (wakeWindowMin, ending) => {
      const stages = 'l'.repeat(40) + ending;
      const bench = new Bench(jan('11 05:30')).hold([{ ...GENTLE, wakeWindowMin }]).sleep(stages);
      const picked = Array.from({ length: wakeWindowMin * 2 }, (_, index) => index + 1).findLast(
        (left) => stages.at(-left - 1) !== '-' && ringsNow(stages.slice(0, -left), left),
      );
      const rings = bench.runTo(SET + 2 * MINUTE_MS).when('rang');
      expect(rings).toEqual([SET - (picked ?? 0) * EPOCH_MS]);
    }),
    { numRuns: 30 },
  );
});
