import { syncRequest } from '@smart-mattress/contract';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimeOfDay } from '@smart-mattress/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { volatileMemory } from '../testing/volatile';
import { alarm, Bench, heater, jan, planOf } from '../testing/bench';

const START = jan('10 21:00');

describe('the plan', () => {
  it('keeps the previous revision of a refused item, and says so until a newer one comes', () => {
    const bench = new Bench(START, { refuse: ({ level }) => (level === 3 ? 'Motor fault' : null) });
    const first = alarm('06:30', { id: 'a' });
    const plan = planOf([alarm('07:00', { id: 'a', revision: 2, level: 3 })]);
    bench.hold([first]).sync({ plan });
    expect(bench.powerCutUntil(START + 1000).sync()).toMatchObject({
      held: { version: plan.version, schedules: [first] },
      refused: [{ id: 'a', revision: 2, reason: 'Motor fault' }],
    });
    expect(bench.runTo(jan('11 08:00')).when('rang')).toEqual([jan('11 06:30')]);
    expect(bench.hold([alarm('07:00', { id: 'a', revision: 3 })]).sync().refused).toEqual([]);
  });

  it('of another link stops alarm, heat and motion', () => {
    const bench = new Bench(jan('11 06:29')).hold([alarm('06:30')]);
    bench.send('setHeater', { on: true }).send('setMotion', { program: 'relax' });
    bench.runTo(jan('11 06:31')).hold([], { linkId: null });
    expect(bench.state).toMatchObject({ ringing: false, heaterOn: false, motionProgram: 'none' });
  });

  it('is not set back by the answer to a dropped call', () => {
    const bench = new Bench(START);
    const dropped = bench.controller.beginSync();
    bench.hold([alarm('07:00')]);
    bench.controller.finishSync(dropped, bench.answer({ plan: planOf([alarm('06:30')]) }));
    expect(bench.sync().held?.schedules).toMatchObject([{ time: '07:00' }]);
  });
});

describe('calls', () => {
  it('carry a seq that rises across restarts and resets', () => {
    const bench = new Bench(START).hold([]);
    const [first, second] = [bench.sync().seq!, bench.powerCutUntil(START).sync().seq!];
    expect(second).toBeGreaterThan(first);
    bench.store = volatileMemory();
    bench.powerCutUntil(START + MINUTE_MS).sync();
    expect(bench.sync().seq).toBeGreaterThan(second);
  });

  it('repeat events until one succeeds, and never more than the server takes', () => {
    const bench = new Bench(START).hold([alarm('06:30'), alarm('07:00')]);
    bench.powerCutUntil(START + 300 * DAY_MS).controller.beginSync();
    expect(syncRequest.safeParse(bench.sync()).success).toBe(true);
    expect(bench.controller.hasNews()).toBe(true);
    bench.sync();
    expect(new Set(bench.events.map(({ id }) => id)).size).toBe(600);
  });

  it('are held only while there is nothing to confirm', () => {
    const bench = new Bench(jan('11 06:29')).hold([alarm('06:30')]);
    expect(bench.controller.beginSync().waitSeconds).toBe(25);
    expect(bench.controller.hasNews()).toBe(false);
    expect(bench.runTo(jan('11 06:30')).controller.hasNews()).toBe(true);
    expect(bench.controller.beginSync().waitSeconds).toBe(0);
  });
});

describe('the clock', () => {
  it.each([-START, -3 * HOUR_MS, 12 * HOUR_MS, 3 * DAY_MS])(
    'wrong by %i ms after a restart is set by the server, and the alarm rings on time',
    (clockError) => {
      const bench = new Bench(START).hold([alarm('06:30')]);
      bench.clockError = clockError;
      bench.powerCutUntil(START + MINUTE_MS).sync();
      bench.powerCutUntil(START + HOUR_MS).runTo(jan('11 12:00'));
      expect(bench.when('rang')).toEqual([jan('11 06:30')]);
    },
  );

  it('set back past an alarm does not ring it again', () => {
    const bench = new Bench(jan('11 06:00')).hold([alarm('06:30')]);
    bench.clockError = 3 * MINUTE_MS;
    bench.runTo(jan('11 06:28')).sync();
    expect(bench.runTo(jan('11 12:00')).when('rang')).toEqual([jan('11 06:27')]);
  });

  it('set back by hours stops an alarm that it began, and rings it at the true time', () => {
    const bench = new Bench(START).hold([alarm('06:30')]);
    bench.clockError = 8 * HOUR_MS;
    bench.runTo(jan('10 22:31')).sync();
    expect(bench.state.ringing).toBe(false);
    expect(bench.runTo(jan('11 12:00')).when('rang')).toEqual([jan('10 22:30'), jan('11 06:30')]);
  });

  it('set back by hours leaves the heater off until the true time', () => {
    const bench = new Bench(jan('10 12:00')).hold([heater('22:30')]);
    bench.clockError = 8 * HOUR_MS;
    bench.runTo(jan('10 14:10')).sync();
    expect(bench.state.heaterOn).toBe(false);
    expect(bench.runTo(jan('10 22:10')).state.heaterOn).toBe(true);
    expect(bench.runTo(jan('10 22:30')).state.heaterOn).toBe(false);
  });
});

describe('whatever the restarts, lost answers and new plan versions', () => {
  const minutes = fc.uniqueArray(fc.integer({ min: 35, max: 180 }), { minLength: 1, maxLength: 8 });
  const steps = fc.array(
    fc.record({
      kind: fc.constantFrom('run', 'cut', 'sync', 'lose', 'edit', 'stop'),
      seconds: fc.oneof(fc.nat(90), fc.nat(1800)),
    }),
    { minLength: 10, maxLength: 60 },
  );

  it('each occurrence starts once, on time, or is missed for want of power', () => {
    fc.assert(
      fc.property(minutes, steps, (offsets, script) => {
        const schedules = offsets.map((offset, index) =>
          (index % 2 ? heater : alarm)(toTimeOfDay(21 * 60 + offset)),
        );
        const bench = new Bench(START).hold(schedules);
        const cuts: [number, number][] = [];
        for (const [index, { kind, seconds }] of script.entries()) {
          const until = bench.time + seconds * 1000;
          if (kind === 'cut') {
            cuts.push([bench.time, until]);
            bench.powerCutUntil(until);
          } else bench.runTo(until);
          if (kind === 'sync') bench.sync();
          if (kind === 'lose') bench.controller.beginSync();
          if (kind === 'stop') bench.send('stop');
          if (kind === 'edit') {
            bench.hold(
              schedules.map((s) => ({ ...s, revision: index + 2, level: (index % 3) + 1 })),
            );
          }
        }
        bench.runTo(START + 20 * HOUR_MS).sync();

        for (const [index, { id, type }] of schedules.entries()) {
          const due = START + (offsets[index]! - (type === 'heater' ? 30 : 0)) * MINUTE_MS;
          const powerAt = cuts.find(([from, to]) => from < due && due <= to)?.[1] ?? due;
          const started = type === 'alarm' ? 'rang' : 'warmed';
          const kind = powerAt - due > MINUTE_MS ? 'missed' : started;
          const told = bench.told.filter((a) => 'scheduleId' in a && a.scheduleId === id);
          expect(told).toMatchObject([{ kind, when: powerAt }]);
          expect(bench.events.filter((event) => event.scheduleId === id)).toMatchObject([{ kind }]);
        }
      }),
      { numRuns: 300 },
    );
  });
});
