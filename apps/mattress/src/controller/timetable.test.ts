import { toIso } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { alarm, Bench, heater, jan, NEW_YORK } from '../testing/bench';

const evening = () => new Bench(jan('10 21:00'));

describe('an alarm', () => {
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
    expect(bench.events).toMatchObject([{ kind: 'missed', at: toIso(jan('11 06:30')) }]);
  });

  it.each([
    ['11 07:00:00', 'rang'],
    ['11 07:00:01', 'missed'],
  ])('with power back at %s is %s', (time, kind) => {
    const bench = evening().hold([alarm('06:30')]);
    expect(bench.powerCutUntil(jan(time)).events).toMatchObject([{ kind, cause: 'power' }]);
  });

  it('resumes after a restart unless it was stopped, and is reported once', () => {
    const bench = evening().hold([alarm('06:30')]);
    bench.runTo(jan('11 06:30:10')).powerCutUntil(jan('11 06:30:20'));
    expect(bench.state.ringing).toBe(true);
    bench.send('stop').powerCutUntil(jan('11 06:30:40'));
    expect(bench.state.ringing).toBe(false);
    expect(bench.events).toMatchObject([{ kind: 'rang' }]);
  });

  it('is not missed when it was already past on arrival', () => {
    const bench = new Bench(jan('11 05:00')).hold([]).powerCutUntil(jan('11 07:00'));
    bench.hold([alarm('06:30')]).powerCutUntil(jan('11 07:10'));
    expect(bench.events).toEqual([]);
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
