import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { alarm, Bench, heater, jan } from '../testing/bench';

const holding = (time: string) => new Bench(jan(time)).hold([alarm('06:30')]);
const resetAt = (time: number) => ({ clockError: Date.parse('2000-01-01') - time });

describe('one ring, at 06:30', () => {
  it('when the server steps 4 minutes on at 06:27:45', () => {
    const bench = holding('11 06:00').runTo(jan('11 06:27:45'));
    bench.serverError = 4 * MINUTE_MS;
    bench.runOnlineTo(jan('11 06:31')).send('stop').runOnlineTo(jan('11 08:00'));
    expect(bench.switches('ringing')).toEqual(['06:30', '06:31']);
  });

  it.each([6, 120])('when the server steps %i minutes back after the stop, for good', (minutes) => {
    const bench = holding('11 06:00').runTo(jan('11 06:30:20')).send('stop');
    bench.serverError = -minutes * MINUTE_MS;
    expect(bench.runOnlineTo(jan('11 09:00')).when('rang')).toEqual([jan('11 06:30')]);
  });

  it.each([0, 1])('when one of two servers is 400 s fast, and number %i answers first', (first) => {
    const bench = holding('11 04:00').powerCutUntil(jan('11 04:01'));
    let calls = first;
    const errorOf = () => (calls++ % 2) * 400_000;
    bench.runOnlineTo(jan('11 06:31'), errorOf).send('stop').runOnlineTo(jan('11 07:00'), errorOf);
    expect(bench.switches('ringing')).toEqual(['06:30', '06:31']);
  });

  it.each([-DAY_MS, -3 * MINUTE_MS, 8 * HOUR_MS])(
    'when the hardware clock steps by %i ms, and the power is then cut with no server',
    (clockError) => {
      const bench = holding('10 21:00');
      bench.clockError = clockError;
      bench.runTo(jan('11 02:00')).powerCutUntil(jan('11 03:00'));
      expect(bench.runTo(jan('11 12:00')).when('rang')).toEqual([jan('11 06:30')]);
    },
  );

  it.each([-30 * 365 * DAY_MS, -3 * HOUR_MS, 9.5 * HOUR_MS, 3 * DAY_MS])(
    'when it boots with its clock wrong by %i ms, and the server answers',
    (clockError) => {
      const bench = holding('10 21:00');
      bench.powerCutUntil(jan('10 21:01'), { clockError, isOnline: true });
      bench.powerCutUntil(jan('10 22:00')).runTo(jan('11 12:00'));
      expect(bench.events).toMatchObject([{ startedAt: toIso(jan('11 06:30')), cause: null }]);
    },
  );
});

describe('a server that disagrees', () => {
  const errorAt = (bench: Bench, time: string) =>
    bench.runOnlineTo(jan(time)).controller.now() - bench.time;

  it.each([70_000, -70_000, 5 * HOUR_MS])('by %i ms is believed after an hour', (error) => {
    const bench = holding('10 12:00');
    bench.serverError = error;
    const call = bench.controller.beginSync();
    bench.runTo(jan('10 12:00:25')).controller.finishSync(call, bench.answer());
    expect([errorAt(bench, '10 13:00'), errorAt(bench, '10 13:02')]).toEqual([0, error]);
  });

  it('by under a minute is believed at once', () => {
    const bench = holding('10 12:00');
    bench.serverError = -50_000;
    expect(errorAt(bench, '10 12:01')).toBe(-50_000);
  });

  it('is believed at once when the hardware clock agrees, as after a computer has slept', () => {
    const bench = holding('11 02:00').send('setHeater', { on: true });
    bench.serverError = bench.clockError = 4.75 * HOUR_MS;
    bench.sync();
    expect(bench.state).toMatchObject({ heaterOn: false, alarm: { cause: 'clock' } });
  });
});

describe('a boot with no server', () => {
  it('and the clock at 2000 ends heat and motion, and counts on from the last save', () => {
    const bench = new Bench(jan('11 05:40')).hold([heater('06:00'), alarm('06:30')]);
    bench.send('setMotion', { program: 'relax' });
    bench.powerCutUntil(jan('11 05:45'), resetAt(jan('11 05:45')));
    expect(bench.state).toMatchObject({ heaterOn: false, motionProgram: 'none' });
    expect(bench.runTo(jan('11 06:36')).events).toMatchObject([
      { kind: 'warmed', ending: 'powerCut' },
      { kind: 'rang', cause: 'clock', startedAt: toIso(jan('11 06:35') - 1) },
    ]);
    expect(bench.state).toMatchObject({ ringing: true, heaterOn: false });
  });

  it('and the clock hours ahead rings again at the true time, once it has heard it', () => {
    const bench = holding('10 21:00').powerCutUntil(jan('10 22:31'), { clockError: 8 * HOUR_MS });
    bench.sync();
    expect(bench.state.ringing).toBe(false);
    expect(bench.runTo(jan('11 12:00')).when('rang')).toEqual([jan('10 22:31'), jan('11 06:30')]);
  });

  it('and the clock minutes ahead does not ring twice', () => {
    const bench = holding('11 06:00').powerCutUntil(jan('11 06:01'), { clockError: 6 * MINUTE_MS });
    bench.runTo(jan('11 06:24:30')).send('stop').runTo(jan('11 12:00'));
    expect(bench.switches('ringing')).toEqual(['06:24', '06:24']);
  });

  it('takes back a miss that the true time shows to be only late', () => {
    const bench = holding('11 06:00').powerCutUntil(jan('11 06:40'), { clockError: 3 * HOUR_MS });
    expect(bench.events).toMatchObject([{ kind: 'rang', cause: 'power' }]);
  });
});

it.each([-3 * HOUR_MS, -50_000, 50_000, 3 * HOUR_MS])(
  'heat by hand lasts two real hours although the server’s step of %i ms is believed',
  (error) => {
    const bench = holding('10 12:00').send('setHeater', { on: true });
    bench.serverError = error;
    expect(bench.runOnlineTo(jan('10 14:10')).when('state')).toContain(jan('10 14:00'));
    expect(bench.switches('heaterOn')).toEqual(['12:00', '14:00']);
  },
);
