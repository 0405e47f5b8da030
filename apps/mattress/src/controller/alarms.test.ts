import { toIso } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { alarm, Bench, jan } from '../testing/bench';

const WAKE = alarm('06:30', { id: 'a', level: 1, label: 'Work' });
const atSix = () => new Bench(jan('11 06:00')).hold([WAKE]);
const minutes = (code: string, count: number) => code.repeat(count * 2);

describe('an alarm that nobody answers', () => {
  it.each([
    ['with the sleeper asleep', minutes('l', 120)],
    ['with every reading missed', minutes('-', 120)],
    ['with no sensor', null],
  ])('rings again, stronger, until 07:00 %s', (_, stages) => {
    const bench = atSix();
    if (stages) bench.sleep(stages);
    const strengths = ['30', '38', '46', '54'].map(
      (minute) => bench.runTo(jan(`11 06:${minute}`)).state.alarm?.strength,
    );
    expect(strengths).toEqual([1, 2, 3, 3]);
    expect(bench.runTo(jan('11 12:00')).switches('ringing').join(' ')).toBe(
      '06:30 06:35 06:38 06:43 06:46 06:51 06:54 06:59',
    );
    expect(bench.events).toMatchObject([
      { kind: 'rang', label: 'Work', ending: 'unanswered', endedAt: toIso(jan('11 07:00')) },
    ]);
  });

  it('rings once in a bed that is empty throughout', () => {
    const bench = atSix().sleep(minutes('l', 10)).runTo(jan('11 12:00'));
    expect(bench.switches('ringing')).toEqual(['06:30', '06:35']);
    expect(bench.events).toMatchObject([{ ending: 'emptyBed' }]);
  });

  it.each([
    [32, '06:33'],
    [36, '06:37'],
  ])('ends a minute after the sleeper gets up at 06:%i', (minute, end) => {
    const bench = atSix().sleep(minutes('l', minute)).runTo(jan('11 12:00'));
    expect(bench.switches('ringing')).toHaveLength(2);
    expect(bench.events).toMatchObject([{ ending: 'gotUp', endedAt: toIso(jan(`11 ${end}`)) }]);
  });

  it('carries on after half a minute out of bed', () => {
    const bench = atSix().sleep(minutes('l', 31)).runTo(jan('11 06:31:30'));
    expect(bench.sleep(minutes('l', 60)).runTo(jan('11 06:40')).state.ringing).toBe(true);
  });

  it('can be stopped while it rests', () => {
    const bench = atSix().runTo(jan('11 06:36')).send('stop').runTo(jan('11 12:00'));
    expect(bench.switches('ringing')).toEqual(['06:30', '06:35']);
    expect(bench.events).toMatchObject([{ ending: 'stopped', endedAt: toIso(jan('11 06:36')) }]);
  });

  it('is cut short by a power cut that outlasts it, and carries on after a shorter one', () => {
    const bench = atSix().runTo(jan('11 06:31')).powerCutUntil(jan('11 06:40'));
    expect(bench.state.ringing).toBe(true);
    bench.runTo(jan('11 06:42')).powerCutUntil(jan('11 06:59:30'));
    expect(bench.events).toMatchObject([{ ending: 'powerCut', endedAt: toIso(jan('11 06:42')) }]);
  });
});

describe('a snooze', () => {
  const snoozed = () => atSix().runTo(jan('11 06:31')).send('stop', { snoozeMin: 9 });

  it('survives a restart, and starts the 30 minutes afresh as the same occurrence', () => {
    const bench = snoozed().powerCutUntil(jan('11 06:38'));
    expect(bench.state).toMatchObject({ ringing: false, snoozedUntil: toIso(jan('11 06:40')) });
    expect(bench.runTo(jan('11 06:40')).state).toMatchObject({ ringing: true, snoozedUntil: null });
    expect(bench.runTo(jan('11 12:00')).events).toMatchObject([
      { snoozes: 1, ending: 'unanswered', endedAt: toIso(jan('11 07:10')) },
    ]);
  });

  it('that runs out in a power cut rings when the power is back', () => {
    expect(snoozed().powerCutUntil(jan('11 06:46')).state.ringing).toBe(true);
    expect(snoozed().powerCutUntil(jan('11 07:11')).events).toMatchObject([{ ending: 'powerCut' }]);
  });

  it('is cancelled by stop', () => {
    const bench = snoozed().send('stop').runTo(jan('11 06:41'));
    expect(bench.state).toMatchObject({ ringing: false, snoozedUntil: null, alarm: null });
  });

  describe.each([
    ['switched off', [{ ...WAKE, enabled: false }]],
    ['skipped', [{ ...WAKE, skipDates: ['2027-01-11'] }]],
    ['deleted', []],
  ])('of an alarm that is then %s', (_, schedules) => {
    it('ends', () => {
      const bench = snoozed().hold(schedules).runTo(jan('11 12:00'));
      expect(bench.switches('ringing')).toEqual(['06:30', '06:31']);
      expect(bench.events).toMatchObject([{ ending: 'cancelled' }]);
    });

    it('is not needed: a ring is finished, and no other follows', () => {
      const bench = atSix().runTo(jan('11 06:31')).hold(schedules).runTo(jan('11 12:00'));
      expect(bench.switches('ringing')).toEqual(['06:30', '06:35']);
    });
  });

  it.each([
    ['a new time for the mornings to come', { ...WAKE, time: '06:00' }],
    ['a delete that was undone', { ...WAKE, id: 'b' }],
  ])('outlasts %s', (_, schedule) => {
    expect(snoozed().hold([schedule]).runTo(jan('11 06:40')).state.ringing).toBe(true);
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
    expect(bench.state).toMatchObject({
      ringing: true,
      alarm: { scheduleId: 'alarm-06:31' },
      snoozedUntil: toIso(jan('11 06:40:02')),
    });
  });

  it('cancels a snooze that ran out meanwhile', () => {
    const bench = slow('06:30').runTo(jan('11 06:30:57')).send('stop', { snoozeMin: 9 });
    bench.runTo(jan('11 06:39:59')).send('stop');
    expect(bench.runTo(jan('11 06:40:01')).state.ringing).toBe(true);
    expect(bench.runTo(jan('11 06:40:02')).state.ringing).toBe(false);
  });

  it('ends whatever rings when it does not say when it was sent', () => {
    const bench = slow('06:30').runTo(jan('11 06:29:59'));
    const command = { ...bench.command({ kind: 'stop', payload: {} }), sentAt: undefined };
    bench.sync({ commands: [command] });
    expect(bench.runTo(jan('11 06:30:10')).state.ringing).toBe(false);
  });
});
