// The phone's outbox against the real server, one request at a time.
import { randomUUID } from 'node:crypto';

import { BLANK_SCHEDULE } from '@smart-mattress/domain';
import { QueryClient } from '@tanstack/react-query';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { ApiError } from '@/api/ApiError';
import { createClient } from '@/api/client';
import { loadOutbox } from '@/storage/outbox';
import { sendNextEdit } from '@/store/sendEdits';

import { DEFAULT_NOW, startStandIn, type StandIn } from '../../../../../../../testing/standIn';
import { scheduleEdits, scheduleListKey } from './scheduleEdits';
import { scheduleItems } from './scheduleItems';
import { createScheduleOutbox } from './scheduleOutbox';

const alarm = (time: string, changes = {}) => ({
  ...BLANK_SCHEDULE,
  time,
  days: [1, 2, 3, 4, 5],
  level: 1,
  ...changes,
});

let standIn: StandIn;
let member: Awaited<ReturnType<StandIn['addSleeper']>>;
beforeAll(async () => void (standIn = await startStandIn()));
beforeEach(async () => void (member = await standIn.addSleeper()));
afterAll(() => standIn.close());

const elsewhere = async (method: string, path: string, body?: unknown) =>
  (await standIn.call(member.token, method, path, body)).body;
const serverTimes = async () =>
  (await elsewhere('GET', '/schedules')).schedules.map(({ time }) => time).sort();

async function newPhone() {
  const client = createClient({ baseUrl: standIn.url, token: member.token });
  const database: any = { read: async () => [], write: async () => undefined };
  const outbox = await loadOutbox(database, 'account');
  const queries = new QueryClient();
  const device = await elsewhere('GET', '/device');
  const listKey = scheduleListKey(device.linkId);
  const signedIn: any = {
    outbox,
    queries,
    client(...call: Parameters<typeof client>) {
      const carry = phone.next ?? ((send) => send());
      phone.next = null;
      return carry(() => client(...call));
    },
    answers: {
      async persistQueryByKey() {
        if (phone.isDiskFull) throw new Error('The disk is full');
      },
    },
  };
  const phone = {
    now: Date.parse(DEFAULT_NOW),
    /** What becomes of the next request; `send` makes it for real. */
    next: null as null | ((send: () => Promise<unknown>) => Promise<unknown>),
    isDiskFull: false,
    queue: () => outbox.read<any>('scheduleEdits'),
    items: () =>
      scheduleItems(queries.getQueryData<any>(listKey).schedules, phone.queue(), device.linkId),
    read: async () => queries.setQueryData(listKey, await elsewhere('GET', '/schedules')),
    sendNext: () => sendNextEdit(signedIn, scheduleEdits),
    async drain() {
      while (phone.queue().some(({ refusal }) => !refusal)) await phone.sendNext();
    },
    async loseAnswer() {
      phone.next = (send) => send().then(() => Promise.reject(new ApiError(0)));
      await expect(phone.sendNext()).rejects.toThrow();
    },
  };
  await phone.read();
  return { phone, edits: createScheduleOutbox(outbox, device, randomUUID, () => phone.now) };
}

async function phoneWithAlarm() {
  const saved = await elsewhere('POST', '/schedules', alarm('06:30'));
  return { ...(await newPhone()), saved, path: `/schedules/${saved.id}` };
}

test('own edits never conflict, nor does an editor that stayed open while they landed', async () => {
  const { phone, edits } = await newPhone();
  await edits.add(alarm('06:30'));
  const [opened] = phone.items();
  await edits.change(opened!, alarm('06:40'));
  await edits.change(phone.items()[0]!, alarm('06:50'));
  await phone.loseAnswer();
  await phone.drain();
  await edits.change(opened!, alarm('07:00'));
  await phone.drain();
  expect([phone.queue(), await serverTimes()]).toEqual([[], ['07:00']]);
});

test('a change made elsewhere while an answer was lost is not overwritten', async () => {
  const { phone, edits, saved, path } = await phoneWithAlarm();
  await edits.change(saved, alarm('06:40'));
  await edits.change(saved, alarm('06:50'));
  await phone.loseAnswer();
  await elsewhere('PUT', path, alarm('08:00', { revision: 2 }));
  await phone.drain();
  expect(await serverTimes()).toEqual(['08:00']);
  const [item] = phone.items();
  expect(item).toMatchObject({ time: '06:50', refusal: { code: 'stale_edit' } });

  await edits.change(item!.saved!, item!);
  await phone.drain();
  expect([phone.queue(), await serverTimes()]).toEqual([[], ['06:50']]);
});

