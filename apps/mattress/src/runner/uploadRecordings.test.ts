import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';

import { volatileRecordings } from '../testing/volatile';
import { httpTransport, Refusal } from './transport';
import { uploadRecordings, type UploadResult } from './uploadRecordings';

async function uploadTo(answer: string) {
  const server = createServer((_, response) => response.end(answer)).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const store = volatileRecordings();
  store.add({ inBedAt: '2027-01-10T14:00:00Z', stages: 'l', movement: [0] });
  const results: UploadResult[] = [];
  const error = await uploadRecordings(
    store,
    httpTransport(url, 'secret'),
    0,
    new AbortController().signal,
    (result) => results.push(result),
  ).catch((cause) => cause);
  return { error, results, unsent: store.list('unsent').length };
}

it('keeps a night that a Wi-Fi portal answered with 200', async () => {
  expect(await uploadTo('<html>Sign in to the Wi-Fi</html>')).toEqual({
    error: new Error('HTTP 200, not from a mattress server'),
    results: [],
    unsent: 1,
  });
});

it('tries a night again that a slow server refused, and sets a faulty one aside', async () => {
  const store = volatileRecordings();
  const inBedAt = '2027-01-10T14:00:00Z';
  store.add({ inBedAt, stages: 'l', movement: [0] });
  store.add({ inBedAt, stages: 'll', movement: [0] });
  const shelves = () => (['unsent', 'refused', 'sent'] as const).map((s) => store.list(s).length);
  const uploadAll = (upload: () => Promise<any>) =>
    uploadRecordings(
      store,
      { upload, sync: upload },
      Date.parse(inBedAt),
      new AbortController().signal,
    );

  await uploadAll(() => Promise.reject(new Refusal(400, 'It ends in the future')));
  expect(shelves()).toEqual([1, 1, 0]);
  await uploadAll(async () => ({ outcome: 'stored' }));
  expect(shelves()).toEqual([0, 1, 1]);
});

it('tells of a night that the server gave to nobody', async () => {
  expect(await uploadTo('{"outcome":"ownerless"}')).toMatchObject({
    results: [{ refusal: null, isOwnerless: true }],
    unsent: 0,
  });
});

it('sends every night again when a receipt shows that the server has lost some', async () => {
  const store = volatileRecordings();
  async function sleepAndUpload(day: number, uploadCount: number) {
    store.add({ inBedAt: `2027-01-1${day}T14:00:00Z`, stages: 'l', movement: [0] });
    const upload = async (): Promise<any> => ({ outcome: 'stored', uploadCount });
    await uploadRecordings(store, { upload, sync: upload }, 0, new AbortController().signal);
    return store.list('unsent').length;
  }
  expect([
    await sleepAndUpload(0, 1),
    await sleepAndUpload(1, 2),
    await sleepAndUpload(2, 2),
  ]).toEqual([0, 0, 2]);
});
