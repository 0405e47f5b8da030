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

  it('of another link stops alarm, heat and motion, and starts from the default levels', () => {
    const bench = new Bench(jan('11 06:29')).hold([alarm('06:30')]);
    bench
      .send('setHeater', { on: true, level: 3 })
      .send('setMotion', { program: 'relax', intensity: 4 });
    bench.runTo(jan('11 06:31')).hold([], { linkId: null });
    expect(bench.state).toMatchObject({ ringing: false, heaterOn: false, motionProgram: 'none' });
    expect(bench.state).toMatchObject({ heaterLevel: 1, intensity: 1 });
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

  it('go above a seq that the server says has overtaken them', () => {
    const bench = new Bench(START).hold([]);
    bench.sync({ overtakenBy: START + DAY_MS });
    expect(bench.controller.hasNews()).toBe(true);
    expect(bench.sync().seq).toBeGreaterThan(START + DAY_MS);
  });

  it('repeat events until one succeeds, and never more than the server takes', () => {
    const bench = new Bench(START).hold([alarm('06:30'), alarm('07:00')]);
    bench.powerCutUntil(START + 300 * DAY_MS, { isOnline: true }).controller.beginSync();
    expect(syncRequest.safeParse(bench.sync()).success).toBe(true);
    expect(bench.controller.hasNews()).toBe(true);
    expect(bench.events).toHaveLength(600);
  });

  it('are held only while there is nothing to confirm', () => {
    const bench = new Bench(jan('11 06:29')).hold([alarm('06:30')]);
    expect(bench.controller.beginSync().waitSeconds).toBe(25);
    expect(bench.controller.hasNews()).toBe(false);
    expect(bench.runTo(jan('11 06:30')).controller.hasNews()).toBe(true);
    expect(bench.controller.beginSync().waitSeconds).toBe(0);
  });
});

describe('whatever the restarts, lost answers and new plan versions', () => {
  const minutes = fc.uniqueArray(fc.integer({ min: 35, max: 180 }), { minLength: 1, maxLength: 8 });
  const steps = fc.array(
    fc.record({
      kind: fc.constantFrom('run', 'cut', 'sync', 'lose', 'edit', 'stop'),
      seconds: fc.oneof(fc.nat(90), fc.nat(3600)),
    }),
    { minLength: 10, maxLength: 20 },
  );

  it('each occurrence starts once, as soon as there is power, or is missed', () => {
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
        const { events } = bench.runTo(Math.max(bench.time, START + 4 * HOUR_MS));

        for (const [index, { id, type }] of schedules.entries()) {
          const due = START + (offsets[index]! - (type === 'heater' ? 30 : 0)) * MINUTE_MS;
          const powerAt = cuts.find(([from, to]) => from < due && due <= to)?.[1] ?? due;
          const started = type === 'alarm' ? 'rang' : 'warmed';
          const lateMin = (powerAt - due) / MINUTE_MS;
          const kind = (type === 'alarm' ? lateMin > 30 : lateMin >= 30) ? 'missed' : started;
          const told = bench.told.filter((a) => 'scheduleId' in a && a.scheduleId === id);
          expect(told).toMatchObject([{ kind, when: powerAt }]);
          expect(events.filter((event) => event.scheduleId === id)).toMatchObject([{ kind }]);
        }
      }),
      { numRuns: 60 },
    );
  });
});