test('an edit never revives what another phone deleted', async () => {
  const { phone, edits, saved, path } = await phoneWithAlarm();
  await edits.change(saved, alarm('07:00'));
  await elsewhere('DELETE', path);
  await phone.drain();
  expect(phone.items()).toMatchObject([{ saved: null, refusal: { code: 'deleted' } }]);
  await edits.discard(saved.id);
  expect([phone.items(), await serverTimes()]).toEqual([[], []]);
});

test('a refusal names the other item, stays, and holds nothing up', async () => {
  const { phone, edits, saved } = await phoneWithAlarm();
  await edits.add(alarm('06:45', { type: 'heater' }));
  await edits.add(alarm('08:00'));
  await phone.drain();
  expect(await serverTimes()).toEqual(['06:30', '08:00']);
  expect(phone.queue()).toMatchObject([
    { refusal: { code: 'heater_overlaps_alarm', otherId: saved.id } },
  ]);
});

async function correctAddThatLandsLate() {
  const { phone, edits, path } = await phoneWithAlarm();
  const id = await edits.add(alarm('06:30'));
  let lateCopy = async (): Promise<unknown> => null;
  phone.next = (send) => (lateCopy = send)();
  await phone.drain();
  await edits.change(
    phone.items().find((item) => item.id === id)!,
    alarm('07:00'),
  );
  await elsewhere('DELETE', path);
  await lateCopy();
  return { phone, id };
}

test('a late copy of a refused add does not swallow its correction', async () => {
  const { phone } = await correctAddThatLandsLate();
  await phone.drain();
  expect([phone.queue(), await serverTimes()]).toEqual([[], ['07:00']]);
});

test('that correction is a conflict if another phone has changed the late copy', async () => {
  const { phone, id } = await correctAddThatLandsLate();
  await elsewhere('PUT', `/schedules/${id}`, alarm('08:00'));
  await phone.drain();
  expect(phone.queue()).toMatchObject([
    { fields: { time: '07:00' }, refusal: { code: 'stale_edit' } },
  ]);
});

test.each([
  [401, 'unauthenticated'],
  [403, 'membership_required'],
  [429, 'too_many_attempts'],
  [503, 'unavailable'],
] as const)('a %i keeps the edit, and its place in line', async (status, code) => {
  const { phone, edits } = await newPhone();
  await edits.add(alarm('06:30'));
  await edits.add(alarm('07:00'));
  phone.next = () => Promise.reject(new ApiError(status, { code, message: '' }));
  await expect(phone.sendNext()).rejects.toThrow();
  await phone.sendNext();
  expect(await serverTimes()).toEqual(['06:30']);
});

test('an edit stays queued until the list on disk has its result', async () => {
  const { phone, edits, saved } = await phoneWithAlarm();
  await edits.change(saved, alarm('07:00'));
  phone.isDiskFull = true;
  await expect(phone.sendNext()).rejects.toThrow();
  expect(phone.items()).toMatchObject([{ time: '07:00', state: 'waiting' }]);
  phone.isDiskFull = false;
  await phone.drain();
  expect(phone.items()).toMatchObject([{ time: '07:00', revision: 2 }]);
});

test('a slow answer does not undo a newer read', async () => {
  const { phone, edits, saved, path } = await phoneWithAlarm();
  await edits.change(saved, alarm('07:00'));
  phone.next = async (send) => {
    const answer = await send();
    await elsewhere('PUT', path, alarm('08:00'));
    await phone.read();
    return answer;
  };
  await phone.drain();
  expect(phone.items()).toMatchObject([{ time: '08:00' }]);
});

test('a one-off that is sent after its time does not move to the next day', async () => {
  const { phone, edits } = await newPhone();
  phone.now = Date.parse('2027-01-10T23:00+09:00');
  await edits.add(alarm('06:30', { days: [] }));
  await phone.drain();
  expect(phone.items()).toMatchObject([{ onceOn: '2027-01-11', enabled: false }]);
});

test('an edit for an earlier link is refused, and reaches no other mattress', async () => {
  const { phone, edits } = await newPhone();
  await edits.add(alarm('06:30'));
  await elsewhere('DELETE', '/device');
  await elsewhere('POST', '/devices/claim', await standIn.addMattress());
  await phone.drain();
  expect(phone.queue()).toMatchObject([{ refusal: { code: 'no_mattress' } }]);
  expect(await serverTimes()).toEqual([]);
});
