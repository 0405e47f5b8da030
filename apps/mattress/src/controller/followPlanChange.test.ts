import { toIso } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { alarm, Bench, heater, jan, planOf } from '../testing/bench';

const savedAt = (time: string, dayAndTime: string, id = 'a') =>
  alarm(time, { id, revision: 2, activeFrom: toIso(jan(dayAndTime)) });
const offlineUntil = (time: string) =>
  new Bench(jan('10 22:00')).hold([alarm('06:30', { id: 'a' })]).runTo(jan(`11 ${time}`));

describe('an alarm that was saved in time and reaches the bed late', () => {
  it.each([
    ['06:00:00', [jan('11 06:00')]],
    ['06:00:01', []],
  ])('rings for 30 minutes: arriving at %s', (time, rings) => {
    const bench = new Bench(jan(`11 ${time}`)).hold([]).hold([savedAt('05:30', '10 23:00')]);
    expect(bench.when('rang')).toEqual(rings);
  });

  it.each(['a', 'another id'])('rings however late in place of one yet to ring, as %s', (id) => {
    const bench = offlineUntil('06:10').hold([savedAt('05:30', '10 23:00', id)]);
    expect(bench.send('stop').runTo(jan('11 12:00')).events).toMatchObject([
      { at: toIso(jan('11 05:30')), startedAt: toIso(jan('11 06:10')), cause: 'lateArrival' },
    ]);
  });

  it('does not ring over 30 minutes late in an empty bed', () => {
    const bench = offlineUntil('06:00').sleep('a').runTo(jan('11 06:10'));
    expect(bench.hold([savedAt('05:30', '10 23:00')]).when('rang')).toEqual([]);
  });

  it('does not ring last evening’s run in the night because the morning’s has moved', () => {
    expect(offlineUntil('03:00').hold([savedAt('23:00', '10 22:30')]).events).toEqual([]);
  });

  it.each([
    ['06:20', 'a'],
    ['06:30', 'undone delete'],
  ])('for %s as %s does not ring after the one that it replaced', (time, id) => {
    const bench = offlineUntil('06:31').sleep('a').runTo(jan('11 06:40'));
    expect(bench.hold([savedAt(time, '10 23:00', id)]).when('rang')).toEqual([jan('11 06:30')]);
  });
});

describe('a change that was made during a power cut, with the old 06:30 still due at the boot', () => {
  const bootWith = (schedules: ReturnType<typeof alarm>[]) =>
    new Bench(jan('10 22:00'))
      .hold([alarm('06:30', { id: 'a' }), heater('07:05')])
      .powerCutUntil(jan('11 06:45'), { isOnline: true, plan: planOf(schedules) })
      .runTo(jan('11 12:00'));

  it.each([
    ['deleted', [], []],
    ['skipped', [{ ...savedAt('06:30', '10 23:00'), skipDates: ['2027-01-11'] }], []],
    ['made later', [savedAt('09:00', '10 23:00')], ['11 09:00']],
    ['made a little later', [savedAt('06:40', '10 23:00')], ['11 06:45']],
    ['made earlier', [savedAt('05:30', '10 23:00')], ['11 06:45']],
    ['replaced by an earlier one', [savedAt('05:30', '10 23:00', 'b')], ['11 06:45']],
    ['deleted and brought back', [savedAt('06:30', '10 23:00', 'b')], ['11 06:45']],
  ])('rings only what is still wanted when it was %s', (_, schedules, rings) => {
    expect(bootWith(schedules).when('rang')).toEqual(rings.map(jan));
  });

  it('ends a deleted alarm whose snooze ran out meanwhile', () => {
    const bench = offlineUntil('06:31').send('stop', { snoozeMin: 9 });
    bench.powerCutUntil(jan('11 06:45'), { isOnline: true, plan: planOf([]) });
    expect(bench.switches('ringing')).toEqual(['06:30', '06:31']);
  });

  it('does not claim that the dropped runs began', () => {
    expect(bootWith([]).events).toMatchObject([
      { type: 'alarm', kind: 'missed', cause: 'power' },
      { type: 'heater', kind: 'missed', cause: 'power' },
    ]);
  });
});

it('does not call missed an alarm that began in the very instant of the answer', () => {
  const bench = new Bench(jan('11 05:00')).hold([alarm('06:30')]);
  bench.powerCutUntil(jan('11 06:40')).hold([]);
  expect(bench.runTo(jan('11 07:00')).events).toMatchObject([
    { kind: 'rang', ending: 'cancelled' },
  ]);
});

describe('an alarm that was asked for after its time', () => {
  it('rings tomorrow, also after a delete and an undo', () => {
    const bench = new Bench(jan('11 04:58:05')).hold([savedAt('04:58', '11 04:58:05')]);
    bench.runTo(jan('11 04:58:20')).hold([savedAt('04:58', '11 04:58:20', 'b')]);
    expect(bench.runTo(jan('12 12:00')).when('rang')).toEqual([jan('12 04:58')]);
  });

  it('by ending the away range, does not ring', () => {
    const schedules = [savedAt('06:30', '01 12:00')];
    const away = { from: '2027-01-10', to: '2027-01-12' };
    const bench = new Bench(jan('11 06:00')).hold(schedules, { away }).runTo(jan('11 06:40'));
    expect(bench.hold(schedules, { settingsSavedAt: toIso(bench.time) }).events).toEqual([]);
  });
});
