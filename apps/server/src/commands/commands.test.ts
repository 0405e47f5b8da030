import { command } from '@smart-mattress/contract';
import { toIso } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { AT_REST, link, outcomeOf, type Caller } from '../testing/client';
import { parked } from '../testing/polls';
import { shareTestServer } from '../testing/server';

const server = shareTestServer();
const HEAT = { kind: 'setHeater', payload: { on: true, level: 2 } };
const RELAX = { kind: 'setMotion', payload: { program: 'relax', intensity: 3 } };
const TRIAL = { kind: 'tryStrength', payload: { level: 3 } };
const send = (member: Caller, body: object) => member.ok('POST', '/device/commands', body);
const trySend = async (member: Caller, body: object) =>
  outcomeOf(await member.call('POST', '/device/commands', body));
const statusOf = async (member: Caller, { id }: any) =>
  (await member.read(`/device/commands/${id}`)).status;

describe('a command', () => {
  it('wakes the controller, and its ack wakes the phone', async () => {
    const { member, mattress } = await server.addSleeper();
    const pull = await parked(() => mattress.report({}, 25));
    const sent = await send(member, HEAT);
    expect(command.parse(sent)).toMatchObject({ ...HEAT, status: 'pending', ackedAt: null });
    expect((await pull.answer).commands).toEqual([
      {
        ...HEAT,
        id: sent.id,
        sentAt: '2027-01-11T00:00:00.000Z',
        expiresAt: '2027-01-11T00:00:10.000Z',
      },
    ]);
    const poll = await parked(() => member.read(`/device/commands/${sent.id}?wait=1`));
    await mattress.report({ acks: [{ id: sent.id, status: 'acked' }] });
    expect(await poll.answer).toMatchObject({
      status: 'acked',
      ackedAt: '2027-01-11T00:00:00.000Z',
    });
  });

  it('is delivered until received, and stays pending until its outcome', async () => {
    const { member, mattress } = await server.addSleeper();
    const sent = await send(member, HEAT);
    await mattress.report();
    expect((await mattress.report()).commands).toHaveLength(1);
    expect(
      (await mattress.report({ acks: [{ id: sent.id, status: 'received' }] })).commands,
    ).toEqual([]);
    expect(await statusOf(member, sent)).toBe('pending');
    await mattress.report({ acks: [{ id: sent.id, status: 'failed' }] });
    await mattress.report({ acks: [{ id: sent.id, status: 'acked' }] });
    expect(await statusOf(member, sent)).toBe('failed');
  });

  it('is alone of its kind in flight, also in a race', async () => {
    const { member, mattress } = await server.addSleeper();
    expect((await Promise.all([trySend(member, HEAT), trySend(member, HEAT)])).sort()).toEqual([
      '200',
      '409 command_in_flight',
    ]);
    await send(member, RELAX);
    expect((await mattress.report()).commands).toMatchObject([HEAT, RELAX]);
  });

  it('times out after 10 s for good', async () => {
    const { member, mattress } = await server.addSleeper();
    const sent = await send(member, HEAT);
    server.clock.advance(9999);
    expect(await statusOf(member, sent)).toBe('pending');
    server.clock.advance(1);
    expect((await mattress.report()).commands).toEqual([]);
    await mattress.report({ acks: [{ id: sent.id, status: 'acked' }] });
    expect(await statusOf(member, sent)).toBe('timeout');
    expect(await trySend(member, HEAT)).toBe('200');
  });

  it('expires when the phone says, but never over 10 s ahead', async () => {
    const { member, mattress } = await server.addSleeper();
    const inMs = (ms: number) => toIso(server.clock.now() + ms);
    expect(await send(member, { ...HEAT, expiresAt: inMs(-1) })).toMatchObject({
      status: 'timeout',
    });
    expect((await mattress.report()).commands).toEqual([]);
    expect(await send(member, { ...HEAT, expiresAt: inMs(4000) })).toMatchObject({
      expiresAt: inMs(4000),
    });
    expect(await send(member, { ...RELAX, expiresAt: inMs(60_000) })).toMatchObject({
      expiresAt: inMs(10_000),
    });
  });

  it('to stop supersedes a pending motion', async () => {
    const { member, mattress } = await server.addSleeper();
    const motion = await send(member, RELAX);
    await send(member, { kind: 'stop' });
    expect(await statusOf(member, motion)).toBe('failed');
    expect((await mattress.report()).commands).toMatchObject([{ kind: 'stop', payload: {} }]);
  });

  it('is refused while the mattress is offline, and never queued', async () => {
    const { member, mattress } = await server.addSleeper();
    server.clock.advance(45_001);
    expect(await trySend(member, HEAT)).toBe('409 mattress_offline');
    expect((await mattress.report()).commands).toEqual([]);
  });

  it('is neither seen nor acked by anyone else, and ends with the link', async () => {
    const [{ member, mattress }, other] = [await server.addSleeper(), await server.addSleeper()];
    const sent = await send(member, HEAT);
    expect(outcomeOf(await other.member.call('GET', `/device/commands/${sent.id}`))).toBe(
      '404 not_found',
    );
    await other.mattress.report({ acks: [{ id: sent.id, status: 'acked' }] });
    expect(await statusOf(member, sent)).toBe('pending');
    await member.ok('DELETE', '/device');
    await link(await server.addMember(), mattress);
    expect((await mattress.report()).commands).toEqual([]);
  });

  it('from a lapsed member can stop an alarm and switch the heater off, and start nothing', async () => {
    const { member, mattress } = await server.addSleeper();
    await server.backOffice.ok('PUT', `/admin/members/${member.email}`, {
      membershipActive: false,
    });
    for (const body of [HEAT, RELAX, TRIAL]) {
      expect(await trySend(member, body)).toBe('403 membership_required');
    }
    const stop = await send(member, { kind: 'stop' });
    await send(member, { kind: 'setHeater', payload: { on: false } });
    expect((await mattress.report()).commands).toHaveLength(2);
    await mattress.report({ acks: [{ id: stop.id, status: 'acked' }] });
    expect(await statusOf(member, stop)).toBe('acked');
  });

  it('to try a strength goes only to firmware that knows it', async () => {
    const { member, mattress } = await server.addSleeper();
    expect(await trySend(member, TRIAL)).toBe('409 not_supported');
    const state = { ...AT_REST, trialStrength: 0 };
    await mattress.report({ state });
    await send(member, TRIAL);
    expect((await mattress.report({ state })).commands).toMatchObject([TRIAL]);
  });
});
