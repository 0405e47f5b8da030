import { toIso } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { alarm, Bench, heater, jan, NEW_YORK } from '../testing/bench';

const evening = () => new Bench(jan('10 21:00'));

describe('an alarm', () => {
  it('rings once, for 5 minutes, and leaves the heater off', () => {
    const bench = evening().hold([alarm('06:30')]);
    expect(bench.runTo(jan('11 06:29:59')).state.ringing).toBe(false);
    expect(bench.runTo(jan('11 06:34:59')).state).toMatchObject({ ringing: true, heaterOn: false });
    expect(bench.runTo(jan('11 06:35')).state.ringing).toBe(false);
    expect(bench.runTo(jan('11 23:00')).when('rang')).toEqual([jan('11 06:30')]);
    expect(bench.sync().events).toMatchObject([{ kind: 'rang', at: toIso(jan('11 06:30')) }]);
    expect(bench.sync().events).toEqual([]);
  });

  it('rings while heat and motion run', () => {
    const bench = new Bench(jan('11 06:20')).hold([alarm('06:30')]);
    bench.send('setHeater', { on: true }).send('setMotion', { program: 'relax' });
    expect(bench.runTo(jan('11 06:30')).state).toMatchObject({
      ringing: true,
      heaterOn: true,
      motionProgram: 'relax',
    });
  });

  it('is reported missed, once, after a power cut from 06:00 to 09:00', () => {
    const bench = evening().hold([alarm('06:30')]);
    bench.runTo(jan('11 06:00')).powerCutUntil(jan('11 09:00')).powerCutUntil(jan('11 09:01'));
    expect(bench.when('rang')).toEqual([]);
    expect(bench.sync().events).toMatchObject([{ kind: 'missed', at: toIso(jan('11 06:30')) }]);
  });

  it.each([
    ['11 06:31:00', 'rang'],
    ['11 06:31:01', 'missed'],
  ])('with power back at %s is %s', (time, kind) => {
    const bench = evening().hold([alarm('06:30')]);
    expect(bench.powerCutUntil(jan(time)).sync().events).toMatchObject([{ kind }]);
  });

  it('resumes after a restart unless it was stopped, and is reported once', () => {
    const bench = evening().hold([alarm('06:30')]);
    bench.runTo(jan('11 06:30:10')).powerCutUntil(jan('11 06:30:20'));
    expect(bench.state.ringing).toBe(true);
    bench.send('stop').powerCutUntil(jan('11 06:30:40')).sync();
    expect(bench.state.ringing).toBe(false);
    expect(bench.events).toMatchObject([{ kind: 'rang' }]);
  });

  it('is not missed when it was already past on arrival', () => {
    const bench = new Bench(jan('11 05:00')).hold([]).powerCutUntil(jan('11 07:00'));
    bench.hold([alarm('06:30')]).powerCutUntil(jan('11 07:10'));
    expect(bench.sync().events).toEqual([]);
  });

  it('does not ring again for a new level, but does for a new time', () => {
    const bench = evening().hold([alarm('06:30', { id: 'a' })]);
    bench.runTo(jan('11 06:30:05')).send('stop');
    bench.hold([alarm('06:30', { id: 'a', revision: 2, level: 3 })]);
    expect(bench.state.ringing).toBe(false);
    bench.hold([alarm('07:00', { id: 'a', revision: 3 })]).runTo(jan('11 12:00'));
    expect(bench.when('rang')).toEqual([jan('11 06:30'), jan('11 07:00')]);
  });

  it('rings although it had begun to warm as a heater timer for the same time', () => {
    const bench = evening().hold([alarm('06:30', { id: 'a', type: 'heater' })]);
    bench.runTo(jan('11 06:10')).hold([alarm('06:30', { id: 'a', revision: 2 })]);
    expect(bench.runTo(jan('11 12:00')).when('rang')).toEqual([jan('11 06:30')]);
  });

  it('keeps to its skips and its one date', () => {
    const schedules = [
      alarm('06:30', { days: [1, 2, 3, 4, 5], skipHolidays: true, skipDates: ['2027-01-13'] }),
      alarm('08:00', { days: [], onceOn: '2027-01-09' }),
    ];
    const away = { from: '2027-01-14', to: '2027-01-17' };
    const bench = new Bench(jan('08 07:00')).hold(schedules, { holidays: ['2027-01-11'], away });
    expect(bench.runTo(jan('18 12:00')).when('rang')).toEqual(
      ['09 08:00', '12 06:30', '14 06:30', '18 06:30'].map(jan),
    );
  });
});

