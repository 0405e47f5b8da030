import { toIso } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { alarm, Bench, heater, jan } from '../testing/bench';

const evening = () => new Bench(jan('10 21:00'));

describe('a heater timer', () => {
  it('ends on time, and the alarm rings, with the cloud down', () => {
    const bench = evening().hold([heater('22:30'), alarm('06:30')]);
    expect(bench.runTo(jan('10 22:10')).sync().state).toMatchObject({
      heaterOn: true,
      heatEndsAt: toIso(jan('10 22:30')),
    });
    expect(bench.runTo(jan('10 22:30')).state.heaterOn).toBe(false);
    expect(bench.runTo(jan('11 07:00')).when('rang')).toEqual([jan('11 06:30')]);
  });

  it('set for Monday 00:10 runs from Sunday 23:40', () => {
    const bench = evening().hold([heater('00:10', { days: [1] })]);
    expect(bench.runTo(jan('17 00:00')).when('state')).toEqual([jan('10 23:40'), jan('11 00:10')]);
  });

  it('learnt mid-run runs the remainder, follows edits, and is reported once', () => {
    const bench = new Bench(jan('10 22:20')).hold([heater('22:30')]);
    expect(bench.state).toMatchObject({ heaterOn: true, heatEndsAt: toIso(jan('10 22:30')) });
    expect(bench.hold([heater('22:30', { revision: 2, level: 3 })]).state.heaterLevel).toBe(3);
    bench.hold([heater('22:30', { revision: 3, enabled: false })]);
    expect(bench.state.heaterOn).toBe(false);
    expect(bench.hold([heater('22:30', { revision: 4 })]).state.heaterOn).toBe(true);
    expect(bench.events).toMatchObject([{ at: toIso(jan('10 22:30')), ending: null }]);
  });

  it('gives way to a higher one that overlaps it', () => {
    const bench = evening().hold([heater('22:30', { level: 3 }), heater('22:45', { level: 1 })]);
    expect(bench.runTo(jan('10 22:20')).state.heaterLevel).toBe(3);
    expect(bench.runTo(jan('10 22:30')).state).toMatchObject({ heaterOn: true, heaterLevel: 1 });
  });

  it('turned off by hand stays off for that run only, whatever else changes', () => {
    const bench = evening().hold([heater('22:30')]);
    bench.runTo(jan('10 22:05')).send('setHeater', { on: false });
    bench.hold([heater('22:30'), alarm('06:30')]).powerCutUntil(jan('10 22:10'));
    expect(bench.state.heaterOn).toBe(false);
    expect(bench.runTo(jan('11 22:05')).state.heaterOn).toBe(true);
  });

  it('keeps its end when the level is lowered in its last minute', () => {
    const bench = evening().hold([heater('22:30', { level: 3 })]);
    bench.runTo(jan('10 22:29')).send('setHeater', { on: true, level: 1 });
    expect(bench.state).toMatchObject({ heaterLevel: 1, heatEndsAt: toIso(jan('10 22:30')) });
    expect(bench.runTo(jan('11 03:00')).switches('heaterOn')).toEqual(['22:00', '22:30']);
    expect(bench.runTo(jan('11 22:10')).state.heaterLevel).toBe(3);
  });

  it('never changes the level chosen by hand', () => {
    const bench = evening().hold([heater('22:30', { level: 3 })]);
    bench.send('setHeater', { on: true, level: 1 });
    expect(bench.runTo(jan('10 22:10')).state.heaterLevel).toBe(1);
    bench.runTo(jan('11 22:10')).send('setHeater', { on: false }).send('setHeater', { on: true });
    expect(bench.state.heaterLevel).toBe(1);
  });

  it('runs what is left after a power cut from 23:39 to 23:42', () => {
    const bench = evening().hold([heater('00:10')]);
    bench.runTo(jan('10 23:39')).powerCutUntil(jan('10 23:42')).runTo(jan('11 03:00'));
    expect(bench.switches('heaterOn')).toEqual(['23:42', '00:10']);
    expect(bench.events).toMatchObject([{ cause: 'power', ending: 'finished' }]);
  });

  it('ends on time, and the alarm rings, with the disk full', () => {
    const bench = new Bench(jan('11 04:45')).hold([alarm('06:30')]).send('setHeater', { on: true });
    bench.isDiskFull = true;
    bench.runTo(jan('11 06:31')).send('stop').runTo(jan('11 08:00'));
    expect(bench.switches('ringing')).toEqual(['06:30', '06:31']);
    expect(bench.switches('heaterOn')).toEqual(['04:45', '06:45']);
    bench.isDiskFull = false;
    expect(bench.powerCutUntil(jan('11 08:01')).events).toMatchObject([{ ending: 'stopped' }]);
    expect(bench.when('disk')).toEqual([jan('11 06:30'), jan('11 08:00')]);
  });
});
