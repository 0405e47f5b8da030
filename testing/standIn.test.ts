import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { nightFromTotals, standardNight } from './nights';
import { startStandIn, type StandIn } from './standIn';

const ALARM = { type: 'alarm', time: '06:30', days: [1, 2, 3, 4, 5], level: 2, enabled: true };
const HEAT_ON = { kind: 'setHeater', payload: { on: true, level: 3 } };
const PATIENTLY = { timeout: 20_000 };

let standIn: StandIn;
let token: string;
let serial: string;
const get = async (path: string) => (await standIn.call(token, 'GET', path)).body;
const post = async (path: string, body: object) =>
  (await standIn.call(token, 'POST', path, body)).body;
const schedules = async () => (await get('/schedules')).schedules;

beforeEach(async () => {
  standIn = await startStandIn();
  ({ token, serial } = await standIn.addSleeper());
});
afterEach(() => standIn.close());

it('syncs a saved alarm through the long poll, and rings it as the clock passes', async () => {
  const { id } = await post('/schedules', ALARM);
  await expect.poll(schedules, PATIENTLY).toMatchObject([{ syncState: 'synced' }]);
  await standIn.setNow('2027-01-13T06:29:59+09:00');
  await expect.poll(() => get('/device'), PATIENTLY).toMatchObject({ ringing: true });
  expect((await standIn.mattress(serial)).log).toMatchObject([
    { kind: 'rang', scheduleId: id, at: '2027-01-11T21:30:00.000Z' },
    { kind: 'rang', scheduleId: id, at: '2027-01-12T21:30:00.000Z' },
  ]);
});

it('misses an alarm in a power cut', async () => {
  await post('/schedules', ALARM);
  await standIn.setNow('2027-01-12T09:00:00+09:00', { powerCut: true });
  expect((await standIn.mattress(serial)).log).toMatchObject([{ kind: 'missed' }]);
});

it('offline, still rings a deleted alarm and keeps its nights, then catches up', async () => {
  const { id } = await post('/schedules', ALARM);
  await standIn.setOnline(serial, false, { noticed: true });
  expect(await get('/device')).toMatchObject({ online: false });
  await standIn.call(token, 'DELETE', `/schedules/${id}`);
  await standIn.upload(serial, standardNight());
  await standIn.setNow('2027-01-12T07:00:00+09:00');
  expect(await standIn.mattress(serial)).toMatchObject({
    log: [{ kind: 'rang' }],
    unsentNights: 1,
  });
  expect(await get('/schedules')).toMatchObject({ schedules: [], held: [{ id }] });

  await standIn.setOnline(serial, true);
  expect(await get('/schedules')).toMatchObject({ held: [] });
  expect(await get('/points')).toMatchObject({ balance: 45, entries: [{ score: 95 }] });
});

it('shows a refused item as an error, with the reason', async () => {
  await standIn.refuse(serial, 'Motor fault', '06:30');
  await post('/schedules', ALARM);
  await post('/schedules', { ...ALARM, time: '07:00' });
  await expect
    .poll(schedules, PATIENTLY)
    .toMatchObject([{ syncState: 'error', syncError: 'Motor fault' }, { syncState: 'synced' }]);
});

it('acks after a delay', async () => {
  await standIn.setAck(serial, 300);
  const { id } = await post('/device/commands', HEAT_ON);
  await expect
    .poll(() => get(`/device/commands/${id}`), PATIENTLY)
    .toMatchObject({ status: 'acked' });
  expect(await get('/device')).toMatchObject({ heaterOn: true, heaterLevel: 3 });
});

it('never acks', async () => {
  await standIn.setAck(serial, 'never');
  const { id } = await post('/device/commands', HEAT_ON);
  await standIn.setNow('2027-01-11T09:05:00+09:00');
  expect(await get(`/device/commands/${id}`)).toMatchObject({ status: 'timeout' });
  expect(await get('/device')).toMatchObject({ heaterOn: false });
});

it('empties the plan and shows a pairing code after an unlink', async () => {
  await post('/schedules', ALARM);
  await standIn.call(token, 'DELETE', '/device');
  expect(await standIn.mattress(serial)).toMatchObject({
    plan: { schedules: [] },
    pairingCode: expect.stringMatching(/^\d{6}$/),
  });
});

it('keeps nights until the first link', async () => {
  const mattress = await standIn.addMattress();
  await standIn.upload(mattress.serial, standardNight());
  ({ token } = await standIn.addMember());
  await post('/devices/claim', mattress);
  await vi.waitFor(async () => expect((await get('/points')).balance).toBe(45), PATIENTLY);
});

it('sets a refused recording aside and goes on with the rest', async () => {
  await expect(standIn.upload(serial, standardNight('2027-02-01T23:00:00Z'))).rejects.toThrow(
    'future',
  );
  expect(await standIn.addNights(serial, 2)).toEqual(['2027-01-10', '2027-01-09']);
  const totals = { inBedMin: 90, asleepMin: 85, deepMin: 25, onsetMin: 5 };
  await standIn.upload(serial, nightFromTotals('2027-01-08T19:00:00+09:00', totals));
  expect((await get('/sessions?from=2027-01-08&to=2027-01-10')).sessions).toMatchObject([
    { ...totals, simulated: false },
    { nightOf: '2027-01-09', simulated: true },
    { nightOf: '2027-01-10', simulated: true },
  ]);
});

it('sends a night that was nobody’s again, once the same member has linked again', async () => {
  await standIn.call(token, 'DELETE', '/device');
  await standIn.setNow('2027-01-12T09:00:00+09:00');
  await standIn.upload(serial, { ...standardNight(), inBedAt: '2027-01-11T23:00:00+09:00' });
  const { pairingCode, unsentNights } = await standIn.mattress(serial);
  expect([unsentNights, (await get('/points')).balance]).toEqual([0, 0]);
  await post('/devices/claim', { serial, pairingCode });
  await expect.poll(() => get('/points'), PATIENTLY).toMatchObject({ balance: 45 });
});
