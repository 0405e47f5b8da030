import { toIso } from '@smart-mattress/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { alarm, Bench, jan } from '../testing/bench';

const START = jan('10 23:00');
const HEAT_ON = { kind: 'setHeater', payload: { on: true, level: 3 } } as const;

describe('commands', () => {
  it('run at once, and the ack travels with the new state', () => {
    const bench = new Bench(START).hold([]).send('setMotion', { program: 'relax', intensity: 3 });
    expect(bench.controller.hasNews()).toBe(true);
    expect(bench.sync()).toMatchObject({
      state: { motionProgram: 'relax', intensity: 3, motionEndsAt: toIso(jan('10 23:30')) },
      acks: [{ status: 'acked' }],
    });
    expect(bench.controller.hasNews()).toBe(false);
  });

  it('end by themselves with no cloud: motion after 30 minutes, heat after 2 hours', () => {
    const bench = new Bench(START).hold([]);
    bench.send('setHeater', { on: true }).send('setMotion', { program: 'onset' });
    bench.runTo(jan('11 03:00'));
    expect(bench.when('state')).toEqual([START, START, jan('10 23:30'), jan('11 01:00')]);
    expect(bench.state).toMatchObject({ heaterOn: false, motionProgram: 'none' });
  });

  it('keep the heater level through off and on', () => {
    const bench = new Bench(START).hold([]).send('setHeater', HEAT_ON.payload);
    bench.send('setHeater', { on: false, level: 1 }).send('setHeater', { on: true });
    expect(bench.state).toMatchObject({ heaterOn: true, heaterLevel: 3 });
  });

  it('try a strength for 5 seconds, which is no alarm', () => {
    const bench = new Bench(START).hold([]).send('tryStrength', { level: 3 });
    expect(bench.state).toMatchObject({ trialStrength: 3, ringing: false });
    expect(bench.runTo(START + 5000).state.trialStrength).toBe(0);
    expect(bench.events).toEqual([]);
  });

  it.each([-400_000, 400_000])('keep their 10 seconds from a server that is %i ms off', (error) => {
    const bench = new Bench(START, { ack: 9000 }).hold([]);
    bench.serverError = error;
    bench.send('setHeater', { on: true }).controller.behaviour.ack = 10_000;
    bench.send('setMotion', { program: 'relax' }).runTo(START + 60_000);
    expect(bench.state).toMatchObject({ heaterOn: true, motionProgram: 'none' });
  });

  it('run once, also when delivered again after a restart', () => {
    const bench = new Bench(START).hold([]);
    const command = bench.command(HEAT_ON);
    bench.sync({ commands: [command] });
    bench.send('setHeater', { on: false }).powerCutUntil(START + 2000);
    bench.sync({ commands: [command] });
    expect(bench.state.heaterOn).toBe(false);
    expect(bench.sync().acks).toEqual([{ id: command.id, status: 'acked' }]);
  });

  it('wait out the ack delay', () => {
    const bench = new Bench(START, { ack: 3000 }).hold([]).send('setHeater', { on: true });
    expect(bench.sync()).toMatchObject({ acks: [{ status: 'received' }] });
    expect(bench.runTo(START + 5000).sync()).toMatchObject({ acks: [{ status: 'acked' }] });
    expect(bench.when('state')).toEqual([START + 3000]);
  });

  it.each(['never', 10_000] as const)('do not run when the ack is %s', (ack) => {
    const bench = new Bench(START, { ack }).hold([]).send('setHeater', { on: true });
    expect(bench.runTo(START + 60_000).sync()).toMatchObject({
      state: { heaterOn: false },
      acks: [{ status: 'received' }],
    });
  });

  it('do not run when their answer arrives after they expired', () => {
    const bench = new Bench(START).hold([]);
    const call = bench.controller.beginSync();
    const answer = bench.answer({ commands: [bench.command(HEAT_ON)] });
    bench.runTo(START + 12_000).controller.finishSync(call, answer);
    expect(bench.state.heaterOn).toBe(false);
    expect(bench.controller.now()).toBe(bench.time);
  });

  it('stop supersedes a pending setMotion', () => {
    const bench = new Bench(START, { ack: 2000 }).hold([]).send('setMotion', { program: 'relax' });
    bench.runTo(START + 1000).send('stop');
    expect(bench.runTo(START + 5000).when('state')).toEqual([]);
    expect(bench.sync().acks.map(({ status }) => status)).toEqual(['failed', 'acked']);
  });

  it('stop silences an alarm only if sent once it had begun, however late it runs', () => {
    const due = jan('11 06:30');
    const sentAfter = fc.integer({ min: -12_000, max: 12_000 });
    const payloads = fc.constantFrom({}, { snoozeMin: 9 });
    fc.assert(
      fc.property(sentAfter, fc.nat(9999), payloads, (ms, ack, payload) => {
        const bench = new Bench(START, { ack }).hold([alarm('06:30')]);
        bench.runTo(due + ms).send('stop', payload);
        expect(bench.runTo(due + 30_000).state.ringing).toBe(ms < 0);
      }),
    );
  });
});