describe('a snooze', () => {
  const snoozed = () =>
    evening()
      .hold([alarm('06:30')])
      .runTo(jan('11 06:31'))
      .send('stop', { snoozeMin: 9 });

  it('survives a restart and rings again as the same occurrence', () => {
    const bench = snoozed().powerCutUntil(jan('11 06:38'));
    expect(bench.state).toMatchObject({ ringing: false, snoozedUntil: toIso(jan('11 06:40')) });
    expect(bench.runTo(jan('11 06:40')).state).toMatchObject({ ringing: true, snoozedUntil: null });
    expect(bench.runTo(jan('11 06:45')).state.ringing).toBe(false);
    bench.sync();
    expect(bench.events).toHaveLength(1);
  });

  it('is cancelled by stop', () => {
    const bench = snoozed().send('stop').runTo(jan('11 06:41'));
    expect(bench.state).toMatchObject({ ringing: false, snoozedUntil: null });
  });
});

describe('a stop that takes 3 seconds to run', () => {
  const slow = (...times: string[]) =>
    new Bench(jan('11 06:00'), { ack: 3000 }).hold(times.map((time) => alarm(time)));

  it('ends the motion, and leaves an alarm that began meanwhile ringing', () => {
    const bench = slow('06:30').runTo(jan('11 06:20')).send('setMotion', { program: 'relax' });
    bench.runTo(jan('11 06:29:59')).send('stop').runTo(jan('11 06:30:10'));
    expect(bench.state).toMatchObject({ ringing: true, motionProgram: 'none' });
  });

  it('snoozes the alarm that was ringing, and not the next one', () => {
    const bench = slow('06:30', '06:31').runTo(jan('11 06:30:59'));
    bench.send('stop', { snoozeMin: 9 }).runTo(jan('11 06:31:10'));
    expect(bench.state).toMatchObject({ ringing: true, snoozedUntil: toIso(jan('11 06:40:02')) });
  });

  it('cancels a snooze that ran out meanwhile', () => {
    const bench = slow('06:30').runTo(jan('11 06:30:57')).send('stop', { snoozeMin: 9 });
    bench.runTo(jan('11 06:39:59')).send('stop');
    expect(bench.runTo(jan('11 06:40:01')).state.ringing).toBe(true);
    expect(bench.runTo(jan('11 06:40:02')).state.ringing).toBe(false);
  });

  it('ends an alarm that a fast clock began early, ringing or snoozed', () => {
    for (const stops of [[{}], [{ snoozeMin: 9 }, {}]]) {
      const bench = slow('06:30');
      bench.clockError = 120_000;
      expect(bench.runTo(jan('11 06:28:10')).sync().state.ringing).toBe(true);
      for (const payload of stops) bench.send('stop', payload).runTo(bench.time + 5000);
      expect(bench.state).toMatchObject({ ringing: false, snoozedUntil: null });
    }
  });

  it('ends whatever rings when it does not say when it was sent', () => {
    const bench = slow('06:30').runTo(jan('11 06:29:59'));
    const command = { ...bench.command({ kind: 'stop', payload: {} }), sentAt: undefined };
    bench.sync({ commands: [command] });
    expect(bench.runTo(jan('11 06:30:10')).state.ringing).toBe(false);
  });
});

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
    bench.sync();
    expect(bench.events).toMatchObject([{ kind: 'warmed', at: toIso(jan('10 22:30')) }]);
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
});

describe('in New York', () => {
  function runDay(date: string, schedules: Parameters<Bench['hold']>[0]) {
    const bench = new Bench(Date.parse(`${date}T03:00Z`));
    bench.hold(schedules, { timeZone: 'America/New_York', utcOffsets: NEW_YORK });
    bench.runTo(Date.parse(`${date}T20:00Z`));
    return (kind: 'rang' | 'state') => bench.when(kind).map((when) => toIso(when).slice(11, 16));
  }

  it('a repeated time rings the first time only', () => {
    const times = runDay('2027-11-07', [alarm('06:30'), alarm('01:30')]);
    expect(times('rang')).toEqual(['05:30', '11:30']);
  });

  it('a skipped time rings at the end of the gap', () => {
    const times = runDay('2027-03-14', [alarm('06:30'), alarm('02:30')]);
    expect(times('rang')).toEqual(['07:00', '10:30']);
  });

  it('a heater runs 30 real minutes', () => {
    expect(runDay('2027-03-14', [heater('03:40')])('state')).toEqual(['07:10', '07:40']);
    expect(runDay('2027-03-14', [heater('03:10')])('state')).toEqual(['06:40', '07:10']);
  });
});
